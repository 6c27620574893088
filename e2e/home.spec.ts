import { PROGRAMMES } from '../dev/samples/programmes';
import { daysAgo, expect, test, TODAY, workout } from './fixtures';

test('a repeat is saved in two taps, and a new two-group workout in four', async ({ app }) => {
  await app.start({ workouts: [workout(daysAgo(3), 'legs vigorous 50')] });
  await app.tap('home-repeat-0', 'log-save');
  await app.tap('home-log', 'log-group-back', 'log-group-core', 'log-save');
  await expect(app.id(/^home-session-/)).toContainText([
    'Legs50 min · 405 kcal',
    'Back, core40 min · 270 kcal',
  ]);
});

test('the figure and its sheet show each group’s state, and start a log', async ({ app, page }) => {
  await app.start({
    workouts: [
      workout(daysAgo(3), 'legs vigorous 50'),
      workout(daysAgo(1), 'chest'),
      workout(TODAY, 'core'),
    ],
  });
  const figure = page.getByRole('img', { name: /Trained: core; Resting: chest/ });
  for (const [part, color] of Object.entries({
    quadriceps: '#45C586',
    chest: '#8C9EFF',
    abs: '#FF913D',
  })) {
    await expect(figure.locator(`#${part}`).first()).toHaveAttribute('fill', color);
  }
  await app.tap('home-recovery');
  await expect(app.id('recovery-legs')).toContainText(
    'Last trained 3 days ago, vigorous 1 day this week',
  );
  await app.tap('recovery-legs');
  await expect(app.id('log-total')).toHaveText('405 kcal');
});

test('advice, streak and water follow midnight with the app open', async ({ app, page }) => {
  await app.start(
    { workouts: [workout(daysAgo(1), 'legs')], water: [{ date: TODAY, amountMl: 500 }] },
    `${TODAY}T23:55`,
  );
  const figures = app.id(/^home-(suggestion|streak|water)$/);
  await expect(figures).toHaveText([/^Try chest, back, shoulders/, '1 day', '500 / 2,000 ml']);
  await page.clock.fastForward('05:00');
  await expect(figures).toHaveText([/you’re rested/, '0 days', '0 / 2,000 ml']);
});

const PUSH = 'Chest and shoulders have rested longest';
const PULL = 'Back and arms have rested longest';
const LEGS = 'Legs have rested longest';
const UPPER = 'Upper body has rested longest';
const LOWER = 'Legs and core have rested longest';
const READY = 'Every group is ready';
const RECOVER = 'A good day to recover';
const NOT_LEGS = 'Upper body and core are fresh';

/** Monday to Sunday, once the diary knows the programme. */
const HEADLINES = {
  pushPullLegs: [PUSH, PULL, LEGS, PUSH, PULL, LEGS, PUSH],
  upperLower: [UPPER, LOWER, UPPER, UPPER, LOWER, UPPER, UPPER],
  fullBody: [READY, RECOVER, READY, RECOVER, READY, RECOVER, READY],
  running: [READY, NOT_LEGS, READY, NOT_LEGS, NOT_LEGS, READY, NOT_LEGS],
};

/** The mornings after the first, while some of the programme's groups are still unlogged. */
const EARLY_HEADLINES = {
  pushPullLegs: ['4 groups are fresh', PUSH],
  upperLower: ['Legs and core are fresh'],
};

for (const [name, headlines] of Object.entries(HEADLINES)) {
  test(`eight weeks of ${name} get a sensible headline every morning`, async ({ app, page }) => {
    const early = ['Start wherever you like', ...(EARLY_HEADLINES[name] ?? [])];
    // With hundreds of taps to make, this skips the wait for each control to come to rest.
    const press = (testId) => app.id(testId).dispatchEvent('click');
    await app.start({ today: '2027-01-04' }, '2027-01-04T07:00');

    for (let index = 0; index < 56; index += 1) {
      await expect(app.id('home-headline')).toHaveText(early[index] ?? headlines[index % 7]);
      const subjects = PROGRAMMES[name][index % 7];
      if (subjects.length > 0) {
        await press('home-log');
        for (const subject of subjects) await press(new RegExp(`^log-(group|add)-${subject}$`));
        await press('log-save');
        await expect(app.id('log-save')).toHaveCount(0);
      }
      await page.clock.fastForward('24:00:00');
    }
    await expect(page.getByText('8 weeks in a row')).toBeVisible();
  });
}

for (const language of ['en', 'zh-Hans', 'ko']) {
  test(`Home’s essentials fit above the fold in ${language}, at their longest`, async ({
    app,
    page,
  }) => {
    // What 844 points leave between the notch and the home indicator.
    await page.setViewportSize({ width: 390, height: 844 - 47 - 34 });
    await app.start({
      profile: { language, sex: 'female', heightCm: 150, weightKg: 120 },
      workouts: [
        workout(daysAgo(3), 'chest', 'shoulders', 'arms'),
        workout(daysAgo(1), 'running moderate 45'),
      ],
    });
    for (const part of [
      'headline',
      'suggestion',
      'advisory',
      'log',
      'streak',
      'body-fat',
      'water',
      'water-add',
    ]) {
      await expect(app.id(`home-${part}`)).toBeInViewport({ ratio: 1 });
    }
  });
}
