import { Refusal } from '../rules/refusal';
import { MIGRATIONS } from './migrations';
import { atomically, type Sql } from './sql';

/** "RSTB", stamped in the header of every Restbeat database. */
const APPLICATION_ID = 0x52535442;

/** The format of a database that this release can open. A blank one has format 0. */
export async function readFormat(sql: Sql): Promise<number> {
  const header = await sql.getFirstAsync<{ owner: number; format: number; objects: number }>(
    `SELECT application_id AS owner, user_version AS format,
            (SELECT count(*) FROM sqlite_schema) AS objects
     FROM pragma_application_id(), pragma_user_version()`,
  );
  if (header?.objects === 0 && header.format === 0) return 0;
  if (header?.owner !== APPLICATION_ID || header.format < 1) throw new Refusal('foreignFile');
  if (header.format > MIGRATIONS.length) throw new Refusal('newerFile');
  return header.format;
}

export async function upgradeFormat(
  sql: Sql,
  from: number,
  to: number = MIGRATIONS.length,
): Promise<void> {
  if (from === to) return;
  await atomically(sql, async () => {
    for (const migration of MIGRATIONS.slice(from, to)) await sql.execAsync(migration);
    await sql.execAsync(`PRAGMA application_id = ${APPLICATION_ID}; PRAGMA user_version = ${to}`);
  });
}
