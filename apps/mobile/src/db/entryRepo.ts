import type { Day } from '../rules/days';
import {
  isCardio,
  SUBJECTS,
  type DatedEffort,
  type LastEfforts,
  type Session,
  type Subject,
} from '../rules/training';
import { recordId } from './recordId';
import type { Sql } from './sql';

// Strength and cardio entries differ only in their table and in the column that names the subject.
type EntryTable = { table: string; subject: string };
const STRENGTH: EntryTable = { table: 'strength_entry', subject: 'muscle_group' };
const CARDIO: EntryTable = { table: 'cardio_entry', subject: 'type' };

function fromBothTables(select: (names: EntryTable) => string): string {
  return `${select(STRENGTH)} UNION ALL ${select(CARDIO)}`;
}

/** A subquery that gives the entries of the enclosing `session` row as a JSON array. */
export const ENTRIES_OF_SESSION = `
  SELECT json_group_array(
    json_object('subject', subject, 'minutes', minutes, 'intensity', intensity, 'kcal', kcal)
    ORDER BY position
  )
  FROM (${fromBothTables(
    ({ table, subject }) =>
      `SELECT ${subject} AS subject, minutes, intensity, kcal, position
       FROM ${table} WHERE session_id = session.id`,
  )})`;

export async function dropEntries(sql: Sql, sessionId: string): Promise<void> {
  for (const { table } of [STRENGTH, CARDIO]) {
    await sql.runAsync(`DELETE FROM ${table} WHERE session_id = ?`, [sessionId]);
  }
}

export async function addEntries(sql: Sql, { id, date, entries }: Session): Promise<void> {
  const rows = entries.map((entry, position) => ({ ...entry, position, id: recordId() }));
  for (const names of [STRENGTH, CARDIO]) {
    await sql.runAsync(
      `INSERT INTO ${names.table}
         (session_id, date, id, position, ${names.subject}, minutes, intensity, kcal)
       SELECT ?, ?, value ->> 'id', value ->> 'position', value ->> 'subject',
              value ->> 'minutes', value ->> 'intensity', value ->> 'kcal'
       FROM json_each(?)`,
      [id, date, JSON.stringify(rows.filter((row) => isCardio(row) === (names === CARDIO)))],
    );
  }
}

/** One index seek for each subject, however long ago it was last logged. */
export async function findLastEfforts(sql: Sql, through: Day): Promise<LastEfforts> {
  const efforts = await sql.getAllAsync<DatedEffort>(
    fromBothTables(
      ({ table, subject }) =>
        `SELECT entry.${subject} AS subject, entry.date, entry.minutes, entry.intensity
         FROM json_each(?1) AS wanted CROSS JOIN ${table} AS entry
         WHERE entry.rowid = (
           SELECT latest.rowid FROM ${table} AS latest JOIN session ON session.id = session_id
           WHERE latest.${subject} = wanted.value AND latest.date <= ?2
           ORDER BY latest.date DESC, session.created_at DESC, latest.rowid DESC LIMIT 1
         )`,
    ),
    [JSON.stringify(SUBJECTS), through],
  );
  return Object.fromEntries(efforts.map((effort) => [effort.subject, effort]));
}

export async function findLoggedSubjects(sql: Sql): Promise<Subject[]> {
  const rows = await sql.getAllAsync<{ value: Subject }>(
    fromBothTables(
      ({ table, subject }) =>
        `SELECT value FROM json_each(?1) AS wanted
         WHERE EXISTS (SELECT 1 FROM ${table} AS entry WHERE entry.${subject} = wanted.value)`,
    ),
    [JSON.stringify(SUBJECTS)],
  );
  return rows.map(({ value }) => value);
}
