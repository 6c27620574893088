import { daysAgo, TODAY } from '../../../test/time';
import { session } from '../../../test/workouts';
import { deservedAwards } from '../badges';
import { addDays, localDay, mondayOf, weeksOfMonth } from '../days';
import { DEFAULT_REMINDERS, nextFiring } from '../reminders';
import { dailyStreak, runsOfDiary, weeksInARow } from '../streaks';
import { summarizeWeek } from '../week';

describe('days', () => {
  test('in Seoul at 00:30 on 5 January it is 5 January', () => {
    setTimeZone('Asia/Seoul');
    expect(localDay(new Date('2027-01-05T00:30+09:00'))).toBe('2027-01-05');
  });

  test('in New York just after a 23-hour day, yesterday is 8 March', () => {
    setTimeZone('America/New_York');
    expect(addDays(localDay(new Date('2026-03-09T00:30-04:00')), -1)).toBe('2026-03-08');
  });

  test('3 and 4 January 2027 are in different weeks', () => {
    expect(['2027-01-03', '2027-01-04'].map(mondayOf)).toEqual(['2026-12-28', '2027-01-04']);
  });

  test('a month has as many weeks as it touches', () => {
    expect(
      ['2027-02-10', '2027-01-31', '2026-08-01'].map((day) => weeksOfMonth(day).length),
    ).toEqual([4, 5, 6]);
  });

  test('a reminder whose only time has just passed next fires in a week', () => {
    const thursdays = { ...DEFAULT_REMINDERS.strength, weekdays: [4] };
    expect(['17:59', '18:00'].map((now) => nextFiring(thursdays, TODAY, now).day)).toEqual([
      TODAY,
      '2027-01-14',
    ]);
  });
});

describe('streaks', () => {
  test.each([
    [[2, 1, 0], 3],
    [[2, 1], 2],
    [[3, 2], 0],
    [[2, 0], 1],
    [[0, -1], 1],
  ])('sessions %j days ago make a streak of %d', (ago, length) => {
    expect(dailyStreak(TODAY, runsOfDiary(ago.map(daysAgo)))?.length ?? 0).toBe(length);
  });

  test.each([
    [[15, 13, 8, 6], 2],
    [[15, 13, 8, 6, 1], 2],
    [[15, 13, 8, 6, 3, 1], 3],
    [[15, 13, 8, 3, 1], 1],
  ])('sessions %j days ago make %d weeks in a row', (ago, weeks) => {
    const days = ago.map(daysAgo);
    expect(
      weeksInARow(
        TODAY,
        runsOfDiary(days),
        days.map((day) => session(day, 'legs')),
      ),
    ).toBe(weeks);
  });
});

describe('a week', () => {
  const conflictsOf = (...sessions) => summarizeWeek('2027-01-04', sessions, TODAY).conflicts;

  test('Monday can conflict with the Sunday before, once however many groups repeat', () => {
    expect(
      conflictsOf(
        session('2027-01-03', 'legs', 'core'),
        session('2027-01-04', 'legs light'),
        session('2027-01-04', 'core'),
      ),
    ).toEqual([{ day: '2027-01-04', groups: ['legs', 'core'] }]);
  });

  test('light work the day before, cardio and a same-day repeat never conflict', () => {
    expect(
      conflictsOf(
        session(daysAgo(1), 'legs light', 'running'),
        session(TODAY, 'legs', 'running'),
        session(TODAY, 'legs'),
      ),
    ).toEqual([]);
  });

  test.each([
    [2, 2, true],
    [4, 2, true],
    [2, 4, true],
    [5, 2, false],
    [2, 5, false],
    [2, 1, false],
    [0, 0, false],
  ])('%d upper and %d lower entries are balanced: %s', (upper, lower, isBalanced) => {
    const sessions = [...Array(upper).fill('arms'), ...Array(lower).fill('legs'), 'core'].map(
      (group) => session(TODAY, group),
    );
    const awards = deservedAwards('2027-01-04', { sessions, waterDays: [], runLength: 1 }, 0);
    expect(awards.some(({ badge }) => badge === 'balanced')).toBe(isBalanced);
  });
});
