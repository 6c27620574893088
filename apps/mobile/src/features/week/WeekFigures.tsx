import type { ReactElement } from 'react';

import { useWords } from '../../i18n/words';
import { FigureTile } from '../../ui/FigureTile';
import { Grid } from '../../ui/Grid';
import type { WeekProps } from './TallyGrid';

export function WeekFigures({ week }: WeekProps): ReactElement {
  const { t } = useWords();
  return (
    <Grid>
      <FigureTile
        icon="barbell"
        testID="week-sessions"
        label={t('week.sessions')}
        value={String(week.sessionCount)}
        detail={t('week.restDays', { count: week.restDays })}
      />
      <FigureTile
        icon="flash"
        testID="week-kcal"
        label={t('week.burned')}
        value={t('amount.kcal', { value: week.totalKcal })}
        detail={t('week.cardioMinutes', { value: week.cardioMinutes })}
      />
    </Grid>
  );
}
