import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ComponentType, ReactElement } from 'react';
import { Platform } from 'react-native';

export type PickRequest = {
  mode: 'date' | 'time';
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
};

export type InlinePickerProps = PickRequest & {
  onPick: (value: Date) => void;
  label: string;
  locale: string;
};

/** Android's picker is a dialog of its own. That of iOS is a view, shown in a sheet. */
export type DatePicker =
  | { kind: 'dialog'; open: (request: PickRequest) => Promise<Date | null> }
  | { kind: 'inline'; Picker: ComponentType<InlinePickerProps> };

const MONDAY = 1;

function openDialog(request: PickRequest): Promise<Date | null> {
  return new Promise((resolve, reject) => {
    DateTimePickerAndroid.open({
      ...request,
      firstDayOfWeek: MONDAY,
      onValueChange: (_event, value) => resolve(value),
      onDismiss: () => resolve(null),
      onError: reject,
    });
  });
}

function Wheels({ onPick, label, ...props }: InlinePickerProps): ReactElement {
  return (
    <DateTimePicker
      {...props}
      display="spinner"
      accessibilityLabel={label}
      onValueChange={(_event, value) => onPick(value)}
    />
  );
}

export const phoneDatePicker: DatePicker =
  Platform.OS === 'android'
    ? { kind: 'dialog', open: openDialog }
    : { kind: 'inline', Picker: Wheels };
