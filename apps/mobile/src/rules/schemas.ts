import * as v from 'valibot';

import { isDay } from './days';
import { LIMITS, noteLength, type Range } from './limits';

// What a value must be, whether it comes from a form or from a backup.

type NumberSchema = v.GenericSchema<number>;

export function numberIn({ min, max }: Range): NumberSchema {
  return v.pipe(v.number(), v.minValue(min), v.maxValue(max));
}

export function wholeNumberIn(range: Range): NumberSchema {
  return v.pipe(numberIn(range), v.integer());
}

export function validOrNull<Value>(schema: v.GenericSchema<Value>, value: unknown): Value | null {
  return v.is(schema, value) ? value : null;
}

export const minutesSchema = wholeNumberIn(LIMITS.minutes);
export const weightSchema = numberIn(LIMITS.weightKg);
export const heightSchema = numberIn(LIMITS.heightCm);
export const waterSchema = wholeNumberIn(LIMITS.waterMl);
export const waterGoalSchema = wholeNumberIn(LIMITS.waterGoalMl);
export const daySchema = v.pipe(v.string(), v.check(isDay));
export const noteSchema = v.pipe(
  v.string(),
  v.check((note) => noteLength(note) <= LIMITS.noteLength),
);
