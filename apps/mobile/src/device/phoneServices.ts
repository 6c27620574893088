import { nativeApplicationVersion } from 'expo-application';
import { Appearance, Linking, Platform } from 'react-native';

import { pickBackupFromFiles } from './backupPicker';
import { phoneClock } from './clock';
import { phoneDatePicker } from './datePicker';
import { phoneInbox } from './reminderInbox';
import { phoneScheduler } from './reminderScheduler';
import type { Services } from './services';
import { phoneSharing } from './sharing';

export const phoneServices: Services = {
  clock: phoneClock,
  scheduler: phoneScheduler,
  inbox: phoneInbox,
  alarmLimit: Platform.OS === 'ios' ? 64 : 500,
  sharing: phoneSharing,
  datePicker: phoneDatePicker,
  pickBackup: pickBackupFromFiles,
  openSystemSettings: () => Linking.openSettings(),
  matchAppearance: (appearance) =>
    Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
  version: nativeApplicationVersion ?? '',
};
