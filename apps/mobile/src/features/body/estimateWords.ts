import { dotted, percent } from '../../i18n/phrases';
import type { Words } from '../../i18n/words';
import { isOutsideTypicalRange, type BodyFigures } from '../../rules/bodyFat';

/** Goes wherever a body-fat figure does. */
export function rangeWarning({ t }: Words, { bodyFatPct }: BodyFigures): string | undefined {
  return isOutsideTypicalRange(bodyFatPct) ? t('body.outsideRange') : undefined;
}

export function estimateSummary(words: Words, figures: BodyFigures): string {
  return dotted(
    words.t('body.summary', { fat: percent(figures.bodyFatPct), bmi: figures.bmi.toFixed(1) }),
    rangeWarning(words, figures),
  );
}
