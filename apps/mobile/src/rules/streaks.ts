import { addDays, mondayOf, type Day } from './days';
import { runEndingOn, toRuns, type Run } from './runs';
import type { Session } from './training';

export function weekCounts(trainingDays: readonly Day[]): boolean {
  return new Set(trainingDays).size >= 2;
}

/** Every run of days and of weeks in a diary, from its training days in order. */
export function runsOfDiary(trainingDays: readonly Day[]): Run[] {
  const weeks = new Map<Day, Day[]>();
  for (const day of trainingDays) {
    const monday = mondayOf(day);
    weeks.set(monday, [...(weeks.get(monday) ?? []), day]);
  }
  const mondays = [...weeks].filter(([, days]) => weekCounts(days)).map(([monday]) => monday);
  return [...toRuns('day', trainingDays), ...toRuns('week', mondays)];
}

/** Ends today, or yesterday while today has no session. */
export function dailyStreak(today: Day, runs: readonly Run[]): Run | undefined {
  return runEndingOn('day', today, runs) ?? runEndingOn('day', addDays(today, -1), runs);
}

/** The unfinished week can add to the run but never breaks it. */
export function weeksInARow(
  today: Day,
  runs: readonly Run[],
  sessions: readonly Session[],
): number {
  const monday = mondayOf(today);
  const finished = runEndingOn('week', addDays(monday, -7), runs)?.length ?? 0;
  const thisWeek = sessions.map(({ date }) => date).filter((day) => day >= monday && day <= today);
  return finished + (weekCounts(thisWeek) ? 1 : 0);
}
