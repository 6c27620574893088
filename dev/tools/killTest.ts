import { chromium, type Page } from '@playwright/test';
import { localDay } from '@restbeat/mobile/src/rules/days';
import assert from 'node:assert/strict';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { sampleFile } from '../samples/sampleFile';
import { seededRandom } from '../samples/seededRandom';
import { tablesOf } from '../samples/sqliteBytes';
import { launchOptions } from './chromium';
import { downloadBackup, fill, pickBackup, startFromBackup, tap } from './driver';
import { serve } from './serve';

const KILLS = 50;

const profile = mkdtempSync(join(tmpdir(), 'restbeat-kill-'));
const random = seededRandom(50);

type Life = { page: Page; kill: () => void };

/** Each life is a day later than the last, so that no day fills up. */
async function launch(address: string, daysAhead: number): Promise<Life> {
  const context = await chromium.launchPersistentContext(profile, {
    ...launchOptions,
    viewport: { width: 390, height: 844 },
  });
  const page = await context.newPage();
  await page.addInitScript(`sessionStorage.daysAhead = ${daysAhead}`);
  await page.goto(address);
  await page.getByRole('heading').first().waitFor();
  const session = await context.browser()?.newBrowserCDPSession();
  const processes = (await session?.send('SystemInfo.getProcessInfo'))?.processInfo;
  assert(processes, 'The browser did not list its processes');
  // The pages' processes go first, so that a write cannot outlive the kill.
  const ids = ['renderer', 'browser'].flatMap((kind) =>
    processes.filter(({ type }) => type === kind),
  );
  return { page, kill: () => ids.forEach(({ id }) => process.kill(id, 'SIGKILL')) };
}

/** Gives the notes of the sessions that are stored, having checked that each session is whole. */
async function auditDiary(page: Page): Promise<unknown[]> {
  await tap(page, 'tab-settings');
  const backup = await downloadBackup(page);
  // The app offers to restore only a file that is intact and whose totals add up.
  await pickBackup(page, 'settings-restore', backup);
  await tap(page, 'cancel', 'tab-home');

  const { session = [], strength_entry, cardio_entry, body_fat_estimate, draft } = tablesOf(backup);
  const counts = [strength_entry, cardio_entry, body_fat_estimate].map((rows) => rows?.length);
  assert.deepEqual(
    counts,
    [6 * session.length, session.length, session.length + 1],
    'Half a session',
  );
  const notes = session.map(({ note }) => note as string);
  assert(
    !notes.some((note) => JSON.stringify(draft).includes(note)),
    'A saved log is still a draft',
  );
  return notes;
}

/** Gives true if the app had acknowledged the save by the time it was killed. */
async function killDuringSave({ page, kill }: Life, note: string): Promise<boolean> {
  await tap(page, 'home-log');
  await page.getByTestId('log-save').waitFor();
  if (await page.getByTestId('confirm').isVisible()) await tap(page, 'confirm');
  await tap(page, 'log-split-fullBody', 'log-add-running');
  await fill(page, { 'log-weight': '80', 'log-note': note });

  await page
    .getByTestId('log-save')
    .evaluate((save: HTMLElement) => void setTimeout(() => save.click()));
  const formClosed = page.waitForFunction(
    () => !document.querySelector('[data-testid="log-save"]'),
  );
  const isAcknowledged = await Promise.race([
    formClosed.then(Boolean, () => false),
    // Mostly within the few milliseconds that the transaction takes, sometimes long after.
    sleep(random() ** 3 * 250, false),
  ]);
  kill();
  await page.context().close();
  return isAcknowledged;
}

async function runKillTest(): Promise<void> {
  const address = await serve();
  let life = await launch(address, 0);
  await startFromBackup(life.page, await sampleFile({ today: localDay(Date.now()) }));

  const acknowledged: string[] = [];
  let stored: unknown[] = [];
  for (let round = 1; round <= KILLS; round += 1) {
    const note = `Round ${round}.`;
    if (await killDuringSave(life, note)) acknowledged.push(note);
    life = await launch(address, round);
    const mustRemain = [...stored, ...acknowledged];
    stored = await auditDiary(life.page);
    assert.deepEqual(
      mustRemain.filter((each) => !stored.includes(each)),
      [],
      'A save was lost',
    );
  }
  await life.page.context().close();
  console.log(
    `${KILLS} kills: ${acknowledged.length} saves acknowledged and kept, ` +
      `${stored.length - acknowledged.length} unacknowledged but whole, ${KILLS - stored.length} not stored at all.`,
  );
}

void runKillTest().finally(() => rmSync(profile, { recursive: true, force: true, maxRetries: 5 }));
