import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useWords } from '../../i18n/words';
import { EVERY_DAY } from '../../rules/days';
import { Chip } from '../../ui/Chip';
import { FieldError } from '../../ui/FieldError';
import { Line } from '../../ui/layout';
import { useIsNarrow } from '../../ui/useRoom';

type WeekdayPickerProps = { weekdays: number[]; onChange: (weekdays: number[]) => void };

export function WeekdayPicker({ weekdays, onChange }: WeekdayPickerProps): ReactElement {
  const { t, dates } = useWords();
  const [triedNone, setTriedNone] = useState(false);
  const isNarrow = useIsNarrow();

  function toggle(toggled: number): void {
    const chosen = EVERY_DAY.filter(
      (weekday) => weekdays.includes(weekday) !== (weekday === toggled),
    );
    setTriedNone(chosen.length === 0);
    if (chosen.length > 0) onChange(chosen);
  }

  return (
    <>
      <Line gap="xs" role="group" aria-label={t('reminders.days')} style={isNarrow && styles.close}>
        {EVERY_DAY.map((weekday) => (
          <Chip
            key={weekday}
            variant="seventh"
            label={dates.weekdayInitial(weekday)}
            aria-label={dates.weekday(weekday)}
            checked={weekdays.includes(weekday)}
            onPress={() => toggle(weekday)}
          />
        ))}
      </Line>
      {triedNone && <FieldError message={t('reminders.oneDayNeeded')} />}
    </>
  );
}

// Any wider, and the seven would fall below 36 points each on the smallest phone.
const styles = StyleSheet.create({ close: { gap: 1 } });
