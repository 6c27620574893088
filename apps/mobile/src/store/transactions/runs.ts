import { findTouchingRuns, replaceRuns } from '../../db/runRepo';
import { findAllTrainingDays } from '../../db/sessionRepo';
import type { Sql } from '../../db/sql';
import { mondayOf, type Day } from '../../rules/days';
import { neighboursOf, rejoinRuns, runEndingOn, type RunUnit } from '../../rules/runs';
import { runsOfDiary, weekCounts } from '../../rules/streaks';
import type { Session } from '../../rules/training';

// Runs are stored so that a streak of any length is one row to read.

async function markInRuns(sql: Sql, unit: RunUnit, day: Day, counts: boolean): Promise<void> {
  const touching = await findTouchingRuns(sql, unit, ...neighboursOf(unit, day));
  const counted = runEndingOn(unit, day, touching) !== undefined;
  if (counts !== counted) await replaceRuns(sql, touching, rejoinRuns(unit, day, counts, touching));
}

/** Follows a change to one day's sessions. `week` holds the sessions of that day's week. */
export async function updateRuns(sql: Sql, day: Day, week: readonly Session[]): Promise<void> {
  const trainingDays = week.map(({ date }) => date);
  await markInRuns(sql, 'day', day, trainingDays.includes(day));
  await markInRuns(sql, 'week', mondayOf(day), weekCounts(trainingDays));
}

/** For a diary whose sessions have just been copied in. */
export async function buildRuns(sql: Sql): Promise<void> {
  await replaceRuns(sql, [], runsOfDiary(await findAllTrainingDays(sql)));
}
