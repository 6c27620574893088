import type { ReactElement } from 'react';

import { useStored } from '../../hooks/store';
import { percent } from '../../i18n/phrases';
import { useWords } from '../../i18n/words';
import { selectEstimate } from '../../store/selectors/diary';
import { FigureTile } from '../../ui/FigureTile';
import { rangeWarning } from '../body/estimateWords';

type BodyFatTileProps = { onPress: () => void };

export function BodyFatTile({ onPress }: BodyFatTileProps): ReactElement {
  const words = useWords();
  const estimate = useStored(selectEstimate);
  return (
    <FigureTile
      icon="body"
      testID="home-body-fat"
      label={words.t('body.fat')}
      value={percent(estimate.bodyFatPct)}
      detail={words.t('body.estimateWithBmi', { bmi: estimate.bmi.toFixed(1) })}
      warning={rangeWarning(words, estimate)}
      onPress={onPress}
    />
  );
}
