import type { SQLiteDatabase } from 'expo-sqlite';

/** What a repository may do with a connection. */
export type Sql = Pick<SQLiteDatabase, 'execAsync' | 'runAsync' | 'getFirstAsync' | 'getAllAsync'>;

/** The first column of a query's first row. */
export async function selectValue<Value>(
  sql: Sql,
  query: string,
  ...params: (string | number)[]
): Promise<Value | null> {
  const row = await sql.getFirstAsync<Record<string, Value>>(query, params);
  return Object.values(row ?? {})[0] ?? null;
}

/**
 * Lets reads travel side by side, since each call to SQLite crosses a thread. Unlike `Promise.all`
 * it waits for the rest when one fails, so that none spills into the next job's turn.
 */
export async function together<Reads extends Promise<unknown>[]>(
  ...reads: Reads
): Promise<{ [Index in keyof Reads]: Awaited<Reads[Index]> }> {
  await Promise.allSettled(reads);
  return Promise.all(reads);
}

export async function atomically<Result>(sql: Sql, work: () => Promise<Result>): Promise<Result> {
  try {
    await sql.execAsync('BEGIN IMMEDIATE');
    const result = await work();
    await sql.execAsync('COMMIT');
    return result;
  } catch (error) {
    // On a full disk SQLite has rolled back already, and its second complaint would hide the cause.
    await sql.execAsync('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

export function isDiskFull(error: unknown): boolean {
  return /disk is full/.test(String(error));
}

export function isDamage(error: unknown): boolean {
  return /disk image is malformed/.test(String(error));
}
