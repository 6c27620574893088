import { addDays, daysBetween, type Day } from './days';

export type RunUnit = 'day' | 'week';

/** An unbroken stretch of days, or of weeks named by their Mondays. */
export type Run = { unit: RunUnit; first: Day; last: Day; length: number };

const STEP_DAYS: Record<RunUnit, number> = { day: 1, week: 7 };

function runBetween(unit: RunUnit, first: Day, last: Day): Run {
  return { unit, first, last, length: daysBetween(first, last) / STEP_DAYS[unit] + 1 };
}

function runCovering(unit: RunUnit, day: Day, runs: readonly Run[]): Run | undefined {
  return runs.find((run) => run.unit === unit && run.first <= day && day <= run.last);
}

/** The run that covers a day, cut off at that day. */
export function runEndingOn(unit: RunUnit, day: Day, runs: readonly Run[]): Run | undefined {
  const run = runCovering(unit, day, runs);
  return run && runBetween(unit, run.first, day);
}

export function neighboursOf(unit: RunUnit, day: Day): [before: Day, after: Day] {
  return [addDays(day, -STEP_DAYS[unit]), addDays(day, STEP_DAYS[unit])];
}

/** `days` are distinct and in order. */
export function toRuns(unit: RunUnit, days: readonly Day[]): Run[] {
  const runs: Run[] = [];
  for (const day of days) {
    const open = runs.at(-1);
    if (open && daysBetween(open.last, day) === STEP_DAYS[unit]) {
      open.last = day;
      open.length += 1;
    } else {
      runs.push({ unit, first: day, last: day, length: 1 });
    }
  }
  return runs;
}

/** What the runs that touch a day become, now that it counts or does not: joined or split. */
export function rejoinRuns(
  unit: RunUnit,
  day: Day,
  counts: boolean,
  touching: readonly Run[],
): Run[] {
  const [before, after] = neighboursOf(unit, day);
  const first = runCovering(unit, before, touching)?.first;
  const last = runCovering(unit, after, touching)?.last;
  if (counts) return [runBetween(unit, first ?? day, last ?? day)];
  return [
    ...(first ? [runBetween(unit, first, before)] : []),
    ...(last ? [runBetween(unit, after, last)] : []),
  ];
}
