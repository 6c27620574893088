import { MIGRATIONS } from './migrations';
import type { Sql } from './sql';

/**
 * Drops every table and makes it again. With secure_delete on, that zeroes each page whole, where
 * deleting the rows can leave stale copies of them in the pages that remain.
 */
export async function emptyTables(sql: Sql): Promise<void> {
  // Newest first: children go before their parents, which leaves nothing to cascade.
  const tables = await sql.getAllAsync<{ name: string }>(
    "SELECT name FROM sqlite_schema WHERE type = 'table' ORDER BY rowid DESC",
  );
  for (const { name } of tables) await sql.execAsync(`DROP TABLE "${name}"`);
  for (const migration of MIGRATIONS) await sql.execAsync(migration);
}

/** Gives the zeroed pages back to the phone. It cannot be part of a transaction. */
export function releaseFreePages(sql: Sql): Promise<void> {
  return sql.execAsync('VACUUM');
}
