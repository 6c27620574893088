export type Range = { min: number; max: number };

export const LIMITS = {
  minutes: { min: 1, max: 300 },
  weightKg: { min: 30, max: 300 },
  heightCm: { min: 120, max: 230 },
  age: { min: 13, max: 100 },
  waterMl: { min: 50, max: 2000 },
  waterGoalMl: { min: 500, max: 6000 },
  intervalHours: { min: 1, max: 6 },
  noteLength: 500,
  sessionsPerDay: 10,
  cardioPerSession: 10,
  backupMegabytes: 200,
} as const;

/** Counted in code points, as SQLite counts them. */
export function noteLength(note: string): number {
  return [...note].length;
}
