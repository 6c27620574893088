import { dotted } from '../../i18n/phrases';
import type { Words } from '../../i18n/words';
import type { WeekPulse } from '../../rules/week';
import { balanceText, tallyName } from '../week/weekWords';

export function weekText(words: Words, week: WeekPulse): string {
  const { t, say, dates } = words;
  const groups = week.tally
    .filter(({ name, count }) => name !== 'cardio' && count > 0)
    .map((line) => `${tallyName(words, line)} ×${line.count}`);
  return [
    t('share.heading'),
    dates.week(week.monday),
    '',
    dotted(
      t('amount.sessions', { count: week.sessionCount }),
      t('amount.kcal', { value: week.totalKcal }),
      t('week.restDays', { count: week.restDays }),
    ),
    say.labelled(t('week.groups'), say.list(groups) || '–'),
    say.labelled(t('common.cardio'), t('amount.minutes', { value: week.cardioMinutes })),
    say.labelled(t('share.balance'), balanceText(week.balance)),
    say.labelled(t('week.conflicts'), t('amount.days', { count: week.conflicts.length })),
  ].join('\n');
}
