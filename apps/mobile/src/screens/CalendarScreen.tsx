import { useState, type ReactElement } from 'react';

import { DaySection } from '../features/calendar/DaySection';
import { Legend } from '../features/calendar/Legend';
import { MonthGrid } from '../features/calendar/MonthGrid';
import { MonthPager } from '../features/calendar/MonthPager';
import { useStored } from '../hooks/store';
import { useDiaryQuery } from '../hooks/useDiaryQuery';
import { useWords } from '../i18n/words';
import { firstOfMonth, type Day } from '../rules/days';
import { sessionsOn } from '../rules/training';
import { selectToday } from '../store/selectors/diary';
import { readMonth } from '../store/thunks/history';
import { Card } from '../ui/Card';
import { LargeHeader } from '../ui/headers';
import { Screen } from '../ui/Screen';
import type { TabProps } from './routes';

function Calendar({
  navigation,
  today,
}: TabProps<'calendar'> & { today: Day }): ReactElement | null {
  const { t, say } = useWords();
  const [first, setFirst] = useState(firstOfMonth(today));
  const [chosen, setChosen] = useState(today);
  const month = useDiaryQuery(readMonth, first);
  if (!month) return null;

  function goTo(day: Day): void {
    setFirst(firstOfMonth(day));
    setChosen(day);
  }

  return (
    <>
      <LargeHeader
        overline={say.labelled(
          t('calendar.bestStreak'),
          t('amount.days', { count: month.bestStreak }),
        )}
        title={t('calendar.title')}
      />
      <Card variant="snug">
        <MonthPager first={first} onGoTo={goTo} />
        <MonthGrid
          first={month.first}
          sessions={month.sessions}
          chosen={chosen}
          onChoose={setChosen}
        />
        <Legend />
      </Card>
      <DaySection
        day={chosen}
        sessions={sessionsOn(chosen, month.sessions)}
        onLog={(start) => navigation.navigate('log', start)}
      />
    </>
  );
}

export function CalendarScreen(props: TabProps<'calendar'>): ReactElement {
  const today = useStored(selectToday);
  // The key brings the calendar back to today when a new day begins.
  return (
    <Screen aboveTabs>
      <Calendar key={today} today={today} {...props} />
    </Screen>
  );
}
