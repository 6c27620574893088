import type { ReactElement } from 'react';

import { useStored } from '../../hooks/store';
import { useWords } from '../../i18n/words';
import { addMonths, EARLIEST_DAY, isSameMonth, type Day } from '../../rules/days';
import { selectLastOpenDay, selectToday } from '../../store/selectors/diary';
import { useDisclosure } from '../../ui/overlay/useDisclosure';
import { Pager } from '../../ui/Pager';
import { MonthSheet } from './MonthSheet';

type MonthPagerProps = { first: Day; onGoTo: (day: Day) => void };

export function MonthPager({ first, onGoTo }: MonthPagerProps): ReactElement {
  const { t, dates } = useWords();
  const today = useStored(selectToday);
  const lastOpenDay = useStored(selectLastOpenDay);
  const sheet = useDisclosure();
  const goToMonth = (day: Day): void => onGoTo(isSameMonth(day, today) ? today : day);
  return (
    <>
      <Pager
        testID="month"
        title={dates.format(first, 'month')}
        previous={{
          label: t('calendar.previousMonth'),
          disabled: first <= EARLIEST_DAY,
          onPress: () => goToMonth(addMonths(first, -1)),
        }}
        next={{
          label: t('calendar.nextMonth'),
          disabled: addMonths(first, 1) > lastOpenDay,
          onPress: () => goToMonth(addMonths(first, 1)),
        }}
        jump={{ label: t('calendar.pickMonth'), onPress: sheet.open }}
      />
      {sheet.isOpen && <MonthSheet shown={first} onGoTo={goToMonth} onClose={sheet.close} />}
    </>
  );
}
