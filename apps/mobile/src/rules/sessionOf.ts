import { kcalOf, totalKcalOf } from './calories';
import type { Effort, Session } from './training';

/** What a session keeps through every edit. */
type Origin = Pick<Session, 'id' | 'createdAt' | 'profileWeightKg'>;

export type SessionContent = Pick<Session, 'date' | 'weightKg' | 'note'> & { efforts: Effort[] };

export function sessionOf(origin: Origin, content: SessionContent, now: number): Session {
  const { date, efforts, weightKg, note } = content;
  const countedKg = weightKg ?? origin.profileWeightKg;
  const entries = efforts.map((effort) => ({ ...effort, kcal: kcalOf(effort, countedKg) }));
  const totalKcal = totalKcalOf(efforts, countedKg);
  return { ...origin, date, entries, weightKg, note, totalKcal, updatedAt: now };
}
