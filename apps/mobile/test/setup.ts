import AsyncStorage from '@react-native-async-storage/async-storage';

import './doubles/expoDocumentPicker';
import './doubles/expoLocalization';
import './doubles/expoNotifications';
import './doubles/expoSharing';
import './doubles/expoSqlite';
import './doubles/viewShot';
import { setNow, TODAY } from './time';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), reloadAppAsync: jest.fn() }));
jest.mock('expo-sqlite', () => jest.requireActual('./doubles/expoSqlite'));
jest.mock('expo-notifications', () => jest.requireActual('./doubles/expoNotifications'));
jest.mock('expo-localization', () => jest.requireActual('./doubles/expoLocalization'));
jest.mock('expo-sharing', () => jest.requireActual('./doubles/expoSharing'));
jest.mock('expo-document-picker', () => jest.requireActual('./doubles/expoDocumentPicker'));
jest.mock('react-native-view-shot', () => jest.requireActual('./doubles/viewShot'));
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

// Android's pickers are native modules, which a test reaches through `pickNatively`.
for (const name of ['Date', 'Time', 'MaterialDate', 'MaterialTime']) {
  jest.doMock(
    `@react-native-community/datetimepicker/src/specs/NativeModule${name}Picker`,
    () => ({}),
  );
}

// Hermes has none of these.
for (const name of ['PluralRules', 'ListFormat', 'RelativeTimeFormat']) delete Intl[name];

beforeEach(async () => {
  setTimeZone('UTC');
  setNow(`${TODAY}T17:30`);
  await AsyncStorage.clear();
  jest.spyOn(console, 'error').mockReset();
  jest.spyOn(console, 'warn').mockReset();
});

afterEach(() => {
  expect([...console.error.mock.calls, ...console.warn.mock.calls]).toEqual([]);
});
