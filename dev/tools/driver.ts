import type { Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';

// Steps through the preview, shared by the browser tests, the screenshots and the benchmark.

export async function tap(page: Page, ...testIds: string[]): Promise<void> {
  for (const testId of testIds) await page.getByTestId(testId).filter({ visible: true }).click();
}

export async function fill(page: Page, texts: Record<string, string>): Promise<void> {
  for (const [testId, text] of Object.entries(texts)) await page.getByTestId(testId).fill(text);
}

export async function pickBackup(page: Page, buttonId: string, buffer: Buffer): Promise<void> {
  const choosing = page.waitForEvent('filechooser');
  await tap(page, buttonId);
  await (
    await choosing
  ).setFiles({ name: 'my diary (1).bak', mimeType: 'application/octet-stream', buffer });
}

/** From the welcome step to a Home that holds the backup's diary. */
export async function startFromBackup(page: Page, buffer: Buffer): Promise<void> {
  await pickBackup(page, 'onboarding-restore', buffer);
  await tap(page, 'confirm');
  await page.getByTestId('home-log').waitFor();
}

/** From Settings. */
export async function downloadBackup(page: Page): Promise<Buffer> {
  const download = page.waitForEvent('download');
  await tap(page, 'settings-backup');
  return readFile(await (await download).path());
}
