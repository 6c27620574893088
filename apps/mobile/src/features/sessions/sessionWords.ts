import { capitalized } from '../../i18n/phrases';
import type { Words } from '../../i18n/words';
import { subjectsOf, type Subject } from '../../rules/training';

/** "Chest, shoulders, running" */
export function workoutTitle({ say }: Words, entries: readonly { subject: Subject }[]): string {
  return capitalized(say.subjects(subjectsOf(entries)));
}
