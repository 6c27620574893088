import { randomUUID } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { Platform } from 'react-native';

import { cacheFolder } from './storage';

/** What the user will pick. With no bytes, they cancel. */
export const nextPick = { bytes: null, size: undefined };

beforeEach(() => {
  Object.assign(nextPick, { bytes: null, size: undefined });
});

export async function getDocumentAsync({ copyToCacheDirectory }) {
  const { bytes, size = bytes?.length } = nextPick;
  if (!bytes) return { canceled: true, assets: null };
  let uri = 'content://documents/1';
  // On iOS the system always makes a copy of its own first.
  for (const makesCopy of [Platform.OS === 'ios', copyToCacheDirectory]) {
    if (!makesCopy) continue;
    const path = join(cacheFolder, `${randomUUID()}.bak`);
    writeFileSync(path, bytes);
    uri = `file://${path}`;
  }
  return { canceled: false, assets: [{ name: '我的 diary.bak', uri, size }] };
}
