import type { Words } from '../../i18n/words';
import type { Balance } from '../../rules/balance';
import type { TallyLine } from '../../rules/week';

export function balanceText({ upper, lower }: Balance): string {
  return upper + lower === 0 ? '–' : `${upper} : ${lower}`;
}

export function tallyName({ t }: Words, { name }: TallyLine): string {
  return name === 'cardio' ? t('common.cardio') : t(`subject.${name}`);
}
