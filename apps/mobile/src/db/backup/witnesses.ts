import { atomically, type Sql } from '../sql';

// SQLite keeps no checksums, so a damaged byte can turn one valid value into another. A backup
// therefore has an index over all the columns of each table. That is a second copy of every value,
// which the integrity check compares with the first, and which an edit made in SQL keeps true.

type Witness = { name: string; tableName: string; columns: string };

export const WITNESS_PREFIX = 'witness_';

function listWitnesses(sql: Sql): Promise<Witness[]> {
  return sql.getAllAsync<Witness>(
    `SELECT ? || name AS name, name AS tableName,
            (SELECT group_concat(name ORDER BY cid) FROM pragma_table_info(owner.name)) AS columns
     FROM sqlite_schema AS owner WHERE type = 'table'`,
    [WITNESS_PREFIX],
  );
}

/** `schema` names an attached database with the same tables as the main one. */
export async function addWitnesses(sql: Sql, schema: string): Promise<void> {
  const script = (await listWitnesses(sql)).map(
    ({ name, tableName, columns }) =>
      `CREATE INDEX ${schema}.${name} ON ${tableName} (${columns});`,
  );
  await atomically(sql, () => sql.execAsync(script.join('')));
}

/** They would be in the way of a migration that drops a column. */
export async function dropWitnesses(sql: Sql): Promise<void> {
  for (const { name } of await listWitnesses(sql))
    await sql.execAsync(`DROP INDEX IF EXISTS ${name}`);
}
