import { deservedAwards, type Award } from '@restbeat/mobile/src/rules/badges';
import {
  addDays,
  daysBetween,
  daysFrom,
  localDate,
  mondayOf,
  type Day,
} from '@restbeat/mobile/src/rules/days';
import type { Profile } from '@restbeat/mobile/src/rules/profile';
import { sessionOf } from '@restbeat/mobile/src/rules/sessionOf';
import type { Session } from '@restbeat/mobile/src/rules/training';
import { totalWater, type WaterDay, type WaterEntry } from '@restbeat/mobile/src/rules/water';

import { SAMPLE_PROFILE, type SampleDiary } from './sampleDiary';

export type SampleRecords = {
  firstDay: Day;
  profile: Profile;
  sessions: Session[];
  water: WaterEntry[];
  awards: Award[];
};

const MINUTE_MS = 60_000;

/** As long as the app's own ids, so that a sample is as large as a real diary. */
export function sampleId(serial: number): string {
  return `00000000-0000-7000-8000-${String(serial).padStart(12, '0')}`;
}

function byDate<Item extends { date: Day }>(items: Item[]): Map<Day, Item[]> {
  const dates = new Map<Day, Item[]>();
  for (const item of items) dates.set(item.date, [...(dates.get(item.date) ?? []), item]);
  return dates;
}

/** Lives through the sample day by day, under the app's own rules. */
export function sampleRecords(sample: SampleDiary): SampleRecords {
  const profile = { ...SAMPLE_PROFILE, ...sample.profile };
  const workouts = byDate(sample.workouts ?? []);
  const drinks = byDate(sample.water ?? []);
  const dates = [sample.today, ...workouts.keys(), ...drinks.keys()].sort();
  const [firstDay = sample.today, lastDay = sample.today] = [dates[0], dates.at(-1)];

  const sessions: Session[] = [];
  const water: WaterEntry[] = [];
  const awards = new Map<string, Award>();
  let week = { monday: '', sessions: [] as Session[], waterDays: [] as WaterDay[] };
  let runLength = 0;

  for (const date of daysFrom(firstDay, daysBetween(firstDay, addDays(lastDay, 1)))) {
    const morning = localDate(date, '07:00').getTime();
    const trained = (workouts.get(date) ?? []).map(
      ({ efforts, weightKg = null, note = null }, nth) => {
        const createdAt = morning + (nth + 1) * MINUTE_MS;
        const origin = {
          id: sampleId(sessions.length + nth),
          createdAt,
          profileWeightKg: profile.weightKg,
        };
        return sessionOf(origin, { date, efforts, weightKg, note }, createdAt);
      },
    );
    const drunk = (drinks.get(date) ?? []).map((drink, nth) => ({
      ...drink,
      id: sampleId(water.length + nth),
      createdAt: morning + nth * 20 * MINUTE_MS,
    }));
    sessions.push(...trained);
    water.push(...drunk);

    if (week.monday !== mondayOf(date))
      week = { monday: mondayOf(date), sessions: [], waterDays: [] };
    week.sessions.push(...trained);
    week.waterDays.push({ totalMl: totalWater(drunk), goalMl: profile.waterGoalMl });
    runLength = trained.length > 0 ? runLength + 1 : 0;
    for (const award of deservedAwards(week.monday, { ...week, runLength }, morning)) {
      const key = `${award.badge} ${award.weekStart}`;
      if (!awards.has(key)) awards.set(key, award);
    }
  }
  return { firstDay, profile, sessions, water, awards: [...awards.values()] };
}
