import { givenDiary, stored } from '../../../test/diaryFile';
import { saveWorkout, startStore } from '../../../test/store';
import { daysAgo, setNow, TODAY } from '../../../test/time';
import { workout } from '../../../test/workouts';
import { selectEstimate, selectProfile } from '../selectors/diary';
import { readBadges, readBodyTrend, readDay } from '../thunks/history';
import { deleteEdited, openLog } from '../thunks/log';
import { changeProfile, weighIn } from '../thunks/profile';
import { addWater } from '../thunks/water';

let store;

async function given(sample) {
  await givenDiary(sample);
  store = await startStore();
}

const idOn = async (day) => (await store.dispatch(readDay(day))).at(-1).id;

async function deleteOn(day) {
  await store.dispatch(openLog({ sessionId: await idOn(day) }));
  return store.dispatch(deleteEdited());
}

describe('weight', () => {
  beforeEach(() =>
    given({ profile: { weightKg: 70 }, workouts: [workout(TODAY, 'running moderate 30')] }),
  );

  test('a session keeps its kcal when its note is edited a year and 20 kg later', async () => {
    setNow('2028-01-07T12:00');
    await store.dispatch(changeProfile({ weightKg: 90 }));
    await saveWorkout(store, {
      ...workout(TODAY, 'running moderate 30'),
      sessionId: await idOn(TODAY),
      note: 'Later',
    });
    expect(stored().session).toMatchObject([{ note: 'Later', total_kcal: 343 }]);
  });

  test('a session’s weight changes the profile only if the user says so', async () => {
    await saveWorkout(store, { ...workout(TODAY, 'legs'), weightKg: 72 });
    expect(selectProfile(store.getState()).weightKg).toBe(70);
    await saveWorkout(store, { ...workout(TODAY, 'legs'), weightKg: 73, updatesProfile: true });
    expect(selectProfile(store.getState()).weightKg).toBe(73);
  });

  test('a session’s estimate follows only its weight and date, and goes with it', async () => {
    const weighed = { ...workout(TODAY, 'legs'), sessionId: await idOn(TODAY), weightKg: 72 };
    await saveWorkout(store, weighed);
    const first = selectEstimate(store.getState());

    setNow('2028-01-07T12:00');
    await saveWorkout(store, { ...weighed, note: 'Later' });
    expect(selectEstimate(store.getState())).toEqual(first);
    await saveWorkout(store, { ...weighed, weightKg: 75 });
    expect(selectEstimate(store.getState())).toMatchObject({
      weightKg: 75,
      createdAt: first.createdAt,
    });
    await saveWorkout(store, { ...weighed, date: daysAgo(1) });
    expect(selectEstimate(store.getState()).weightKg).toBe(70);
    await deleteOn(daysAgo(1));
    expect(stored().body_fat_estimate).toHaveLength(1);
  });

  test.each([
    [{ weightKg: 71 }, 2],
    [{ heightCm: 181 }, 2],
    [{ sex: 'female' }, 2],
    [{ birthYear: 1990 }, 2],
    [{ unitSystem: 'imperial', waterGoalMl: 2500 }, 1],
    [{}, 1],
  ])('saving the profile with %j leaves %d estimates', async (change, count) => {
    await store.dispatch(changeProfile(change));
    expect(stored().body_fat_estimate).toHaveLength(count);
  });

  test('weighing in back at the profile’s weight replaces a session’s as the latest', async () => {
    await saveWorkout(store, { ...workout(TODAY, 'legs'), weightKg: 72 });
    await store.dispatch(weighIn(70));
    expect(await store.dispatch(readBodyTrend(daysAgo(90)))).toMatchObject([
      { date: TODAY, weightKg: 70 },
    ]);
  });
});

test('a day holds ten sessions, also against a move, and the tenth can be edited', async () => {
  await given({
    workouts: [workout(daysAgo(1), 'back'), ...Array(10).fill(workout(TODAY, 'core'))],
  });
  const another = workout(TODAY, 'legs');
  await expect(saveWorkout(store, another)).rejects.toThrow('dayFull');
  await expect(
    saveWorkout(store, { ...another, sessionId: await idOn(daysAgo(1)) }),
  ).rejects.toThrow('dayFull');
  await saveWorkout(store, { ...another, sessionId: await idOn(TODAY) });
  expect(
    stored().strength_entry.filter(({ muscle_group }) => muscle_group === 'legs'),
  ).toHaveLength(1);
});

describe('badges', () => {
  test('Sunday’s session logged later counts for its own week, and is dated the day of award', async () => {
    await given({ workouts: [workout('2026-12-29', 'core'), workout('2026-12-31', 'core')] });
    expect(await saveWorkout(store, workout('2027-01-03', 'core'))).toEqual(['sessions_3']);
    expect(stored().badge_award.at(-1)).toMatchObject({
      week_start: '2026-12-28',
      awarded_at: Date.now(),
    });
  });

  test('a streak completed by back-dating counts, once, and is never taken back', async () => {
    await given({ workouts: [26, 25, 24, 22, 21, 20].map((ago) => workout(daysAgo(ago), 'core')) });
    expect(await saveWorkout(store, workout(daysAgo(23), 'core'))).toContain('streak_7');
    await deleteOn(daysAgo(23));
    expect(stored().badge_award.map(({ badge_key }) => badge_key)).toContain('streak_7');
    expect(await saveWorkout(store, workout(daysAgo(23), 'core'))).toEqual([]);
  });

  test('moving a session from one end of a six-day run to the other earns no streak', async () => {
    await given({ workouts: [6, 5, 4, 3, 2, 1].map((ago) => workout(daysAgo(ago), 'core')) });
    expect(
      await saveWorkout(store, { ...workout(TODAY, 'core'), sessionId: await idOn(daysAgo(6)) }),
    ).toEqual([]);
  });

  test('a new water goal applies from today, and past days keep theirs', async () => {
    await given({
      water: [2000, 1000].map((amountMl, nth) => ({ date: daysAgo(2 - nth), amountMl })),
    });
    const daysMet = async () =>
      (await store.dispatch(readBadges())).find(({ badge }) => badge === 'water_5').progress.done;
    await store.dispatch(addWater({ amountMl: 1000 }));
    await store.dispatch(changeProfile({ waterGoalMl: 1000 }));
    expect(await daysMet()).toBe(2);
    await store.dispatch(changeProfile({ waterGoalMl: 3000 }));
    expect(await daysMet()).toBe(1);
  });
});
