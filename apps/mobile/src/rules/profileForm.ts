import { yearOf, type Day } from './days';
import { LIMITS, type Range } from './limits';
import {
  BLANK_HEIGHT,
  readHeight,
  readWeight,
  showHeight,
  showWeight,
  type TypedHeight,
  type TypedWeight,
} from './measureFields';
import type { Physique, Profile, Sex } from './profile';
import { validOrNull, wholeNumberIn } from './schemas';
import { readWholeNumber } from './typedNumbers';
import type { UnitSystem } from './units';
import { DEFAULT_WATER_GOAL_ML, readWaterGoal } from './water';

export type ProfileForm = {
  sex: Sex | null;
  birthYear: string;
  height: TypedHeight;
  weight: TypedWeight;
  waterGoal: string;
  units: UnitSystem;
};

/** Each field's value, or null where it is missing or not allowed. */
export type ProfileReading = { [Key in keyof Physique | 'waterGoalMl']: Profile[Key] | null };

export const BLANK_PROFILE_FORM: ProfileForm = {
  sex: null,
  birthYear: '',
  height: BLANK_HEIGHT,
  weight: { text: '' },
  waterGoal: String(DEFAULT_WATER_GOAL_ML),
  units: 'metric',
};

export function formOfProfile(profile: Profile): ProfileForm {
  return {
    sex: profile.sex,
    birthYear: String(profile.birthYear),
    height: showHeight(profile.heightCm),
    weight: showWeight(profile.weightKg, profile.unitSystem),
    waterGoal: String(profile.waterGoalMl),
    units: profile.unitSystem,
  };
}

/** Converts what can be read, and leaves anything else as it was typed. */
export function inOtherUnits(form: ProfileForm, units: UnitSystem): ProfileForm {
  const kg = readWeight(form.weight, form.units);
  const cm = readHeight(form.height, form.units);
  return {
    ...form,
    units,
    weight: kg === null ? form.weight : showWeight(kg, units),
    height: cm === null ? form.height : showHeight(cm),
  };
}

export function birthYearRange(today: Day): Range {
  return { min: yearOf(today) - LIMITS.age.max, max: yearOf(today) - LIMITS.age.min };
}

export function readProfileForm(
  form: ProfileForm,
  today: Day,
  saved: Profile | null,
): ProfileReading {
  const year = readWholeNumber(form.birthYear);
  // Someone who has aged past the limit keeps their profile.
  const isSavedYear = year === saved?.birthYear;
  return {
    sex: form.sex,
    birthYear: isSavedYear ? year : validOrNull(wholeNumberIn(birthYearRange(today)), year),
    heightCm: readHeight(form.height, form.units),
    weightKg: readWeight(form.weight, form.units),
    waterGoalMl: readWaterGoal(form.waterGoal),
  };
}

export function physiqueOf(reading: ProfileReading): Physique | null {
  const { sex, birthYear, heightCm, weightKg } = reading;
  return sex && birthYear && heightCm && weightKg ? { sex, birthYear, heightCm, weightKg } : null;
}
