import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useStored } from '../../hooks/store';
import { useWords } from '../../i18n/words';
import { nextFiring, type Reminder, type ReminderKind } from '../../rules/reminders';
import { selectTime, selectToday } from '../../store/selectors/diary';
import { selectRemindersBlocked } from '../../store/selectors/phone';
import type { IconTileProps } from '../../ui/IconTile';
import { SwitchRow } from '../../ui/SwitchRow';
import { OverflowSheet } from './OverflowSheet';
import { ReminderPlan } from './ReminderPlan';
import { planSummary } from './reminderWords';
import { useReminderEditor } from './useReminderEditor';

const LOOKS: Record<ReminderKind, IconTileProps> = {
  water: { icon: 'water', tone: 'water' },
  strength: { icon: 'barbell' },
  cardio: { icon: 'heart' },
};

function useStatusLine(reminder: Reminder): string {
  const words = useWords();
  const { t, dates } = words;
  const today = useStored(selectToday);
  const next = nextFiring(reminder, today, useStored(selectTime));
  const isBlocked = useStored(selectRemindersBlocked);
  if (!reminder.enabled || !next) return planSummary(words, reminder);
  if (isBlocked) return t('reminders.paused');
  return t('reminders.next', { day: dates.relative(next.day, today), time: dates.time(next.time) });
}

type ReminderRowProps = { kind: ReminderKind };

export function ReminderRow({ kind }: ReminderRowProps): ReactElement {
  const title = useWords().t(`reminders.name.${kind}`);
  const { reminder, change, overflow } = useReminderEditor(kind);
  return (
    <View role="group" aria-label={title} testID={`reminder-${kind}`}>
      <SwitchRow
        {...LOOKS[kind]}
        testID={`reminder-${kind}-switch`}
        title={title}
        subtitle={useStatusLine(reminder)}
        isOn={reminder.enabled}
        onToggle={(enabled) => change({ enabled })}
      />
      {reminder.enabled && <ReminderPlan reminder={reminder} onChange={change} />}
      {overflow && <OverflowSheet {...overflow} />}
    </View>
  );
}
