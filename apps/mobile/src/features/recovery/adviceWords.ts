import { capitalized } from '../../i18n/phrases';
import type { Words } from '../../i18n/words';
import type { Advice, Headline } from '../../rules/advice';
import { UPPER_GROUPS, type Group } from '../../rules/training';

const MOST_NAMED = 3;

/** In English these take a plural verb on their own. */
const PLURAL_NAMES: readonly Group[] = ['legs', 'shoulders', 'arms'];

export function headlineText({ t, say }: Words, headline: Headline): string {
  if (!('groups' in headline)) return t(`advice.${headline.kind}`);
  const isWholeUpper = UPPER_GROUPS.every((group) => headline.groups.includes(group));
  const named = headline.groups.filter((group) => !(isWholeUpper && UPPER_GROUPS.includes(group)));
  const names = [...(isWholeUpper ? [t('advice.upperBody')] : []), ...named.map(say.subject)];
  const isPlural = names.length > 1 || named.some((group) => PLURAL_NAMES.includes(group));
  const groups =
    names.length > MOST_NAMED
      ? t('advice.severalGroups', { value: headline.groups.length })
      : say.list(names, 'and');
  return capitalized(t(`advice.${headline.kind}`, { groups, count: isPlural ? 2 : 1 }));
}

export function suggestionText({ t, say }: Words, advice: Advice): string {
  const { headline, suggestion, statuses } = advice;
  // The suggestion depends on yesterday alone, but "you're rested" would jar just after a workout.
  if (suggestion.kind === 'anyGroup' && headline.kind === 'trainedToday') {
    return t('advice.anyGroupEarlier');
  }
  if (suggestion.kind !== 'someGroups') return t(`advice.${suggestion.kind}`);
  const names = suggestion.groups.map((group) => {
    const isDone = statuses.some((status) => status.group === group && status.state === 'trained');
    return isDone ? t('advice.done', { group: say.subject(group) }) : say.subject(group);
  });
  return t('advice.someGroups', { choices: say.list([...names, t('advice.lightWalking')], 'or') });
}
