import { upgradeFormat } from '@restbeat/mobile/src/db/format';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Database } from 'node-sqlite3-wasm';

import { nodeSql } from './nodeSql';
import type { SampleDiary } from './sampleDiary';
import { writeSample } from './writeSample';

/** The bytes of a backup that holds the sample. */
export async function sampleFile(sample: SampleDiary): Promise<Buffer> {
  const folder = mkdtempSync(join(tmpdir(), 'restbeat-sample-'));
  const path = join(folder, 'sample.sqlite');
  const database = new Database();
  try {
    const sql = nodeSql(database);
    await upgradeFormat(sql, 0);
    await writeSample(sql, sample);
    database.run('VACUUM INTO ?', path);
    return readFileSync(path);
  } finally {
    database.close();
    rmSync(folder, { recursive: true });
  }
}
