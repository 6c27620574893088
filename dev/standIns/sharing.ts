import { removeDatabaseFile } from '@restbeat/mobile/src/device/databaseFiles';
import type { Sharing } from '@restbeat/mobile/src/device/sharing';
import { openDatabaseAsync } from 'expo-sqlite';

import { signal } from './signal';

/** What a phone would now be showing in a screen of its own. */
export type Handover = { title: string; text?: string; image?: string };

export const handover = signal<Handover | null>(null);
export const captureFails = signal(false);

const handOver = (content: Omit<Handover, 'title'>): Promise<void> =>
  Promise.resolve(handover.set({ title: 'Share sheet', ...content }));

async function download(name: string): Promise<void> {
  const database = await openDatabaseAsync(name, { useNewConnection: true });
  const bytes = await database.serializeAsync().finally(() => database.closeAsync());
  // In a browser, SQLite has room for only a few files.
  await removeDatabaseFile({ name });
  const href = URL.createObjectURL(new Blob([new Uint8Array(bytes)]));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  URL.revokeObjectURL(href);
}

export const browserSharing: Sharing = {
  shareText: (text) => handOver({ text }),
  shareImage: (image) => handOver({ image }),
  shareDatabase: download,
  releaseImage: (uri) => URL.revokeObjectURL(uri),

  async captureImage(view) {
    if (captureFails.get()) throw new Error('The panel has card rendering set to fail');
    const { captureRef } = await import('react-native-view-shot');
    // A phone captures a view at its own size; a browser would apply its ancestors' scaling.
    const unscaled = (view as unknown as HTMLElement).cloneNode(true) as HTMLElement;
    unscaled.classList.add('capturing');
    document.body.append(unscaled);
    try {
      const base64 = await captureRef({ current: unscaled }, { format: 'png', result: 'base64' });
      const bytes = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
      return URL.createObjectURL(new Blob([bytes], { type: 'image/png' }));
    } finally {
      unscaled.remove();
    }
  },
};
