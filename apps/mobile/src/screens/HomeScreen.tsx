import type { ReactElement } from 'react';

import { BackupOffer } from '../features/backup/BackupOffer';
import { BodyFatTile } from '../features/home/BodyFatTile';
import { StreakTile } from '../features/home/StreakTile';
import { TodaySection } from '../features/home/TodaySection';
import { WaterCard } from '../features/home/WaterCard';
import { RecoveryCard } from '../features/recovery/RecoveryCard';
import { useStored } from '../hooks/store';
import { useWords } from '../i18n/words';
import { selectToday } from '../store/selectors/diary';
import type { LogStart } from '../store/slices/log';
import { Grid } from '../ui/Grid';
import { LargeHeader } from '../ui/headers';
import { Screen } from '../ui/Screen';
import { SquareButton } from '../ui/SquareButton';
import type { TabProps } from './routes';

export function HomeScreen({ navigation }: TabProps<'home'>): ReactElement {
  const { t, dates } = useWords();
  const today = useStored(selectToday);
  const openLog = (start?: LogStart): void => navigation.navigate('log', start);
  return (
    <Screen aboveTabs>
      <LargeHeader
        overline={dates.format(today, 'weekdayAndDate')}
        title={t('common.today')}
        end={
          <SquareButton
            icon="ribbon-outline"
            label={t('badges.title')}
            testID="home-badges"
            onPress={() => navigation.navigate('badges')}
          />
        }
      />
      <RecoveryCard onLog={openLog} />
      <Grid>
        <StreakTile onPress={() => navigation.navigate('calendar')} />
        <BodyFatTile onPress={() => navigation.navigate('body')} />
      </Grid>
      <WaterCard onOpen={() => navigation.navigate('water')} />
      <TodaySection
        onLog={openLog}
        onOpenWeek={() => navigation.navigate('week', { weeksAgo: 0 })}
      />
      <BackupOffer />
    </Screen>
  );
}
