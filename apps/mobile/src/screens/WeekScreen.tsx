import type { ReactElement } from 'react';

import { ShareSheet } from '../features/share/ShareSheet';
import { BalanceCard } from '../features/week/BalanceCard';
import { ConflictsCard } from '../features/week/ConflictsCard';
import { TallyGrid } from '../features/week/TallyGrid';
import { WeekAwards } from '../features/week/WeekAwards';
import { WeekFigures } from '../features/week/WeekFigures';
import { useStored } from '../hooks/store';
import { useDiaryQuery } from '../hooks/useDiaryQuery';
import { useWords } from '../i18n/words';
import { addDays, mondayOf } from '../rules/days';
import { selectToday } from '../store/selectors/diary';
import { readWeek } from '../store/thunks/history';
import { LargeHeader } from '../ui/headers';
import { useDisclosure } from '../ui/overlay/useDisclosure';
import { Pager } from '../ui/Pager';
import { Screen } from '../ui/Screen';
import { SquareButton } from '../ui/SquareButton';
import type { TabProps } from './routes';

export function WeekScreen({ navigation, route }: TabProps<'week'>): ReactElement {
  const { t, dates } = useWords();
  const today = useStored(selectToday);
  const weeksAgo = route.params?.weeksAgo ?? 0;
  const monday = addDays(mondayOf(today), -7 * weeksAgo);
  const week = useDiaryQuery(readWeek, monday);
  const sharing = useDisclosure();

  return (
    <Screen aboveTabs>
      <LargeHeader
        title={t('week.title')}
        end={
          <SquareButton
            icon="share-outline"
            label={t('share.title')}
            testID="week-share"
            onPress={sharing.open}
          />
        }
      />
      <Pager
        testID="week"
        title={dates.week(monday, today)}
        previous={{
          label: t('week.previous'),
          onPress: () => navigation.setParams({ weeksAgo: weeksAgo + 1 }),
        }}
        next={{
          label: t('week.next'),
          disabled: weeksAgo === 0,
          onPress: () => navigation.setParams({ weeksAgo: weeksAgo - 1 }),
        }}
      />
      {week && (
        <>
          <WeekFigures week={week.pulse} />
          <TallyGrid week={week.pulse} />
          <BalanceCard week={week.pulse} />
          <ConflictsCard week={week.pulse} />
          <WeekAwards awards={week.awards} onOpen={() => navigation.navigate('badges')} />
          {sharing.isOpen && <ShareSheet week={week.pulse} onClose={sharing.close} />}
        </>
      )}
    </Screen>
  );
}
