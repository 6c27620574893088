import { screen, within } from '@testing-library/react-native';
import { reloadAppAsync } from 'expo';
import { Linking, Platform } from 'react-native';

import { givenDiary, stored } from '../test/diaryFile';
import { phoneLanguage } from '../test/doubles/expoLocalization';
import { firings, requestsOf, system, tapReminder } from '../test/doubles/expoNotifications';
import { pickNatively } from '../test/nativePicker';
import {
  button,
  isShown,
  kill,
  launch,
  relaunch,
  returnToApp,
  settle,
  tap,
  tapQuickly,
  textOf,
} from '../test/phone';
import { setNow } from '../test/time';

const STRENGTH = 'reminder-strength-switch';
const WATER = 'reminder-water-switch';

async function toggleDays(kind, ...names) {
  for (const name of names)
    await tap(within(screen.getByTestId(`reminder-${kind}`)).getByLabelText(name));
}

beforeEach(async () => {
  await givenDiary();
  await launch();
  await tap('tab-settings');
});

test('permission is asked for at the first switch, and the row says when it next fires', async () => {
  expect(system.prompts).toBe(0);
  await tap(STRENGTH, WATER);
  expect(system.prompts).toBe(1);
  expect(textOf(STRENGTH)).toContain('Next: tomorrow at 6:00 PM');
});

test('denial reverts the switch and shows a banner that opens system settings', async () => {
  system.userAllows = false;
  Linking.openSettings.mockResolvedValue();
  await tap(STRENGTH);
  expect(screen.getByTestId(STRENGTH)).not.toBeChecked();
  await tap(button('Open settings'));
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  expect(system.requests.size).toBe(0);
});

test('permission withdrawn later shows the banner, and reminders resume when it is back', async () => {
  await tap(STRENGTH);
  system.status = 'denied';
  await returnToApp();
  expect(textOf('toast')).toContain('Notifications are off');
  system.status = 'granted';
  await returnToApp();
  expect(isShown('toast')).toBe(false);
  expect(firings('strength')).toHaveLength(3);
});

test('Monday only makes one weekly trigger, weekday 2, and the last day cannot go', async () => {
  await tap(STRENGTH);
  await toggleDays('strength', 'Wednesday', 'Friday', 'Monday');
  expect(requestsOf('strength')).toMatchObject([{ trigger: { type: 'weekly', weekday: 2 } }]);
  expect(textOf('reminder-strength')).toContain('Keep at least one day');
});

test('changing the time keeps the days, and leaves the other reminders alone', async () => {
  await tap(WATER, STRENGTH);
  system.issued = [];
  await pickNatively('reminder-strength-time', '2025-01-15T06:45');
  expect(firings('strength')).toEqual(['Mon 06:45', 'Wed 06:45', 'Fri 06:45']);
  expect(system.issued).toHaveLength(3);
  expect(firings('water')).toHaveLength(7);
});

test('scheduling that throws halfway reverts the switch and leaves nothing behind', async () => {
  system.failsOnRequest = 2;
  await tap(STRENGTH);
  expect(screen.getByTestId(STRENGTH)).not.toBeChecked();
  expect(textOf('toast')).toContain('Could not schedule the reminder');
  expect(system.requests.size).toBe(0);
});

test('a change that throws halfway leaves the old alarms in place', async () => {
  await tap(STRENGTH);
  system.failsOnRequest = system.issued.length + 2;
  await toggleDays('strength', 'Sunday');
  expect(firings('strength')).toEqual(['Mon 18:00', 'Wed 18:00', 'Fri 18:00']);
});

test('five launches, or ten quick flips of a switch, leave no duplicates', async () => {
  await tap(STRENGTH);
  await tapQuickly(STRENGTH, 10);
  expect(system.requests.size).toBe(3);
  for (let launches = 0; launches < 5; launches += 1) await relaunch();
  expect(system.requests.size).toBe(3);
  await tap('tab-settings', STRENGTH);
  expect(system.requests.size).toBe(0);
});

test('the foreground reissues and restarts after a change of time zone, and only then', async () => {
  await tap(STRENGTH);
  system.issued = [];
  await returnToApp();
  expect([system.issued, reloadAppAsync.mock.calls]).toEqual([[], []]);
  setTimeZone('Europe/Berlin');
  await returnToApp();
  expect(system.issued).toHaveLength(3);
  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});

test('under System, a change of the phone’s language rewrites the text', async () => {
  await tap(WATER);
  await settle(() => phoneLanguage.set('zh-CN'));
  expect(requestsOf('water')[0].content.title).toBe('该喝水了');
  expect(system.categories.get('water')[0].buttonTitle).toBe('+250毫升');
});

test('hourly water on six days is not saved on iOS, which offers every 2 hours', async () => {
  await tap(WATER);
  await toggleDays('water', 'Sunday');
  await tap('reminder-water-interval', 'interval-1');
  if (Platform.OS === 'ios') {
    expect(screen.getByText(/hourly water reminder/)).toBeOnTheScreen();
    expect(stored().reminder).toMatchObject([{ interval_hours: null }]);
    await tap(button('Every 2 hours'));
  }
  expect(firings('water')).toHaveLength(6 * (Platform.OS === 'ios' ? 8 : 15));
  expect(isShown('reminder-water-time')).toBe(false);
  expect(stored().reminder).toMatchObject([{ time: '10:00' }]);
});

test('a tap on a training reminder opens Log from a cold start', async () => {
  await tap(STRENGTH);
  kill();
  tapReminder('strength');
  await launch();
  expect(isShown('log-save')).toBe(true);
  await relaunch();
  expect(isShown('log-save')).toBe(false);
});

test('"+250 ml" adds once however often it is reported, and again the next day', async () => {
  const tapButton = () => tapReminder('water', { onButton: true });
  await tap(WATER);
  await settle(tapButton);
  await settle(tapButton);
  kill();
  tapButton();
  await launch();
  expect(textOf('water-total')).toBe('250 / 2,000 ml');

  setNow('2027-01-08T10:00');
  await settle(tapButton);
  expect(stored().water_entry.map(({ date }) => date)).toEqual(['2027-01-07', '2027-01-08']);
  expect(system.tray.size).toBe(0);
});
