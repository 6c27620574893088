import { selectValue, type Sql } from '../sql';
import type { RecordTable } from './recordTables';

/** Hears what share of the work is done, from 0 to 1. */
export type ProgressListener = (share: number) => void;

// Each call to SQLite crosses a thread, so rows travel in bulk: one JSON array of row arrays.
const BATCH_ROWS = 5000;

type Batch = { json: string; count: number; lastRow: string };

function readBatch(sql: Sql, table: RecordTable, after?: string): Promise<Batch | null> {
  const values = Object.keys(table.columns).map((column) => table.derived?.[column] ?? column);
  // The row number travels as text, since it can be larger than a JavaScript number.
  const where = after === undefined ? '' : 'WHERE rowid > CAST(? AS INTEGER)';
  return sql.getFirstAsync<Batch>(
    `SELECT json_group_array(json_array(${values.join()})) AS json, count(*) AS count,
            CAST(max(row_id) AS TEXT) AS lastRow
     FROM (SELECT rowid AS row_id, * FROM ${table.name} ${where} ORDER BY 1 LIMIT ${BATCH_ROWS})`,
    after === undefined ? [] : [after],
  );
}

export async function forEachBatch(
  sql: Sql,
  tables: RecordTable[],
  onProgress: ProgressListener,
  visit: (table: RecordTable, json: string) => Promise<void> | void,
): Promise<void> {
  const counts = tables.map(({ name }) => `(SELECT count(*) FROM ${name})`);
  const total = (await selectValue<number>(sql, `SELECT ${counts.join(' + ')}`)) ?? 0;
  let done = 0;
  for (const table of tables) {
    let batch = await readBatch(sql, table);
    while (batch?.count) {
      await visit(table, batch.json);
      done += batch.count;
      onProgress(done / total);
      batch = batch.count < BATCH_ROWS ? null : await readBatch(sql, table, batch.lastRow);
    }
  }
}

export async function insertBatch(sql: Sql, table: RecordTable, json: string): Promise<void> {
  const columns = Object.keys(table.columns);
  const values = columns.map((_, index) => `value ->> ${index}`);
  await sql.runAsync(
    `INSERT INTO ${table.name} (${columns.join()}) SELECT ${values.join()} FROM json_each(?)`,
    [json],
  );
}
