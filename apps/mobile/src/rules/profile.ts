import type { LanguageChoice } from './language';
import type { UnitSystem } from './units';

export const SEXES = ['male', 'female'] as const;
export type Sex = (typeof SEXES)[number];

/** What a body-fat estimate is made from. */
export type Physique = { sex: Sex; birthYear: number; heightCm: number; weightKg: number };

export type Profile = Physique & {
  waterGoalMl: number;
  unitSystem: UnitSystem;
  language: LanguageChoice;
};

export function isSamePhysique(a: Physique, b: Physique): boolean {
  return (
    a.sex === b.sex &&
    a.birthYear === b.birthYear &&
    a.heightCm === b.heightCm &&
    a.weightKg === b.weightKg
  );
}
