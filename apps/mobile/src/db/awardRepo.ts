import type { Award, AwardRecord, BadgeKey } from '../rules/badges';
import type { Day } from '../rules/days';
import { recordId } from './recordId';
import type { Sql } from './sql';

/** Gives the badges of the awards that the diary did not have already. */
export async function addAwards(sql: Sql, awards: Award[]): Promise<BadgeKey[]> {
  const added = await sql.getAllAsync<Pick<Award, 'badge'>>(
    `INSERT OR IGNORE INTO badge_award (id, badge_key, week_start, awarded_at)
     SELECT value ->> 'id', value ->> 'badge', value ->> 'weekStart', value ->> 'awardedAt'
     FROM json_each(?) RETURNING badge_key AS badge`,
    [JSON.stringify(awards.map((award) => ({ ...award, id: recordId() })))],
  );
  return added.map(({ badge }) => badge);
}

export function findWeekAwards(sql: Sql, monday: Day): Promise<Award[]> {
  return sql.getAllAsync<Award>(
    `SELECT badge_key AS badge, week_start AS weekStart, awarded_at AS awardedAt
     FROM badge_award WHERE week_start = ? ORDER BY awarded_at, rowid`,
    [monday],
  );
}

export function findAwardRecords(sql: Sql): Promise<AwardRecord[]> {
  return sql.getAllAsync<AwardRecord>(
    `SELECT badge_key AS badge, count(*) AS times, max(awarded_at) AS lastAwardedAt
     FROM badge_award GROUP BY badge_key`,
  );
}
