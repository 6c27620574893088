import type { ReactElement } from 'react';

import { useStored } from '../../hooks/store';
import { useWords } from '../../i18n/words';
import { kcalBurned } from '../../rules/training';
import { selectSpan } from '../../store/selectors/diary';
import { selectTodaysSessions } from '../../store/selectors/home';
import { BlankCard } from '../../ui/BlankCard';
import { Section } from '../../ui/Section';
import { SessionList, type OpensLog } from '../sessions/SessionList';
import { RepeatList } from './RepeatList';

type TodaySectionProps = OpensLog & { onOpenWeek: () => void };

export function TodaySection({ onLog, onOpenWeek }: TodaySectionProps): ReactElement {
  const { t } = useWords();
  const sessions = useStored(selectTodaysSessions);
  const isDiaryEmpty = useStored((state) => selectSpan(state) === null);
  return (
    <Section
      title={t('home.todayKcal', { value: kcalBurned(sessions) })}
      titleTestID="home-kcal"
      link={{ label: t('week.title'), onPress: onOpenWeek }}
    >
      {isDiaryEmpty && (
        <BlankCard
          title={t('home.empty')}
          action={{ label: t('common.logWorkout'), onPress: () => onLog() }}
        />
      )}
      {sessions.length > 0 && (
        <SessionList sessions={sessions} onLog={onLog} testID="home-session" />
      )}
      <RepeatList onLog={onLog} />
    </Section>
  );
}
