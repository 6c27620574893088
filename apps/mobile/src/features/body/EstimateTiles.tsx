import type { ReactElement } from 'react';

import { percent } from '../../i18n/phrases';
import { useWords } from '../../i18n/words';
import type { BodyFigures } from '../../rules/bodyFat';
import type { UnitSystem } from '../../rules/units';
import { FigureTile } from '../../ui/FigureTile';
import { Grid } from '../../ui/Grid';
import { rangeWarning } from './estimateWords';

type EstimateTilesProps = { figures: BodyFigures | null; units: UnitSystem };

export function EstimateTiles({ figures, units }: EstimateTilesProps): ReactElement {
  const words = useWords();
  const { t, say } = words;
  return (
    <Grid>
      <FigureTile
        icon="scale"
        testID="estimate-bmi"
        label={t('body.bmi')}
        value={figures?.bmi.toFixed(1) ?? '–'}
        detail={figures ? say.weight(figures.weightKg, units) : undefined}
      />
      <FigureTile
        icon="body"
        testID="estimate-body-fat"
        label={t('body.fat')}
        value={figures ? percent(figures.bodyFatPct) : '–'}
        detail={t('body.estimate')}
        warning={figures ? rangeWarning(words, figures) : undefined}
      />
    </Grid>
  );
}
