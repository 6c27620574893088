import type { Day } from '../rules/days';
import type { LogForm } from '../rules/logForm';
import type { Sql } from './sql';

/** An unfinished new log. */
export type Draft = { writtenOn: Day; form: LogForm };

export async function findDraft(sql: Sql): Promise<Draft | null> {
  const row = await sql.getFirstAsync<{ writtenOn: Day; form: string }>(
    'SELECT written_on AS writtenOn, form FROM draft',
  );
  return row && { writtenOn: row.writtenOn, form: JSON.parse(row.form) as LogForm };
}

export async function putDraft(sql: Sql, { writtenOn, form }: Draft): Promise<void> {
  await sql.runAsync('REPLACE INTO draft (id, written_on, form) VALUES (1, ?, ?)', [
    writtenOn,
    JSON.stringify(form),
  ]);
}

export async function dropDraft(sql: Sql): Promise<void> {
  await sql.execAsync('DELETE FROM draft');
}
