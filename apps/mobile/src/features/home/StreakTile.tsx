import type { ReactElement } from 'react';

import { useStored } from '../../hooks/store';
import { useWords } from '../../i18n/words';
import { selectStreak, selectWeeksInARow } from '../../store/selectors/home';
import { FigureTile } from '../../ui/FigureTile';

type StreakTileProps = { onPress: () => void };

export function StreakTile({ onPress }: StreakTileProps): ReactElement {
  const { t } = useWords();
  const days = useStored((state) => selectStreak(state)?.length ?? 0);
  const weeks = useStored(selectWeeksInARow);
  return (
    <FigureTile
      icon="flame"
      testID="home-streak"
      label={t('home.streak')}
      value={t('amount.days', { count: days })}
      detail={weeks > 0 ? t('home.weeksInARow', { count: weeks }) : t('home.noWeeksInARow')}
      onPress={onPress}
    />
  );
}
