import { roundedQuotient, sumOf } from './arithmetic';
import { activityOf, type CardioType, type Effort, type Intensity } from './training';

const MET_TENTHS: Record<CardioType | 'strength', Record<Intensity, number>> = {
  strength: { light: 35, moderate: 50, vigorous: 60 },
  walking: { light: 28, moderate: 35, vigorous: 43 },
  running: { light: 70, moderate: 98, vigorous: 115 },
  cycling: { light: 40, moderate: 68, vigorous: 100 },
  swimming: { light: 58, moderate: 70, vigorous: 98 },
  rowing: { light: 48, moderate: 70, vigorous: 85 },
  elliptical: { light: 46, moderate: 50, vigorous: 70 },
  jump_rope: { light: 88, moderate: 118, vigorous: 123 },
};

/** MET × kg × hours, in whole kcal. */
export function kcalOf({ subject, intensity, minutes }: Effort, weightKg: number): number {
  const metTenths = MET_TENTHS[activityOf(subject)][intensity];
  const grams = Math.round(weightKg * 1000);
  return roundedQuotient(metTenths * grams * minutes, 10 * 1000 * 60);
}

/** Entries are rounded first, so that the total equals the figures shown beside them. */
export function totalKcalOf(efforts: readonly Effort[], weightKg: number): number {
  return sumOf(efforts, (effort) => kcalOf(effort, weightKg));
}
