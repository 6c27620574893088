import type { ReactElement } from 'react';

import { useStored } from '../../hooks/store';
import { useWords } from '../../i18n/words';
import type { Day } from '../../rules/days';
import { LIMITS } from '../../rules/limits';
import type { Session } from '../../rules/training';
import { selectToday } from '../../store/selectors/diary';
import { BlankCard } from '../../ui/BlankCard';
import { Button } from '../../ui/Button';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { SessionList, type OpensLog } from '../sessions/SessionList';

type DaySectionProps = OpensLog & { day: Day; sessions: Session[] };

export function DaySection({ day, sessions, onLog }: DaySectionProps): ReactElement {
  const { t, dates } = useWords();
  const today = useStored(selectToday);
  const isFull = sessions.length >= LIMITS.sessionsPerDay;
  const add =
    day <= today && !isFull
      ? { label: t('calendar.add'), testID: 'day-add', onPress: () => onLog({ date: day }) }
      : undefined;

  return (
    <Section title={dates.near(day, today, 'weekdayAndDate')}>
      {sessions.length === 0 ? (
        <BlankCard title={t('calendar.noSessions')} action={add} />
      ) : (
        <>
          <SessionList sessions={sessions} onLog={onLog} testID="day-session" />
          {add && <Button variant="secondary" icon="add" {...add} />}
          {isFull && <Text ink="muted">{t('cause.dayFull', LIMITS)}</Text>}
        </>
      )}
    </Section>
  );
}
