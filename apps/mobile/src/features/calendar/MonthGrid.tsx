import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useStored } from '../../hooks/store';
import { useWords } from '../../i18n/words';
import { isSameMonth, weeksOfMonth, type Day } from '../../rules/days';
import { entriesOn, isGroup, subjectsOf, type Session } from '../../rules/training';
import { selectLastOpenDay, selectToday } from '../../store/selectors/diary';
import { selectStreak } from '../../store/selectors/home';
import { Column } from '../../ui/layout';
import { WeekdayHeads } from '../../ui/WeekdayHeads';
import { DayCell } from './DayCell';

type MonthGridProps = {
  first: Day;
  sessions: Session[];
  chosen: Day;
  onChoose: (day: Day) => void;
};

export function MonthGrid({ first, sessions, chosen, onChoose }: MonthGridProps): ReactElement {
  const { say, dates } = useWords();
  const today = useStored(selectToday);
  const lastOpenDay = useStored(selectLastOpenDay);
  const streak = useStored(selectStreak);
  const isInStreak = (day?: Day): boolean =>
    Boolean(day && streak && streak.first <= day && day <= streak.last);

  return (
    <Column gap="xs" role="radiogroup" aria-label={dates.format(first, 'month')}>
      <WeekdayHeads />
      {weeksOfMonth(first).map((week, row) => (
        <View key={row} style={styles.week}>
          {week.map((day, column) => {
            const subjects = subjectsOf(entriesOn(day, sessions));
            return (
              <DayCell
                key={column}
                day={day}
                logged={say.subjects(subjects, 'and')}
                hasStrength={subjects.some(isGroup)}
                hasCardio={!subjects.every(isGroup)}
                isToday={day === today}
                isChosen={day === chosen}
                isInMonth={isSameMonth(day, first)}
                isFuture={day > lastOpenDay}
                isInStreak={isInStreak(day)}
                opensBand={!isInStreak(week[column - 1])}
                closesBand={!isInStreak(week[column + 1])}
                onChoose={onChoose}
              />
            );
          })}
        </View>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({ week: { flexDirection: 'row' } });
