import { addWitnesses } from '@restbeat/mobile/src/db/backup/witnesses';
import { upgradeFormat } from '@restbeat/mobile/src/db/format';
import { Database } from 'node-sqlite3-wasm';

import { nodeSql } from './nodeSql';
import type { SampleDiary } from './sampleDiary';
import { bytesOf } from './sqliteBytes';
import { writeSample } from './writeSample';

/** The bytes of a file that holds the sample. */
export async function sampleFile(
  sample: SampleDiary,
  kind: 'backup' | 'database' = 'backup',
): Promise<Buffer> {
  const database = new Database();
  try {
    const sql = nodeSql(database);
    await upgradeFormat(sql, 0);
    await writeSample(sql, sample);
    if (kind === 'backup') await addWitnesses(sql, 'main');
    return bytesOf(database);
  } finally {
    database.close();
  }
}
