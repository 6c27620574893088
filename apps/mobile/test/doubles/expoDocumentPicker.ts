import { randomUUID } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { cacheFolder } from './storage';

/** What the user will pick. With no bytes, they cancel. */
export const nextPick = { bytes: null, size: undefined };

beforeEach(() => {
  Object.assign(nextPick, { bytes: null, size: undefined });
});

export async function getDocumentAsync({ copyToCacheDirectory }) {
  const { bytes, size = bytes?.length } = nextPick;
  if (!bytes) return { canceled: true, assets: null };
  const path = join(cacheFolder, `${randomUUID()}.bak`);
  if (copyToCacheDirectory) writeFileSync(path, bytes);
  return { canceled: false, assets: [{ name: '我的 diary.bak', uri: `file://${path}`, size }] };
}
