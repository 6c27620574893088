import { openDatabaseAsync } from 'expo-sqlite';

import { LIMITS } from '../../rules/limits';
import { Refusal } from '../../rules/refusal';
import { readFormat, upgradeFormat } from '../format';
import { selectValue, type Sql } from '../sql';
import { addWitnesses, WITNESS_PREFIX } from './witnesses';

type SchemaObject = { name: string; sql: string | null };

function listSchema(sql: Sql): Promise<SchemaObject[]> {
  // A database browser may leave its statistics behind.
  return sql.getAllAsync("SELECT name, sql FROM sqlite_schema WHERE name != 'sqlite_stat1'");
}

async function schemaOfFormat(format: number): Promise<SchemaObject[]> {
  const blank = await openDatabaseAsync(':memory:', { useNewConnection: true });
  try {
    await upgradeFormat(blank, 0, format);
    await addWitnesses(blank, 'main');
    return await listSchema(blank);
  } finally {
    await blank.closeAsync();
  }
}

function areAmong(some: SchemaObject[], all: SchemaObject[]): boolean {
  return some.every(({ name, sql }) => all.some((one) => one.name === name && one.sql === sql));
}

async function hasSchemaOfFormat(file: Sql, format: number): Promise<boolean> {
  const found = await listSchema(file);
  const allowed = await schemaOfFormat(format);
  const required = allowed.filter(({ name }) => !name.startsWith(WITNESS_PREFIX));
  return areAmong(found, allowed) && areAmong(required, found);
}

export function checkSize(bytes: number | null): void {
  if (bytes === 0) throw new Refusal('emptyFile');
  if (bytes && bytes > LIMITS.backupMegabytes * 1e6) throw new Refusal('hugeFile');
}

/**
 * Refuses a file that is not an intact Restbeat database, and otherwise gives its format. The
 * schema is compared before any row is read, so no view, trigger or expression of the file's runs.
 */
export async function checkStructure(file: Sql, bytes: number | null): Promise<number> {
  // Values are checked later, with a message of their own.
  await file.execAsync(
    'PRAGMA trusted_schema = OFF; PRAGMA cell_size_check = ON; PRAGMA ignore_check_constraints = ON',
  );
  const format = await readFormat(file);
  const expectedBytes = await selectValue<number>(
    file,
    'SELECT page_count * page_size FROM pragma_page_count(), pragma_page_size()',
  );
  // The picker cannot always tell a file's size.
  checkSize(expectedBytes);
  if (format === 0) throw new Refusal('foreignFile');
  // SQLite pads a last page that was cut short, and may not notice.
  if (bytes && expectedBytes && bytes < expectedBytes) throw new Refusal('damagedFile');

  if (!(await hasSchemaOfFormat(file, format))) {
    throw new Refusal('alteredTables');
  }
  if ((await selectValue(file, 'PRAGMA integrity_check(1)')) !== 'ok') {
    throw new Refusal('damagedFile');
  }
  return format;
}
