import type { Day } from '../../rules/days';
import { Refusal } from '../../rules/refusal';
import { upgradeFormat } from '../format';
import { isDiskFull, type Sql } from '../sql';
import { forEachBatch, insertBatch, type ProgressListener } from './batches';
import { checkRecords } from './checkRecords';
import { checkStructure } from './checkStructure';
import { recordTables } from './recordTables';
import { addWitnesses, dropWitnesses } from './witnesses';

/** Fails if something is at the path already. */
export async function copyDiaryTo(sql: Sql, path: string): Promise<void> {
  await sql.runAsync('VACUUM INTO ?', [path]);
  await sql.runAsync('ATTACH ? AS backup', [path]);
  try {
    await addWitnesses(sql, 'backup');
  } finally {
    await sql.execAsync('DETACH backup');
  }
}

/** Checks our own copy of a picked file and brings it up to the current format, or refuses it. */
export async function vetBackup(
  file: Sql,
  bytes: number | null,
  today: Day,
  onProgress: ProgressListener,
): Promise<void> {
  try {
    const format = await checkStructure(file, bytes);
    await dropWitnesses(file);
    await upgradeFormat(file, format);
    await checkRecords(file, recordTables(today), onProgress);
  } catch (error) {
    if (error instanceof Refusal || isDiskFull(error)) throw error;
    throw new Refusal(/not a database/.test(String(error)) ? 'foreignFile' : 'damagedFile');
  }
}

export function copyRecords(
  file: Sql,
  diary: Sql,
  today: Day,
  onProgress: ProgressListener,
): Promise<void> {
  return forEachBatch(file, recordTables(today), onProgress, (table, json) =>
    insertBatch(diary, table, json),
  );
}
