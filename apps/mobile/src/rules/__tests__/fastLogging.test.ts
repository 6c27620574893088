import { daysAgo, TODAY } from '../../../test/time';
import { effort, lastEffortsOf, session } from '../../../test/workouts';
import { addCardio, toggleGroup, toggleSplit, usualEffort } from '../prefill';
import { workoutsToRepeat } from '../repeats';
import { subjectsOf } from '../training';

const last = lastEffortsOf([
  session(daysAgo(3), 'chest light 45', 'back vigorous 8', 'walking light 50'),
]);

test('an entry starts as last time, but never light for a group, and moderate at first', () => {
  expect(
    ['chest', 'back', 'walking', 'legs', 'rowing'].map((subject) => usualEffort(subject, last)),
  ).toEqual(
    [
      'chest moderate 45',
      'back vigorous 8',
      'walking light 50',
      'legs moderate 20',
      'rowing moderate 30',
    ].map(effort),
  );
});

test.each([
  ['push', 'chest 30,shoulders 20'],
  ['pull', 'back 8,arms 20'],
  ['upper', 'chest 15,back 8,shoulders 15,arms 15'],
  ['fullBody', 'chest 10,back 8,legs 10,shoulders 10,arms 10,core 10'],
])('%s replaces the groups picked and fits in an hour', (split, expected) => {
  const entries = toggleSplit(toggleGroup([], 'legs', last), split, last);
  expect(entries.map(({ subject, minutes }) => `${subject} ${minutes}`).join()).toBe(expected);
});

test('a session holds a group once, and one cardio type up to ten times', () => {
  expect(toggleGroup(toggleGroup([], 'legs', last), 'legs', last)).toEqual([]);
  const rows = Array.from({ length: 11 }).reduce(
    (entries) => addCardio(entries, 'rowing', last),
    [],
  );
  expect(new Set(rows.map(({ key }) => key)).size).toBe(10);
});

test('repeats are the three most frequent combinations, with a mostly resting one last', () => {
  const sessions = [
    ...[9, 8].map((ago) => session(daysAgo(ago), 'running')),
    ...[7, 6, 5].map((ago) => session(daysAgo(ago), 'legs', 'chest')),
    session(daysAgo(4), 'core'),
    ...[4, 3, 2, 1].map((ago) => session(daysAgo(ago), 'shoulders', 'chest')),
  ];
  expect(
    workoutsToRepeat(TODAY, sessions).map(({ date, entries }) => [
      date,
      subjectsOf(entries).join(),
    ]),
  ).toEqual([
    [daysAgo(5), 'chest,legs'],
    [daysAgo(8), 'running'],
    [daysAgo(1), 'chest,shoulders'],
  ]);
});
