import type { Day } from '../rules/days';
import { DEFAULT_WATER_GOAL_ML, type WaterDay, type WaterEntry } from '../rules/water';
import { selectValue, type Sql } from './sql';

/** A flight west can put a day before the first goal, which then covers it too. */
function goalInForceOn(day: string): string {
  return `coalesce(
    (SELECT goal_ml FROM water_goal WHERE from_date <= ${day} ORDER BY from_date DESC LIMIT 1),
    (SELECT goal_ml FROM water_goal ORDER BY from_date LIMIT 1)
  )`;
}

export function findWaterEntries(sql: Sql, day: Day): Promise<WaterEntry[]> {
  return sql.getAllAsync<WaterEntry>(
    `SELECT id, date, amount_ml AS amountMl, created_at AS createdAt
     FROM water_entry WHERE date = ? ORDER BY created_at DESC, rowid DESC`,
    [day],
  );
}

export function findWaterDays(sql: Sql, from: Day, to: Day): Promise<WaterDay[]> {
  return sql.getAllAsync<WaterDay>(
    `SELECT sum(amount_ml) AS totalMl, ${goalInForceOn('water_entry.date')} AS goalMl
     FROM water_entry WHERE date BETWEEN ? AND ? GROUP BY date`,
    [from, to],
  );
}

export async function findWaterGoal(sql: Sql, day: Day): Promise<number> {
  const goalMl = await selectValue<number>(sql, `SELECT ${goalInForceOn('?')}`, day);
  return goalMl ?? DEFAULT_WATER_GOAL_ML;
}

/** An entry whose id is already stored is not added again. */
export async function putWaterEntry(sql: Sql, entry: WaterEntry): Promise<void> {
  await sql.runAsync(
    `INSERT INTO water_entry (id, date, amount_ml, created_at) VALUES (?, ?, ?, ?)
     ON CONFLICT (id) DO NOTHING`,
    [entry.id, entry.date, entry.amountMl, entry.createdAt],
  );
}

export async function dropWaterEntry(sql: Sql, id: string): Promise<void> {
  await sql.runAsync('DELETE FROM water_entry WHERE id = ?', [id]);
}

export async function putWaterGoal(sql: Sql, from: Day, goalMl: number): Promise<void> {
  await sql.runAsync('DELETE FROM water_goal WHERE from_date >= ?', [from]);
  await sql.runAsync('INSERT INTO water_goal (from_date, goal_ml) VALUES (?, ?)', [from, goalMl]);
}
