import { roundTo } from '@restbeat/mobile/src/rules/arithmetic';
import { addDays, daysFrom, weekdayOf, type Day } from '@restbeat/mobile/src/rules/days';
import type { Effort } from '@restbeat/mobile/src/rules/training';

import { PROGRAMMES } from './programmes';
import { seededRandom } from './seededRandom';
import { SAMPLE_PROFILE, type SampleDiary, type SampleWorkout } from './sampleDiary';

/** The diary ends yesterday. An unbroken one has a walk on every rest day. */
export type Recipe = { today: Day; days: number; seed: number; unbroken?: boolean };

const NOTES = ['Felt strong.', 'Short on time, so fewer sets.', 'Slept badly. Took it slowly.'];
const WALK: Effort = { subject: 'walking', minutes: 30, intensity: 'light' };

/** About 250 sessions and 2,500 water entries a year. */
export function generateDiary({ today, days, seed, unbroken }: Recipe): Required<SampleDiary> {
  const random = seededRandom(seed);
  const upTo = (count: number): number => Math.floor(random() * count);
  const dates = daysFrom(addDays(today, -days), days);

  const workouts = dates.flatMap((date, index): SampleWorkout[] => {
    const daysAgo = days - index;
    const isSkipped = daysAgo > 7 && random() < 0.2;
    const subjects = isSkipped ? [] : (PROGRAMMES.mixed[weekdayOf(date) - 1] ?? []);
    if (subjects.length === 0) return unbroken ? [{ date, efforts: [WALK] }] : [];
    const efforts = subjects.map((subject): Effort => ({
      subject,
      minutes: 20 + 5 * upTo(4),
      intensity: random() < 0.25 ? 'vigorous' : 'moderate',
    }));
    const weightKg = roundTo(
      SAMPLE_PROFILE.weightKg + 2.5 * Math.sin(daysAgo / 70) + 0.6 * random() - 0.3,
      1,
    );
    return [
      { date, efforts, weightKg: random() < 0.25 ? weightKg : undefined, note: NOTES[upTo(20)] },
    ];
  });

  const water = dates.flatMap((date) =>
    Array.from({ length: 5 + upTo(5) }, () => ({ date, amountMl: random() < 0.3 ? 500 : 250 })),
  );
  return { today, profile: SAMPLE_PROFILE, workouts, water };
}
