import type { Day } from '@restbeat/mobile/src/rules/days';
import type { Profile } from '@restbeat/mobile/src/rules/profile';
import type { Effort } from '@restbeat/mobile/src/rules/training';

export type SampleWorkout = { date: Day; efforts: Effort[]; weightKg?: number; note?: string };

/** What someone did. The calories, estimates, badges and runs are worked out when it is written. */
export type SampleDiary = {
  today: Day;
  profile?: Partial<Profile>;
  /** Oldest first. */
  workouts?: SampleWorkout[];
  water?: { date: Day; amountMl: number }[];
};

export const SAMPLE_PROFILE: Profile = {
  sex: 'male',
  birthYear: 1997,
  heightCm: 180,
  weightKg: 81,
  waterGoalMl: 2000,
  unitSystem: 'metric',
  language: 'system',
};
