import type { Award, AwardRecord } from '../rules/badges';
import type { Day } from '../rules/days';
import { recordId } from './recordId';
import type { Sql } from './sql';

/** False if the diary had this award already. */
export async function grantAward(sql: Sql, award: Award): Promise<boolean> {
  const { changes } = await sql.runAsync(
    `INSERT INTO badge_award (id, badge_key, week_start, awarded_at) VALUES (?, ?, ?, ?)
     ON CONFLICT DO NOTHING`,
    [recordId(), award.badge, award.weekStart, award.awardedAt],
  );
  return changes > 0;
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
