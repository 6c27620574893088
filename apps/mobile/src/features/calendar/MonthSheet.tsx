import { useState, type ReactElement } from 'react';

import { useStored } from '../../hooks/store';
import { useWords } from '../../i18n/words';
import { addMonths, EARLIEST_DAY, yearOf, type Day } from '../../rules/days';
import { selectLastOpenDay, selectSpan, selectToday } from '../../store/selectors/diary';
import { Button } from '../../ui/Button';
import { Chip } from '../../ui/Chip';
import { Grid } from '../../ui/Grid';
import { Sheet, type Closable } from '../../ui/overlay/Sheet';
import { Pager } from '../../ui/Pager';

type MonthSheetProps = Closable & { shown: Day; onGoTo: (day: Day) => void };

const FEWEST_YEARS = 12;

const januaryOf = (year: number): Day => `${year}-01-01`;

export function MonthSheet({ shown, onGoTo, onClose }: MonthSheetProps): ReactElement {
  const { t, dates } = useWords();
  const today = useStored(selectToday);
  const lastDay = useStored(selectLastOpenDay);
  const firstDay = useStored(selectSpan)?.first ?? today;
  const [year, setYear] = useState(yearOf(shown));
  const [showsYears, setShowsYears] = useState(false);
  const yearCount = Math.max(FEWEST_YEARS, yearOf(lastDay) - yearOf(firstDay) + 1);

  function goTo(day: Day): void {
    onClose();
    onGoTo(day);
  }

  function chooseYear(chosen: number): void {
    setYear(chosen);
    setShowsYears(false);
  }

  return (
    <Sheet
      title={t('calendar.pickMonth')}
      onClose={onClose}
      footer={
        <Button variant="secondary" label={t('calendar.backToToday')} onPress={() => goTo(today)} />
      }
    >
      <Pager
        testID="year"
        title={dates.format(januaryOf(year), 'year')}
        previous={{
          label: t('calendar.previousYear'),
          disabled: year <= yearOf(EARLIEST_DAY),
          onPress: () => chooseYear(year - 1),
        }}
        next={{
          label: t('calendar.nextYear'),
          disabled: year >= yearOf(lastDay),
          onPress: () => chooseYear(year + 1),
        }}
        jump={{ label: t('calendar.pickYear'), onPress: () => setShowsYears(!showsYears) }}
      />
      <Grid columns={4} gap="sm">
        {showsYears
          ? Array.from({ length: yearCount }, (_, back) => yearOf(lastDay) - back).map((each) => (
              <Chip
                key={each}
                label={String(each)}
                checked={each === year}
                onPress={() => chooseYear(each)}
              />
            ))
          : Array.from({ length: 12 }, (_, index) => addMonths(januaryOf(year), index)).map(
              (month) => (
                <Chip
                  key={month}
                  label={dates.format(month, 'monthName')}
                  checked={month === shown}
                  disabled={month > lastDay}
                  onPress={() => goTo(month)}
                />
              ),
            )}
      </Grid>
    </Sheet>
  );
}
