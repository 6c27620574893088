import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import { givenDiary, stored } from '../test/diaryFile';
import { sqliteHooks } from '../test/doubles/expoSqlite';
import { pickNatively } from '../test/nativePicker';
import {
  button,
  isShown,
  launch,
  pressAndroidBack,
  relaunch,
  returnToApp,
  tap,
  tapQuickly,
  textOf,
  type,
} from '../test/phone';
import { daysAgo, setNow, TODAY } from '../test/time';
import { workout } from '../test/workouts';

const valueOf = (testId) => screen.getByTestId(testId).props.value;

test('a new user onboards, logs yesterday, and is told what to train today', async () => {
  await launch();
  await tap('onboarding-start', 'profile-sex-male');
  await type({ 'profile-birth-year': '1997', 'profile-height': '180', 'profile-weight': '81' });
  expect(textOf('estimate-body-fat')).toBe('20.7%');
  await tap('profile-save', 'home-log', 'log-yesterday', 'log-split-push', 'log-save');

  expect(textOf('toast')).toBe('Badge earnedFirst session');
  await relaunch();
  expect(textOf('home-suggestion')).toBe('Try back, legs, arms, core or light walking.');
  expect(stored().session).toMatchObject([{ date: daysAgo(1), total_kcal: 270 }]);
});

describe('with a diary', () => {
  beforeEach(async () => {
    await givenDiary({
      workouts: [{ ...workout(daysAgo(1), 'chest'), note: 'Old', weightKg: 80 }],
    });
    await launch();
  });

  test('a double tap on Save stores one session', async () => {
    await tap('home-log', 'log-group-legs');
    await tapQuickly('log-save', 2);
    expect(stored().session).toHaveLength(2);
    expect(textOf('home-suggestion')).toContain('legs (done)');
  });

  test('the native picker sets the date and offers no future one', async () => {
    await tap('home-log', 'log-group-legs');
    const { maximumDate } = await pickNatively('log-pick-date', '2026-12-24T12:00');
    await tap('log-save');
    expect(maximumDate).toEqual(new Date(`${TODAY}T23:59`));
    expect(stored().session.map(({ date }) => date)).toContain('2026-12-24');
  });

  test('bad input is named and announced at its field, and the rest of the form stays', async () => {
    await tap('home-log', 'log-group-legs');
    await type({ 'log-legs-minutes': '30.5', 'log-weight': '1e2', 'log-note': 'Kept' });
    await tap('log-save');
    const messages = ['Enter whole minutes from 1 to 300.', 'Enter a weight from 30 to 300 kg.'];
    for (const message of messages) {
      expect(screen.getByText(message)).toBeOnTheScreen();
      expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(message);
    }
    expect(valueOf('log-note')).toBe('Kept');
    expect(stored().session).toHaveLength(1);
  });

  test('a failed write shows a toast and keeps the form for another try', async () => {
    await tap('home-log', 'log-group-legs');
    sqliteHooks.beforeStatement = (source) => {
      if (source.includes('INSERT INTO strength_entry'))
        throw new Error('database or disk is full');
    };
    await tap('log-save');
    expect(textOf('toast')).toMatch(/Could not save.*storage is full/);
    expect(stored().session).toHaveLength(1);

    sqliteHooks.beforeStatement = null;
    await tap('log-save');
    expect(stored().session).toHaveLength(2);
  });

  test('back closes a dialog first, and leaving with changes asks', async () => {
    await tap('home-log', 'log-group-legs');
    await tap('back');
    const question = screen.getByText('Discard your changes?');
    if (Platform.OS === 'android') await pressAndroidBack();
    else fireEvent(question, 'accessibilityEscape');
    expect(screen.getByRole('checkbox', { name: 'Legs' })).toBeChecked();
    await tap('back', 'confirm');
    expect(isShown('home-log')).toBe(true);
    expect(stored().draft).toEqual([]);
  });

  test('Home follows a new day on return, while an open form keeps its date', async () => {
    await tap('home-water-add', 'home-log', 'log-group-legs');
    setNow('2027-01-08T00:30');
    await returnToApp();
    expect(screen.getByRole('radio', { name: 'Yesterday' })).toBeChecked();
    await tap('log-save');
    expect(textOf('home-group-legs')).toBe('Legsresting');
    expect(textOf('home-water')).toBe('0 / 2,000 ml');
  });

  test('in the small hours the form offers yesterday but stays on today', async () => {
    setNow('2027-01-08T03:59');
    await tap('home-log');
    expect(screen.getByRole('radio', { name: 'Today' })).toBeChecked();
    await tap(button('Yes'));
    expect(screen.getByRole('radio', { name: 'Yesterday' })).toBeChecked();
  });

  test('a session moved to today does not conflict with itself', async () => {
    await tap('tab-calendar', `day-${daysAgo(1)}`, 'day-session-0', 'log-today');
    expect(isShown('log-conflict')).toBe(false);
  });

  describe('an unfinished log', () => {
    beforeEach(async () => {
      await tap('home-log', 'log-group-legs');
      await type({ 'log-note': 'Halfway' });
      await relaunch();
    });

    test('outlives a kill and an edit of another session, and is gone once saved', async () => {
      await tap(
        'tab-calendar',
        `day-${daysAgo(1)}`,
        'day-session-0',
        'log-chest-vigorous',
        'log-save',
      );
      await tap('home-log');
      expect(valueOf('log-note')).toBe('Halfway');
      await tap('log-save');
      await relaunch();
      await tap('home-log');
      expect(textOf('log-total')).toBe('0 kcal');
    });

    test('asks first when it is from an earlier day', async () => {
      setNow('2027-01-08T09:00');
      await tap('home-log');
      await tap(button('Continue it'));
      expect(valueOf('log-note')).toBe('Halfway');
      expect(screen.getByRole('radio', { name: 'Yesterday' })).toBeChecked();
    });

    test('asks before a repeat replaces it, which brings no old note or weight', async () => {
      await tap('home-repeat-0');
      await tap(button('Replace it'));
      expect(['log-chest-minutes', 'log-note', 'log-weight'].map(valueOf)).toEqual(['20', '', '']);
      expect(stored().draft).toEqual([]);
    });
  });
});
