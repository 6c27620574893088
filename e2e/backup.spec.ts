import { generateDiary } from '../dev/samples/generateDiary';
import { sampleFile } from '../dev/samples/sampleFile';
import { tablesOf, tampered } from '../dev/samples/sqliteBytes';
import { downloadBackup, pickBackup, startFromBackup } from '../dev/tools/driver';
import { storedDiaryHolds } from '../dev/tools/storedDiary';
import { expect, test, TODAY, workout } from './fixtures';

test('ten years come back row for row after back up, erase, reload and restore', async ({
  app,
  page,
}) => {
  await app.start(generateDiary({ today: TODAY, days: 3652, seed: 8 }));
  await app.tap('home-repeat-0');
  await app.fill({ 'log-note': 'Telltale marker' });
  await app.tap('log-save', 'tab-settings');
  const backup = await downloadBackup(page);
  expect(await storedDiaryHolds(page, 'Telltale marker')).toBe(true);

  await app.tap('tab-settings', 'settings-erase', 'confirm');
  await expect(app.id('onboarding-start')).toBeVisible();
  expect(await storedDiaryHolds(page, 'Telltale marker')).toBe(false);

  await startFromBackup(page, backup);
  await app.tap('tab-settings');
  const [before, after] = [backup, await downloadBackup(page)].map(tablesOf);
  expect(before.water_entry.length).toBeGreaterThan(25_000);
  expect(JSON.stringify(after) === JSON.stringify(before)).toBe(true);
});

test('a file that cannot be restored gets its cause, and changes nothing', async ({
  app,
  page,
}) => {
  const backup = await sampleFile({ today: TODAY });
  const files = {
    'is empty': Buffer.alloc(0),
    'not a Restbeat backup': Buffer.from('date,kcal\n'.repeat(99)),
    'damaged or incomplete': backup.subarray(0, 50_000),
    'newer Restbeat': tampered(backup, 'PRAGMA user_version = 99'),
    'tables have been altered': tampered(backup, 'DROP TABLE draft; CREATE VIEW draft AS SELECT 1'),
    'out of range': tampered(backup, 'UPDATE profile SET weight_kg = 1'),
  };
  await app.start({ workouts: [workout(TODAY, 'legs')] });
  await app.tap('tab-settings');
  for (const [cause, bytes] of Object.entries(files)) {
    await pickBackup(page, 'settings-restore', bytes);
    await expect(app.id('toast')).toContainText(cause);
  }
  expect(tablesOf(await downloadBackup(page)).session).toHaveLength(1);
});
