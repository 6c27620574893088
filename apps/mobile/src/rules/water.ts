import { sumOf } from './arithmetic';
import type { Day } from './days';
import { validOrNull, waterGoalSchema, waterSchema } from './schemas';
import { readWholeNumber } from './typedNumbers';

export const DEFAULT_WATER_GOAL_ML = 2000;
export const GLASS_ML = 250;
export const BOTTLE_ML = 500;

export type WaterEntry = { id: string; date: Day; amountMl: number; createdAt: number };

/** A day's total beside the goal that was in force on that day. */
export type WaterDay = { totalMl: number; goalMl: number };

export function totalWater(entries: readonly WaterEntry[]): number {
  return sumOf(entries, ({ amountMl }) => amountMl);
}

export function meetsGoal({ totalMl, goalMl }: WaterDay): boolean {
  return totalMl >= goalMl;
}

export function readWaterAmount(text: string): number | null {
  return validOrNull(waterSchema, readWholeNumber(text));
}

export function readWaterGoal(text: string): number | null {
  return validOrNull(waterGoalSchema, readWholeNumber(text));
}
