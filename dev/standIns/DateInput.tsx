import type { InlinePickerProps } from '@restbeat/mobile/src/device/datePicker';
import { isDay, localDate, localDay, localTime } from '@restbeat/mobile/src/rules/days';
import type { ReactElement } from 'react';

export function DateInput({
  mode,
  value,
  minimumDate,
  maximumDate,
  label,
  onPick,
}: InlinePickerProps): ReactElement {
  function follow(text: string): void {
    if (mode === 'time' && text) onPick(localDate(localDay(value), text));
    if (mode === 'date' && isDay(text)) onPick(localDate(text));
  }
  return (
    <input
      className="date-input"
      type={mode}
      aria-label={label}
      data-testid="picker-input"
      defaultValue={mode === 'date' ? localDay(value) : localTime(value)}
      min={minimumDate && localDay(minimumDate)}
      max={maximumDate && localDay(maximumDate)}
      onChange={({ target }) => follow(target.value)}
    />
  );
}
