import type { Day } from '../rules/days';
import type { Run, RunUnit } from '../rules/runs';
import { selectValue, type Sql } from './sql';

const RUNS = 'SELECT unit, first_date AS first, last_date AS last, length FROM training_run';

export function findRunsSince(sql: Sql, day: Day): Promise<Run[]> {
  return sql.getAllAsync<Run>(`${RUNS} WHERE unit IN ('day', 'week') AND last_date >= ?`, [day]);
}

/** `before` and `after` are a day's neighbours, so at most two runs reach between them. */
export function findTouchingRuns(sql: Sql, unit: RunUnit, before: Day, after: Day): Promise<Run[]> {
  return sql.getAllAsync<Run>(
    `SELECT * FROM (${RUNS} WHERE unit = ? AND last_date >= ? ORDER BY last_date LIMIT 2)
     WHERE first <= ?`,
    [unit, before, after],
  );
}

/** The length of the longest run of days, among those that end by a given day. */
export async function findLongestRun(sql: Sql, endingBy: Day = '9999-12-31'): Promise<number> {
  const length = await selectValue<number>(
    sql,
    `SELECT length FROM training_run INDEXED BY training_run_by_length
     WHERE unit = 'day' AND last_date <= ? ORDER BY length DESC LIMIT 1`,
    endingBy,
  );
  return length ?? 0;
}

export async function replaceRuns(sql: Sql, old: Run[], fresh: Run[]): Promise<void> {
  for (const { unit, last } of old) {
    await sql.runAsync('DELETE FROM training_run WHERE unit = ? AND last_date = ?', [unit, last]);
  }
  await sql.runAsync(
    `INSERT INTO training_run (unit, first_date, last_date, length)
     SELECT value ->> 'unit', value ->> 'first', value ->> 'last', value ->> 'length'
     FROM json_each(?)`,
    [JSON.stringify(fresh)],
  );
}
