import { readFileSync, writeFileSync } from 'node:fs';

import { sampleFile } from '../../../dev/samples/sampleFile';
import { tablesOf } from '../../../dev/samples/sqliteBytes';
import { diaryPath } from './doubles/storage';
import { TODAY } from './time';

export const backupOf = (sample) => sampleFile({ today: TODAY, ...sample });

/** Puts an onboarded diary on the phone. */
export async function givenDiary(sample = {}) {
  writeFileSync(diaryPath, await sampleFile({ today: TODAY, ...sample }, 'database'));
}

export const diaryBytes = () => readFileSync(diaryPath);

/** Every row on the phone's disk, by table. */
export const stored = () => tablesOf(diaryBytes());
