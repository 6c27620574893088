import type { JSHandle, Page } from '@playwright/test';

type StoredFiles = JSHandle<FileSystemFileHandle[]>;

/** expo-sqlite puts a header of this size in front of each file's content. */
const HEADER_BYTES = 4096;

/** Closes the app, so that nothing holds its database files, and reopens it afterwards. */
async function withStoredFiles<Result>(
  page: Page,
  work: (files: StoredFiles) => Promise<Result>,
): Promise<Result> {
  const address = page.url();
  await page.goto(new URL('/metadata.json', address).href);
  const files = await page.evaluateHandle(async () => {
    const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
    const found = (await Array.fromAsync(folder.values())).filter((entry) => entry.kind === 'file');
    for (const file of found) {
      // The closed app's worker takes a moment to let go.
      let writer: FileSystemWritableFileStream | null = null;
      while (!writer) writer = await file.createWritable().catch(() => null);
      await writer.abort();
    }
    return found;
  });
  const result = await work(files);
  await page.goto(address);
  return result;
}

/** Searches the raw bytes of the database, its journal and any copies. */
export function storedDiaryHolds(page: Page, text: string): Promise<boolean> {
  return withStoredFiles(page, (stored) =>
    stored.evaluate(async (files, wanted) => {
      const contents = await Promise.all(files.map(async (file) => (await file.getFile()).text()));
      return contents.some((content) => content.includes(wanted));
    }, text),
  );
}

/** Overwrites the start of the database, as a failing disk might. */
export function spoilStoredDiary(page: Page): Promise<void> {
  return withStoredFiles(page, (stored) =>
    stored.evaluate(async (files, position) => {
      for (const file of files) {
        if ((await file.getFile()).size <= position) continue;
        const writer = await file.createWritable({ keepExistingData: true });
        await writer.write({ type: 'write', position, data: 'spoiled'.repeat(20) });
        await writer.close();
      }
    }, HEADER_BYTES),
  );
}
