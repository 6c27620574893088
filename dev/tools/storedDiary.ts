import type { Page } from '@playwright/test';

/** Runs with the app closed, so that nothing holds the browser's files, and then reopens it. */
async function withAppClosed<Result>(page: Page, work: () => Promise<Result>): Promise<Result> {
  const address = page.url();
  await page.goto(new URL('/metadata.json', address).href);
  const result = await work();
  await page.goto(address);
  return result;
}

/** Overwrites the start of the stored database, as a failing disk might. */
export function spoilStoredDiary(page: Page): Promise<void> {
  return withAppClosed(page, () =>
    page.evaluate(async () => {
      // expo-sqlite puts a header of this size in front of each file's content.
      const position = 4096;
      const folder = await (
        await navigator.storage.getDirectory()
      ).getDirectoryHandle('expo-sqlite');
      for await (const file of folder.values()) {
        if (file.kind !== 'file' || (await file.getFile()).size <= position) continue;
        let writer: FileSystemWritableFileStream | null = null;
        // The closed app's worker takes a moment to let go.
        while (!writer)
          writer = await file.createWritable({ keepExistingData: true }).catch(() => null);
        await writer.write({ type: 'write', position, data: 'spoiled'.repeat(20) });
        await writer.close();
      }
    }),
  );
}
