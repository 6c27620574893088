import type { Sql } from './sql';

/** Asks SQLite for the tables, so that one added later cannot be forgotten. */
export async function emptyTables(sql: Sql): Promise<void> {
  // Newest first: children go before their parents, which leaves nothing to cascade.
  const tables = await sql.getAllAsync<{ name: string }>(
    "SELECT name FROM sqlite_schema WHERE type = 'table' ORDER BY rowid DESC",
  );
  for (const { name } of tables) await sql.execAsync(`DELETE FROM "${name}"`);
}
