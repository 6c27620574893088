import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useWords } from '../../i18n/words';
import { localDate, localTime } from '../../rules/days';
import { LIMITS } from '../../rules/limits';
import { timesOf, type Reminder } from '../../rules/reminders';
import { space } from '../../theme/scale';
import { Chip } from '../../ui/Chip';
import { Column, Line } from '../../ui/layout';
import { ChoiceSheet } from '../../ui/overlay/ChoiceSheet';
import { useDisclosure } from '../../ui/overlay/useDisclosure';
import { useDatePicker } from '../forms/useDatePicker';
import { intervalName } from './reminderWords';
import type { ReminderChange } from './useReminderEditor';
import { WeekdayPicker } from './WeekdayPicker';

type ReminderPlanProps = { reminder: Reminder; onChange: (change: ReminderChange) => void };

const INTERVALS = [
  null,
  ...Array.from({ length: LIMITS.intervalHours.max }, (_, index) => index + 1),
];

/** The picker wants a date. On this one no zone changed its clocks, so every time exists. */
const ORDINARY_DAY = '2025-01-15';

export function ReminderPlan({ reminder, onChange }: ReminderPlanProps): ReactElement {
  const words = useWords();
  const { t, say, dates } = words;
  const picker = useDatePicker();
  const intervals = useDisclosure();
  const time = dates.time(reminder.time);
  const interval = intervalName(words, reminder.intervalHours);

  function pickTime(): void {
    picker.ask({
      title: t('reminders.time'),
      request: { mode: 'time', value: localDate(ORDINARY_DAY, reminder.time) },
      onPick: (picked) => onChange({ time: localTime(picked) }),
    });
  }

  function spanOf(intervalHours: number | null): string | undefined {
    const [from, ...later] = timesOf({ ...reminder, intervalHours }).map(dates.time);
    const to = later.at(-1);
    return from && to ? t('formats.range', { from, to }) : from;
  }

  return (
    <Column gap="sm" style={styles.plan}>
      <Line wrap>
        {reminder.intervalHours === null && (
          <Chip
            variant="roomy"
            icon="time-outline"
            label={time}
            aria-label={say.labelled(t('reminders.time'), time)}
            testID={`reminder-${reminder.kind}-time`}
            onPress={pickTime}
          />
        )}
        {reminder.kind === 'water' && (
          <Chip
            variant="roomy"
            icon="repeat"
            label={interval}
            aria-label={say.labelled(t('reminders.repeat'), interval)}
            testID="reminder-water-interval"
            onPress={intervals.open}
          />
        )}
      </Line>
      <WeekdayPicker weekdays={reminder.weekdays} onChange={(weekdays) => onChange({ weekdays })} />
      {picker.sheet}
      {intervals.isOpen && (
        <ChoiceSheet
          label={t('reminders.repeat')}
          options={INTERVALS.map((value) => ({
            value,
            label: intervalName(words, value),
            detail: spanOf(value),
            testID: `interval-${value ?? 'none'}`,
          }))}
          chosen={reminder.intervalHours}
          onChoose={(intervalHours) => onChange({ intervalHours })}
          onClose={intervals.close}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ plan: { padding: space.md, paddingTop: 0 } });
