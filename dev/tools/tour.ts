import type { Page } from '@playwright/test';
import { addDays, type Day } from '@restbeat/mobile/src/rules/days';
import { SUBJECTS, type Effort } from '@restbeat/mobile/src/rules/training';

import { generateDiary } from '../samples/generateDiary';
import type { SampleDiary } from '../samples/sampleDiary';
import { sampleFile } from '../samples/sampleFile';
import { fill, pickBackup, tap } from './driver';
import { spoilStoredDiary } from './storedDiary';

type Look = (name: string) => Promise<void>;

/** Taps through some controls, then looks. */
type Stop = (name: string, ...testIds: string[]) => Promise<void>;

/** Time for a screen to read from the diary and draw what it gets. */
const SETTLING_MS = 150;

/** Ten sessions in a day, the longest note, five-digit kcal and an estimate out of range. */
function crowdedDiary(today: Day): SampleDiary {
  const usual = generateDiary({ today, days: 400, seed: 2, unbroken: true });
  const everything = SUBJECTS.map((subject): Effort => ({
    subject,
    minutes: 120,
    intensity: 'vigorous',
  }));
  const note = 'A very long note. 很长的备注。아주 긴 메모. '.repeat(20).slice(0, 500);
  const workouts = [
    { date: addDays(today, -1), efforts: everything },
    ...Array.from({ length: 10 }, (_, nth) => ({
      date: today,
      note,
      efforts: nth === 0 ? everything : everything.slice(nth, nth + 2),
    })),
  ];
  return {
    today,
    profile: { sex: 'female', heightCm: 150, weightKg: 120, unitSystem: 'imperial' },
    workouts: [
      ...usual.workouts.map((workout) => ({
        ...workout,
        weightKg: workout.weightKg && workout.weightKg + 39,
      })),
      ...workouts,
    ],
    water: Array.from({ length: 12 }, () => ({ date: today, amountMl: 1250 })),
  };
}

async function tourNewDiary(page: Page, stop: Stop): Promise<void> {
  await page.getByTestId('onboarding-start').waitFor();
  await stop('welcome');
  await stop('setup', 'onboarding-start');
  await stop('setup-errors', 'profile-units-imperial', 'profile-save');
  await tap(page, 'profile-sex-male', 'profile-units-metric');
  await fill(page, {
    'profile-birth-year': '1997',
    'profile-height': '180',
    'profile-weight': '81',
  });
  await stop('empty-home', 'profile-save');
  await stop('empty-water', 'home-water-open');
  await stop('empty-badges', 'back', 'home-badges');
  await stop('empty-body', 'back', 'home-body-fat');
  await stop('empty-calendar', 'back', 'tab-calendar');
  await stop('empty-week', 'tab-week');
  await stop('empty-share', 'week-share');
  await stop('empty-guides', 'close', 'tab-guides');
  await stop('empty-log', 'tab-home', 'home-log', 'log-save');
  await stop('badge-toast', 'log-group-legs', 'log-save');
}

async function tourDailyUse(page: Page, stop: Stop): Promise<void> {
  await stop('home', 'home-water-add', 'home-water-add', 'home-water-add');
  await stop('recovery-sheet', 'home-recovery');
  await stop('log', 'close', 'home-log', 'log-group-chest', 'log-add-running');
  await stop('date-picker', 'log-pick-date');
  await stop('leave-dialog', 'close', 'back');
  await page.reload();
  await stop('draft-dialog', 'home-repeat-0');
  await stop('badges', 'confirm', 'back', 'home-badges');
  await stop('body', 'back', 'home-body-fat');
  await stop('weight-sheet', 'body-weight');
  await stop('calendar', 'close', 'back', 'tab-calendar');
  await stop('month-sheet', 'month-jump');
  await stop('week', 'close', 'tab-week', 'week-previous');
  await stop('share', 'week-share');
  await stop('guides', 'close', 'tab-guides');
  await stop('guide', 'guide-legs');
  await stop('water', 'back', 'tab-home', 'home-water-open', 'water-add-500');
  await page.getByTestId('water-entry').first().getByRole('button').click();
  await stop('undo-toast', 'water-custom-add');
}

async function tourSettings(page: Page, stop: Stop): Promise<void> {
  await stop('settings', 'tab-settings');
  await stop('profile', 'settings-profile');
  await stop('language-sheet', 'back', 'settings-language');
  await stop('units-sheet', 'close', 'settings-units');
  await stop('goal-sheet', 'close', 'settings-water-goal');
  await stop('reminders', 'close', 'reminder-water-switch', 'reminder-strength-switch');
  await page.getByTestId('reminder-water').getByRole('checkbox').last().click();
  await stop('interval-sheet', 'reminder-water-interval');
  await stop('too-many-sheet', 'interval-1');
  await stop('about', 'close', 'settings-about');
  await stop('erase-dialog', 'back', 'settings-erase');
  await tap(page, 'cancel');
  await pickBackup(page, 'settings-restore', Buffer.from('Not a diary at all. '.repeat(50)));
  await stop('failure-toast');
  await page.evaluate(() => sessionStorage.setItem('notificationsAllowed', 'false'));
  await page.reload();
  await stop('permission-banner', 'tab-settings');
}

async function tourCrowdedDiary(stop: Stop): Promise<void> {
  await stop('crowded-home', 'tab-home');
  await stop('crowded-water', 'home-water-open');
  await stop('crowded-body', 'back', 'home-body-fat', 'body-all');
  await stop('crowded-week', 'back', 'tab-week');
  await stop('crowded-share', 'week-share');
  await stop('crowded-calendar', 'close', 'tab-calendar');
  await stop('crowded-edit', 'day-session-0');
  await stop('delete-dialog', 'log-delete');
}

/** Visits each screen, sheet, dialog and toast: empty, ordinary and crowded. */
export async function tour(page: Page, today: Day, look: Look): Promise<void> {
  const stop: Stop = async (name, ...testIds) => {
    await tap(page, ...testIds);
    if (/-(sheet|dialog)$/.test(name))
      await page.getByRole('dialog').getByRole('heading').waitFor();
    if (/-(toast|banner)$/.test(name)) await page.getByTestId('toast').waitFor();
    await page.waitForTimeout(SETTLING_MS);
    await look(name);
  };
  async function restore(sample: SampleDiary): Promise<void> {
    await page.reload();
    await tap(page, 'tab-settings');
    await pickBackup(page, 'settings-restore', await sampleFile(sample));
    await stop('restore-dialog');
    await tap(page, 'confirm');
    await page.getByRole('dialog').waitFor({ state: 'detached' });
    await page.reload();
  }

  await tourNewDiary(page, stop);
  await restore(generateDiary({ today, days: 56, seed: 1 }));
  await tourDailyUse(page, stop);
  await page.reload();
  await tourSettings(page, stop);
  await restore(crowdedDiary(today));
  await tourCrowdedDiary(stop);
  await spoilStoredDiary(page);
  await page.getByTestId('start-afresh').waitFor();
  await stop('failed-start');
}
