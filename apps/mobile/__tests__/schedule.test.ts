import fc from 'fast-check';
import { Platform } from 'react-native';

import { REMINDER_KINDS } from '../src/rules/reminders';
import { changeReminder } from '../src/store/thunks/reminders';
import { givenDiary } from '../test/diaryFile';
import { firings } from '../test/doubles/expoNotifications';
import { startStore } from '../test/store';

const DAY_NAMES = [null, 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];
const HOURS = {
  1: [8, 9, 10, 11, 12, 13, 14, 15, 16, 17, 18, 19, 20, 21, 22],
  2: [8, 10, 12, 14, 16, 18, 20, 22],
  3: [8, 11, 14, 17, 20],
  4: [8, 12, 16, 20],
  5: [8, 13, 18],
  6: [8, 14, 20],
};

const clock = (...parts) => parts.map((part) => String(part).padStart(2, '0')).join(':');

const anyChange = fc.constantFrom(...REMINDER_KINDS).chain((kind) =>
  fc.record({
    kind: fc.constant(kind),
    enabled: fc.constantFrom(true, true, true, false),
    time: fc.tuple(fc.nat(23), fc.nat(59)).map((parts) => clock(...parts)),
    weekdays: fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 1 }),
    intervalHours:
      kind === 'water' ? fc.constantFrom(null, 1, 1, 2, 3, 4, 5, 6) : fc.constant(null),
  }),
);

function chosenFirings({ enabled, time, weekdays, intervalHours }) {
  const times = intervalHours ? HOURS[intervalHours].map((hour) => clock(hour, 0)) : [time];
  return enabled ? weekdays.flatMap((day) => times.map((at) => `${DAY_NAMES[day]} ${at}`)) : [];
}

test('for any settings, a week’s firing times are exactly those chosen, with none dropped', async () => {
  await givenDiary();
  const { dispatch } = await startStore();
  const accepted = { water: {}, strength: {}, cardio: {} };
  let refusals = 0;

  const property = fc.asyncProperty(anyChange, async ({ kind, ...settings }) => {
    try {
      await dispatch(changeReminder(kind, settings));
      accepted[kind] = settings;
    } catch (error) {
      const { water } = { ...accepted, [kind]: settings };
      expect([error.reason, water.intervalHours]).toEqual(['tooManyAlarms', 1]);
      expect([4, 5, 6]).toContain(water.weekdays.length);
      refusals += 1;
    }
    for (const each of REMINDER_KINDS) {
      expect(firings(each).sort()).toEqual(chosenFirings(accepted[each]).sort());
    }
  });
  await fc.assert(property, { seed: 64, numRuns: 300, endOnFailure: true });
  expect(refusals > 0).toBe(Platform.OS === 'ios');
});
