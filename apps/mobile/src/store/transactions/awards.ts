import { addAwards } from '../../db/awardRepo';
import { findLongestRun } from '../../db/runRepo';
import { findSessions } from '../../db/sessionRepo';
import { together, type Sql } from '../../db/sql';
import { findWaterDays } from '../../db/waterRepo';
import { deservedAwards, type BadgeFacts, type BadgeKey } from '../../rules/badges';
import { mondayOf, sundayOf, type Day } from '../../rules/days';
import type { Visit } from './visit';

type WeekRecords = Omit<BadgeFacts, 'runLength'> & { monday: Day };

export async function readWeekAround(sql: Sql, day: Day): Promise<WeekRecords> {
  const [monday, sunday] = [mondayOf(day), sundayOf(day)];
  const [sessions, waterDays] = await together(
    findSessions(sql, monday, sunday),
    findWaterDays(sql, monday, sunday),
  );
  return { monday, sessions, waterDays };
}

/** Gives the badges that are newly earned. */
export async function grantAwards({ sql, now }: Visit, week: WeekRecords): Promise<BadgeKey[]> {
  const facts = { ...week, runLength: await findLongestRun(sql) };
  return addAwards(sql, deservedAwards(week.monday, facts, now));
}

export async function grantAwardsAround(visit: Visit, day: Day): Promise<BadgeKey[]> {
  return grantAwards(visit, await readWeekAround(visit.sql, day));
}
