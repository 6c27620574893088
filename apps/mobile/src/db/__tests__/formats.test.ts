import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { tablesOf } from '../../../../../dev/samples/sqliteBytes';
import { diaryBytes, stored } from '../../../test/diaryFile';
import { diaryPath } from '../../../test/doubles/storage';
import { restoreBytes, startStore } from '../../../test/store';
import { selectPulse, selectStatus } from '../../store/selectors/diary';
import { selectStreak } from '../../store/selectors/home';
import { MIGRATIONS } from '../migrations';

// A real backup of the first format, with rows in every table. Never change or regenerate it.
const FORMAT_1 = readFileSync(join(__dirname, 'format-1.sqlite'));

const released = MIGRATIONS.length;
afterEach(() => void MIGRATIONS.splice(released));

async function openedAsDatabase() {
  writeFileSync(diaryPath, FORMAT_1);
  return startStore();
}

async function restoredAsBackup() {
  const store = await startStore();
  await restoreBytes(store, FORMAT_1);
  return store;
}

describe.each([
  ['database', openedAsDatabase],
  ['backup', restoredAsBackup],
])('a %s of the first format', (_name, open) => {
  test('opens whole', async () => {
    const state = (await open()).getState();
    const original = tablesOf(FORMAT_1);
    for (const reminder of original.reminder) delete reminder.scheduled_ids;
    expect(Object.values(original).every((rows) => rows.length > 0)).toBe(true);
    expect(stored()).toMatchObject(original);
    expect(selectStreak(state).length).toBe(3);
    expect(selectPulse(state)).toMatchObject({
      profile: { sex: 'female', weightKg: 74.843, language: 'ko' },
      recentSessions: [{ totalKcal: 250 }, { totalKcal: 367 }, { note: '무릎 조심 膝盖 💪' }],
      water: { entries: [{ amountMl: 500 }], goalMl: 2500 },
      reminders: { water: { enabled: true, intervalHours: 4, weekdays: [1, 7] } },
    });
  });

  test('is brought up through a later migration', async () => {
    MIGRATIONS.push("ALTER TABLE session ADD COLUMN mood TEXT DEFAULT 'fine'");
    await open();
    expect(stored().session.map(({ mood }) => mood)).toEqual(['fine', 'fine', 'fine']);
  });
});

test('a migration that fails halfway leaves the database as it was', async () => {
  MIGRATIONS.push('DELETE FROM water_entry', 'DROP TABLE no_such_table');
  const store = await openedAsDatabase();
  expect(selectStatus(store.getState())).toBe('unreadable');
  expect(diaryBytes().equals(FORMAT_1)).toBe(true);
});
