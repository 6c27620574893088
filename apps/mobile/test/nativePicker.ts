import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { settle, tap } from './phone';

/** Opens the platform's picker, chooses a value, and gives the props that the picker had. */
export async function pickNatively(opener, value) {
  const dialog = jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation(() => undefined);
  await tap(opener);
  const isDialog = Platform.OS === 'android';
  const props = isDialog ? dialog.mock.lastCall[0] : screen.UNSAFE_getByType(DateTimePicker).props;
  await settle(() => props.onValueChange({}, new Date(value)));
  if (!isDialog) await tap('picker-done');
  return props;
}
