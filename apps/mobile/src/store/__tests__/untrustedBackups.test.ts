import { generateDiary } from '../../../../../dev/samples/generateDiary';
import { seededRandom } from '../../../../../dev/samples/seededRandom';
import { tampered } from '../../../../../dev/samples/sqliteBytes';
import { backupOf, diaryBytes, givenDiary, stored } from '../../../test/diaryFile';
import { nextPick } from '../../../test/doubles/expoDocumentPicker';
import { filesOnPhone } from '../../../test/doubles/storage';
import { restoreBytes, startStore } from '../../../test/store';
import { TODAY } from '../../../test/time';
import { workout } from '../../../test/workouts';
import { Refusal } from '../../rules/refusal';
import { selectStreak } from '../selectors/home';

let backup, store, before;

beforeEach(async () => {
  backup = await backupOf(generateDiary({ today: TODAY, days: 56, seed: 3 }));
  await givenDiary({ workouts: [workout(TODAY, 'legs')] });
  store = await startStore();
  before = diaryBytes();
});

async function expectRefusal(bytes, reason) {
  await expect(restoreBytes(store, bytes)).rejects.toMatchObject({ reason });
  expect(diaryBytes().equals(before)).toBe(true);
  expect(filesOnPhone()).toEqual(['restbeat.db']);
}

test('an empty file is refused', () => expectRefusal(Buffer.alloc(0), 'emptyFile'));

test('a text file is refused', () =>
  expectRefusal(Buffer.from('date,kcal\n'.repeat(99)), 'foreignFile'));

test.each([1, 4096, 100_000])('a backup cut short by %d bytes is refused', (bytes) =>
  expectRefusal(backup.subarray(0, -bytes), 'damagedFile'),
);

test('a file over 200 MB is refused', () => {
  nextPick.size = 200_000_001;
  return expectRefusal(backup, 'hugeFile');
});

test.each([
  ['foreignFile', 'PRAGMA application_id = 7'],
  ['newerFile', 'PRAGMA user_version = 99'],
  ['alteredTables', 'DROP TABLE water_goal'],
  ['alteredTables', 'CREATE TRIGGER t AFTER UPDATE ON session BEGIN DELETE FROM session; END'],
  [
    'alteredTables',
    'DROP TABLE session; CREATE VIEW session AS WITH n(id) AS (SELECT 1 UNION ALL SELECT id + 1 FROM n) SELECT * FROM n',
  ],
  ['invalidRecords', 'DELETE FROM profile'],
  ['invalidRecords', 'UPDATE profile SET weight_kg = 301'],
  ['invalidRecords', 'UPDATE profile SET birth_year = 2020'],
  ['invalidRecords', 'UPDATE strength_entry SET minutes = 0 WHERE rowid = 1'],
  ['invalidRecords', "UPDATE cardio_entry SET type = 'flying' WHERE rowid = 1"],
  ['invalidRecords', "UPDATE session SET date = '2026-02-30' WHERE rowid = 1"],
  ['invalidRecords', "UPDATE session SET date = '2026-01-01' WHERE rowid <= 11"],
  ['invalidRecords', 'UPDATE session SET note = hex(zeroblob(251)) WHERE rowid = 1'],
  ['invalidRecords', 'UPDATE session SET total_kcal = 1 WHERE rowid = 1'],
  ['invalidRecords', 'DELETE FROM session WHERE rowid = 1'],
  ['invalidRecords', 'DELETE FROM strength_entry'],
  ['invalidRecords', 'UPDATE water_entry SET amount_ml = 49, rowid = -5 WHERE rowid = 1'],
  ['invalidRecords', "UPDATE badge_award SET week_start = '2026-01-06' WHERE rowid = 2"],
  ['invalidRecords', "INSERT INTO reminder VALUES ('cardio', 1, '10:00', '[]', NULL, '[]')"],
  ['invalidRecords', "INSERT INTO reminder VALUES ('cardio', 1, '10:00', '[1]', 2, '[]')"],
  ['invalidRecords', "INSERT INTO draft VALUES (1, '2027-01-07', '{}')"],
])('%s is the answer to: %s', (reason, script) => expectRefusal(tampered(backup, script), reason));

test('a profile aged past 100, and a session dated tomorrow, are still the user’s', async () => {
  const script =
    "UPDATE profile SET birth_year = 1920; UPDATE session SET date = '2027-01-08' WHERE rowid = 1";
  await restoreBytes(store, tampered(backup, script));
  expect([stored().profile[0].birth_year, stored().session[0].date]).toEqual([1920, '2027-01-08']);
});

test('streaks are worked out again from the sessions', async () => {
  await restoreBytes(store, tampered(backup, "UPDATE training_run SET first_date = '2020-01-01'"));
  expect(selectStreak(store.getState()).length).toBe(5);
});

test('300 seeded corruptions of its own backup never hang, crash or alter the diary', async () => {
  const random = seededRandom(6);
  const upTo = (limit) => Math.floor(random() * limit);
  const usedBytes = [...backup.keys()].filter((at) => backup[at] !== 0);
  await restoreBytes(store, backup);
  const diary = JSON.stringify(stored());
  let refused = 0;

  for (let round = 0; round < 300; round += 1) {
    const start = usedBytes[upTo(usedBytes.length)];
    const end = Math.min(backup.length, start + (round % 2 === 0 ? 1 : 2 ** upTo(13)));
    const corrupt = Buffer.from(backup).fill(upTo(256), start, end);
    await restoreBytes(store, corrupt).catch((error) => {
      expect(error).toBeInstanceOf(Refusal);
      refused += 1;
    });
    expect([round, JSON.stringify(stored()) === diary]).toEqual([round, true]);
  }
  expect(refused).toBeGreaterThan(200);
});
