import { openDatabaseAsync } from 'expo-sqlite';

import { LIMITS } from '../../rules/limits';
import { Refusal } from '../../rules/refusal';
import { readFormat, upgradeFormat } from '../format';
import { selectValue, type Sql } from '../sql';

function describeSchema(sql: Sql): Promise<string | null> {
  return selectValue<string>(
    sql,
    "SELECT group_concat(sql, ';' ORDER BY name) FROM sqlite_schema WHERE name != 'sqlite_stat1'",
  );
}

async function schemaOfFormat(format: number): Promise<string | null> {
  const blank = await openDatabaseAsync(':memory:', { useNewConnection: true });
  try {
    await upgradeFormat(blank, 0, format);
    return await describeSchema(blank);
  } finally {
    await blank.closeAsync();
  }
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

  if ((await describeSchema(file)) !== (await schemaOfFormat(format))) {
    throw new Refusal('alteredTables');
  }
  if ((await selectValue(file, 'PRAGMA integrity_check(1)')) !== 'ok') {
    throw new Refusal('damagedFile');
  }
  return format;
}
