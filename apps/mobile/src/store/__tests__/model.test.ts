import fc from 'fast-check';

import { givenDiary } from '../../../test/diaryFile';
import { currentDay, NaiveDiary, shift, weekOf } from '../../../test/naiveDiary';
import { saveWorkout, startStore } from '../../../test/store';
import { setNow } from '../../../test/time';
import { GROUPS, INTENSITIES } from '../../rules/training';
import { totalWater } from '../../rules/water';
import { selectToday, selectWater } from '../selectors/diary';
import { selectAdvice, selectStreak, selectWeeksInARow } from '../selectors/home';
import { query } from '../thunks/access';
import { readDay, readMonth, readUnlockedGuides, readWeek } from '../thunks/history';
import { followClock } from '../thunks/lifecycle';
import { deleteEdited, openLog } from '../thunks/log';
import { changeProfile } from '../thunks/profile';
import { addWater, removeWater } from '../thunks/water';

const STEPS = {
  async save({ store, model }, { ago, efforts, weightKg }) {
    const workout = { date: shift(currentDay(), -ago), efforts, weightKg };
    await saveWorkout(store, workout);
    const sameDay = await store.dispatch(readDay(workout.date));
    const { id } = sameDay.find((saved) => model.sessions.every((known) => known.id !== saved.id));
    model.sessions.push({ ...workout, id, profileWeightKg: model.weightKg });
    model.grantBadges(workout.date);
  },
  async edit({ store, model }, { pick, ago, efforts, weightKg }) {
    const session = model.sessions.at(-1 - pick);
    if (!session) return;
    const workout = { date: shift(currentDay(), -ago), efforts, weightKg };
    const dateBefore = session.date;
    await saveWorkout(store, { ...workout, sessionId: session.id });
    Object.assign(session, workout);
    model.grantBadges(dateBefore, workout.date);
  },
  async delete({ store, model }, { pick }) {
    const [session] = model.sessions.splice(-1 - pick, 1);
    if (!session) return;
    await store.dispatch(openLog({ sessionId: session.id }));
    await store.dispatch(deleteEdited());
    model.grantBadges(session.date);
  },
  async drink({ store, model }, { amountMl }) {
    await store.dispatch(addWater({ amountMl }));
    model.water.push({ date: currentDay(), amountMl });
    model.grantBadges(currentDay());
  },
  async undrink({ store, model }) {
    const [entry] = selectWater(store.getState()).entries;
    if (!entry) return;
    await store.dispatch(removeWater(entry));
    model.water.push({ date: currentDay(), amountMl: -entry.amountMl });
  },
  async changeGoal({ store, model }, { amountMl }) {
    await store.dispatch(changeProfile({ waterGoalMl: amountMl }));
    if (amountMl !== model.goals.at(-1).ml) model.goals.push({ from: currentDay(), ml: amountMl });
    model.grantBadges(currentDay());
  },
  async changeWeight({ store, model }, { weightKg }) {
    model.weightKg = weightKg ?? 70;
    await store.dispatch(changeProfile({ weightKg: model.weightKg }));
  },
  /** A negative wait is a flight west. */
  async wait({ store }, { hours }) {
    setNow(Date.now() + hours * 36e5);
    await store.dispatch(followClock());
  },
  async restart(world) {
    world.store = await startStore();
  },
};

const anyEffort = fc.record({
  subject: fc.constantFrom(...GROUPS, 'legs', 'running', 'walking'),
  intensity: fc.constantFrom(...INTENSITIES),
  minutes: fc.integer({ min: 1, max: 300 }),
});

const anyStep = fc.record({
  kind: fc.constantFrom(
    ...Object.keys(STEPS),
    'save',
    'save',
    'drink',
    'drink',
    'wait',
    'wait',
    'wait',
  ),
  ago: fc.constantFrom(0, 0, 0, 0, 1, 1, 2, 5, 9),
  pick: fc.nat(12),
  efforts: fc.uniqueArray(anyEffort, {
    minLength: 1,
    maxLength: 3,
    selector: ({ subject }) => subject,
  }),
  weightKg: fc.option(fc.integer({ min: 30, max: 300 }), { freq: 2 }),
  amountMl: fc.constantFrom(500, 1000, 2000),
  hours: fc.constantFrom(-9, 1, 1, 7, 13, 23, 24, 25),
});

async function summaryOf({ dispatch, getState }) {
  const state = getState();
  const { suggestion, statuses } = selectAdvice(state);
  const awards = await dispatch(query(({ sql }) => sql.getAllAsync('SELECT * FROM badge_award')));
  return {
    today: selectToday(state),
    streak: selectStreak(state)?.length ?? 0,
    bestStreak: (await dispatch(readMonth('2026-01-01'))).bestStreak,
    weeksInARow: selectWeeksInARow(state),
    suggested: suggestion.groups,
    isRested: suggestion.kind === 'anyGroup',
    lastTrained: Object.fromEntries(statuses.map(({ group, last }) => [group, last?.date])),
    water: [totalWater(selectWater(state).entries), selectWater(state).goalMl],
    guides: (await dispatch(readUnlockedGuides())).sort(),
    awards: awards.map((award) => `${award.badge_key} ${award.week_start}`).sort(),
  };
}

// Each run starts on the eve of a clock change or a new year, and steps through that night.
test.each([
  ['America/New_York', '2026-03-07', 1],
  ['America/New_York', '2026-10-31', 2],
  ['America/Santiago', '2026-09-05', 3],
  ['America/Santiago', '2026-04-04', 4],
  ['Asia/Seoul', '2026-12-31', 5],
])(
  'in %s from %s, the store agrees with a naive diary after each of 250 random steps',
  async (zone, today, seed) => {
    setTimeZone(zone);
    setNow(`${today}T23:30`);
    await givenDiary({ today });
    const world = { store: await startStore(), model: new NaiveDiary() };
    const steps = fc.sample(fc.noBias(anyStep), { seed, numRuns: 250 });

    for (const [index, step] of steps.entries()) {
      await STEPS[step.kind](world, index < 30 ? { ...step, hours: 1 } : step);
      expect({ index, ...(await summaryOf(world.store)) }).toEqual({
        index,
        ...world.model.summary(),
      });
      const [monday] = weekOf(shift(currentDay(), -step.ago));
      expect((await world.store.dispatch(readWeek(monday))).pulse).toMatchObject(
        world.model.week(monday),
      );
    }
    expect(world.model.awards.size).toBeGreaterThan(8);
  },
);
