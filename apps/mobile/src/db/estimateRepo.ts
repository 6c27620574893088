import type { Estimate } from '../rules/bodyFat';
import type { Day } from '../rules/days';
import { recordId } from './recordId';
import type { Sql } from './sql';

const COLUMNS = `id, date, session_id AS sessionId, weight_kg AS weightKg, bmi,
                 body_fat_pct AS bodyFatPct, created_at AS createdAt`;
const LATEST_FIRST = 'ORDER BY date DESC, created_at DESC, rowid DESC';

export function findLatestEstimates(sql: Sql, count: number): Promise<Estimate[]> {
  return sql.getAllAsync<Estimate>(
    `SELECT ${COLUMNS} FROM body_fat_estimate ${LATEST_FIRST} LIMIT ?`,
    [count],
  );
}

/** Cuts the time since `from` into equal slices, and gives each one's last estimate. */
export function sampleEstimates(sql: Sql, from: Day, slices: number): Promise<Estimate[]> {
  return sql.getAllAsync<Estimate>(
    `WITH dated AS (SELECT date, julianday(date) AS day FROM body_fat_estimate WHERE date >= ?),
          span AS (SELECT min(day) AS start, max(day) - min(day) + 1 AS days FROM dated),
          slice AS (SELECT max(date) AS last FROM dated, span
                    GROUP BY CAST((day - start) * ? / days AS INTEGER))
     SELECT ${COLUMNS} FROM slice CROSS JOIN body_fat_estimate AS estimate
     WHERE estimate.rowid =
       (SELECT rowid FROM body_fat_estimate WHERE date = slice.last ${LATEST_FIRST} LIMIT 1)
     ORDER BY date`,
    [from, slices],
  );
}

/** A session's estimate is revised in place, and keeps its creation time. */
export async function putEstimate(sql: Sql, estimate: Omit<Estimate, 'id'>): Promise<void> {
  const { date, sessionId, weightKg, bmi, bodyFatPct, createdAt } = estimate;
  await sql.runAsync(
    `INSERT INTO body_fat_estimate (id, date, session_id, weight_kg, bmi, body_fat_pct, created_at)
     VALUES (?, ?, ?, ?, ?, ?, ?)
     ON CONFLICT (session_id) DO UPDATE SET
       date = excluded.date, weight_kg = excluded.weight_kg, bmi = excluded.bmi,
       body_fat_pct = excluded.body_fat_pct`,
    [recordId(), date, sessionId, weightKg, bmi, bodyFatPct, createdAt],
  );
}

export async function dropSessionEstimate(sql: Sql, sessionId: string): Promise<void> {
  await sql.runAsync('DELETE FROM body_fat_estimate WHERE session_id = ?', [sessionId]);
}
