import type { Day } from '../rules/days';
import type { Entry, Session } from '../rules/training';
import { ENTRIES_OF_SESSION } from './entryRepo';
import { selectValue, type Sql } from './sql';

/** The first and last dates that have a session. */
export type DiarySpan = { first: Day; last: Day };

export type DiarySize = { sessionCount: number; span: DiarySpan | null };

async function selectSessions(sql: Sql, where: string, params: string[]): Promise<Session[]> {
  const rows = await sql.getAllAsync<Omit<Session, 'entries'> & { entries: string }>(
    `SELECT id, date, weight_kg AS weightKg, profile_weight_kg AS profileWeightKg, note,
            total_kcal AS totalKcal, created_at AS createdAt, updated_at AS updatedAt,
            (${ENTRIES_OF_SESSION}) AS entries
     FROM session WHERE ${where} ORDER BY date, created_at, rowid`,
    params,
  );
  return rows.map((row) => ({ ...row, entries: JSON.parse(row.entries) as Entry[] }));
}

/** Oldest first. */
export function findSessions(sql: Sql, from: Day, to: Day): Promise<Session[]> {
  return selectSessions(sql, 'date BETWEEN ? AND ?', [from, to]);
}

export async function findSession(sql: Sql, id: string): Promise<Session> {
  const [session] = await selectSessions(sql, 'id = ?', [id]);
  if (!session) throw new Error(`The diary has no session ${id}`);
  return session;
}

export function findLastTrainingDay(sql: Sql, through: Day): Promise<Day | null> {
  return selectValue<Day>(sql, 'SELECT max(date) FROM session WHERE date <= ?', through);
}

export async function findAllTrainingDays(sql: Sql): Promise<Day[]> {
  const rows = await sql.getAllAsync<{ date: Day }>('SELECT DISTINCT date FROM session ORDER BY 1');
  return rows.map(({ date }) => date);
}

export function findDiarySpan(sql: Sql): Promise<DiarySpan | null> {
  // As subqueries these are two seeks; side by side in one SELECT they would scan.
  return sql.getFirstAsync<DiarySpan>(
    `SELECT (SELECT min(date) FROM session) AS first, (SELECT max(date) FROM session) AS last
     WHERE first IS NOT NULL`,
  );
}

export async function measureDiary(sql: Sql): Promise<DiarySize> {
  const sessionCount = (await selectValue<number>(sql, 'SELECT count(*) FROM session')) ?? 0;
  return { sessionCount, span: await findDiarySpan(sql) };
}

/** When each of the most recently written sessions was saved. */
export async function findLatestSaveTimes(sql: Sql, count: number): Promise<number[]> {
  const rows = await sql.getAllAsync<{ savedAt: number }>(
    'SELECT updated_at AS savedAt FROM session ORDER BY updated_at DESC LIMIT ?',
    [count],
  );
  return rows.map(({ savedAt }) => savedAt);
}

/** The session's own row, without its entries. */
export async function putSession(sql: Sql, session: Session): Promise<void> {
  const { id, date, weightKg, profileWeightKg, note, totalKcal, createdAt, updatedAt } = session;
  await sql.runAsync(
    `INSERT INTO session (id, date, weight_kg, profile_weight_kg, note, total_kcal, created_at,
                          updated_at)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?)
     ON CONFLICT (id) DO UPDATE SET
       date = excluded.date, weight_kg = excluded.weight_kg, note = excluded.note,
       total_kcal = excluded.total_kcal, updated_at = excluded.updated_at`,
    [id, date, weightKg, profileWeightKg, note, totalKcal, createdAt, updatedAt],
  );
}

/** Its entries and its estimate go with it. */
export async function dropSession(sql: Sql, id: string): Promise<void> {
  await sql.runAsync('DELETE FROM session WHERE id = ?', [id]);
}
