import { mkdirSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

// The phone's folders, as real ones that are emptied for each test.

const root = mkdtempSync(join(tmpdir(), 'restbeat-'));
export const databaseFolder = join(root, 'SQLite');
export const cacheFolder = join(root, 'cache');
export const diaryPath = join(databaseFolder, 'restbeat.db');

export const filesOnPhone = () =>
  [databaseFolder, cacheFolder].flatMap((folder) => readdirSync(folder));

beforeEach(() => {
  rmSync(root, { recursive: true });
  for (const folder of [databaseFolder, cacheFolder]) mkdirSync(folder, { recursive: true });
});

afterAll(() => rmSync(root, { recursive: true }));
