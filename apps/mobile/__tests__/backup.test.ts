import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { writeFileSync } from 'node:fs';
import { Platform } from 'react-native';

import { generateDiary } from '../../../dev/samples/generateDiary';
import { tampered } from '../../../dev/samples/sqliteBytes';
import { backupOf, diaryBytes, givenDiary, stored } from '../test/diaryFile';
import { nextPick } from '../test/doubles/expoDocumentPicker';
import { firings, requestsOf, system } from '../test/doubles/expoNotifications';
import { shareSheet } from '../test/doubles/expoSharing';
import { sqliteHooks } from '../test/doubles/expoSqlite';
import { diaryPath, filesOnPhone } from '../test/doubles/storage';
import { button, isShown, launch, relaunch, returnToApp, tap, textOf, type } from '../test/phone';
import { daysAgo, setNow, TODAY } from '../test/time';
import { workout } from '../test/workouts';

test('ten years come back row for row after back up, erase and restore', async () => {
  const marker = "Marker'); DROP TABLE session; -- 🏋️";
  await givenDiary(generateDiary({ today: TODAY, days: 3652, seed: 7 }));
  await launch();
  await tap('home-repeat-0');
  await type({ 'log-note': marker });
  await tap('log-save', 'tab-settings', 'settings-backup');
  const before = JSON.stringify(stored());
  expect(diaryBytes().includes(marker)).toBe(true);
  expect(shareSheet.files.map(({ name }) => name)).toEqual(['restbeat-2027-01-07.sqlite']);
  expect(textOf('settings-backup')).toContain('Last prepared 7 Jan 2027');

  await tap('settings-erase', 'confirm');
  expect(
    diaryBytes()
      .toString('latin1')
      .match(/Marker|Felt strong|20\d\d-\d\d-\d\d/g),
  ).toBeNull();

  nextPick.bytes = shareSheet.files[0].bytes;
  await tap('onboarding-restore');
  expect(textOf('restore-backup')).toMatch(/2,\d{3} sessions\d+ Jan 2017 – 7 Jan 2027/);
  expect(textOf('restore-current')).toContain('0 sessions');
  await tap('confirm');
  expect(JSON.stringify(stored()) === before).toBe(true);
  expect(textOf('home-session-0')).toContain(marker);
});

test('erase leaves no row, flag, reminder, delivered notification or copy', async () => {
  await givenDiary({ workouts: [workout(TODAY, 'legs')] });
  await launch();
  await tap('home-log', 'log-group-core');
  await relaunch();
  await tap('tab-settings', 'reminder-water-switch', 'theme-light', 'settings-backup');
  await tap('tab-week', 'week-share', 'share-card', 'close', 'tab-settings');
  system.tray.add('delivered');
  expect(filesOnPhone()).toHaveLength(3);

  await tap('settings-erase', 'confirm');
  expect(isShown('onboarding-start')).toBe(true);
  expect(Object.values(stored()).flat()).toEqual([]);
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
  expect([system.requests.size, system.tray.size]).toEqual([0, 0]);
  expect(filesOnPhone()).toEqual(['restbeat.db']);
});

test('language and reminders follow a restored diary, fitted to this phone', async () => {
  nextPick.bytes = tampered(
    await backupOf({ profile: { language: 'ko' } }),
    `INSERT INTO reminder VALUES ('water', 1, '10:00', '[1,2,3,4,5]', 1, '["old-phone"]')`,
  );
  await launch();
  await tap('onboarding-restore', 'confirm');

  expect(textOf('home-log')).toBe('운동 기록하기');
  expect(system.prompts).toBe(1);
  expect(requestsOf('water')[0].content.title).toBe('물 마실 시간이에요');
  expect(JSON.parse(stored().reminder[0].scheduled_ids)).toEqual([...system.requests.keys()]);
  expect(firings('water')).toHaveLength(Platform.OS === 'ios' ? 40 : 75);
  expect(textOf('toast').includes('2시간마다')).toBe(Platform.OS === 'ios');
});

test('Home offers a backup after ten sessions and 30 days, until it is dismissed', async () => {
  await givenDiary({
    workouts: Array.from({ length: 10 }, (_, nth) => workout(daysAgo(29 - nth), 'legs')),
  });
  await launch();
  expect(screen.queryByText('Back up your diary')).toBeNull();
  setNow('2027-01-08T09:00');
  await returnToApp();
  await tap(button('Not now'));
  await relaunch();
  expect(screen.queryByText('Back up your diary')).toBeNull();
});

describe('when the database will not open', () => {
  const JUNK = Buffer.from('junk '.repeat(1000));

  beforeEach(async () => {
    writeFileSync(diaryPath, JUNK);
    await launch();
  });

  test('nothing is deleted, and trying again works once the cause is gone', async () => {
    await tap(button('Try again'), 'start-afresh', 'cancel');
    expect(diaryBytes().equals(JUNK)).toBe(true);
    await givenDiary();
    await tap(button('Try again'));
    expect(isShown('home-log')).toBe(true);
  });

  test('a backup can take its place', async () => {
    nextPick.bytes = await backupOf({ workouts: [workout(TODAY, 'legs')] });
    await tap(button('Restore a backup'), 'confirm');
    expect(textOf('home-streak')).toBe('1 day');
  });

  test('a restore that runs out of room leaves it in place', async () => {
    nextPick.bytes = await backupOf({ workouts: [workout(TODAY, 'legs')] });
    sqliteHooks.beforeStatement = (source) => {
      if (source.includes('INSERT INTO session')) throw new Error('database or disk is full');
    };
    await tap(button('Restore a backup'), 'confirm');
    expect(textOf('toast')).toContain('storage is full');
    expect([diaryBytes().equals(JUNK), filesOnPhone()]).toEqual([true, ['restbeat.db']]);
  });

  test('the user can confirm a fresh start', async () => {
    await tap('start-afresh', 'confirm');
    expect(isShown('onboarding-start')).toBe(true);
  });
});

test('a diary that opens but is damaged further in can still be replaced by a backup', async () => {
  const diary = generateDiary({ today: TODAY, days: 400, seed: 7 });
  diary.workouts[120].note = 'Long ago';
  await givenDiary(diary);
  const bytes = diaryBytes();
  const oldPage = Math.floor(bytes.indexOf('Long ago') / 4096) * 4096;
  writeFileSync(diaryPath, bytes.fill(0xff, oldPage, oldPage + 4096));
  nextPick.bytes = await backupOf({ workouts: [workout(TODAY, 'legs')] });
  await launch();
  await tap('tab-settings', 'settings-restore', 'confirm');
  await tap(button('Restore a backup'), 'confirm');
  expect(stored().session).toHaveLength(1);
});

test('a database from a newer release is left untouched', async () => {
  const newer = tampered(await backupOf({}), 'PRAGMA user_version = 99');
  writeFileSync(diaryPath, newer);
  await launch();
  expect(screen.getByText('This diary is from a newer Restbeat')).toBeOnTheScreen();
  expect(diaryBytes().equals(newer)).toBe(true);
});

test('a screen that throws shows a way back', async () => {
  await givenDiary();
  await launch();
  sqliteHooks.beforeStatement = () => {
    throw new Error('disk I/O error');
  };
  await tap('tab-week');
  // React reports each error that a boundary catches.
  expect(console.error).toHaveBeenCalledTimes(1);
  console.error.mockClear();
  sqliteHooks.beforeStatement = null;
  await tap(button('Back to Home'));
  expect(isShown('home-log')).toBe(true);
});
