import { roundedQuotient } from './arithmetic';
import { yearOf, type Day } from './days';
import type { Physique } from './profile';

export type BodyFigures = { weightKg: number; bmi: number; bodyFatPct: number };

export type Estimate = BodyFigures & {
  id: string;
  date: Day;
  /** The session whose weight gave this estimate, or null if the profile did. */
  sessionId: string | null;
  createdAt: number;
};

/** Deurenberg: 1.20 × BMI + 0.23 × age − 10.8 if male − 5.4, to one decimal place. */
export function estimateBody(physique: Physique, today: Day): BodyFigures {
  const { sex, birthYear, heightCm, weightKg } = physique;
  // BMI is the exact fraction mass / area; the other terms are in hundredths of a point.
  const mass = Math.round(weightKg * 1000) * 1e7;
  const area = Math.round(heightCm * 1000) ** 2;
  const otherTerms = 23 * (yearOf(today) - birthYear) - (sex === 'male' ? 1080 : 0) - 540;
  return {
    weightKg,
    bmi: roundedQuotient(10 * mass, area) / 10,
    bodyFatPct: roundedQuotient(120 * mass + otherTerms * area, 10 * area) / 10,
  };
}

export function isOutsideTypicalRange(bodyFatPct: number): boolean {
  return bodyFatPct < 3 || bodyFatPct > 60;
}
