import { daysAgo, TODAY } from '../../../../test/time';
import { lastEffortsOf, session } from '../../../../test/workouts';
import { i18n } from '../../../i18n/i18n';
import { wordsIn } from '../../../i18n/words';
import { advise } from '../../../rules/advice';
import { GROUPS, UPPER_GROUPS } from '../../../rules/training';
import { headlineText, suggestionText } from '../adviceWords';

const words = wordsIn('en', i18n.getFixedT('en'));

/** Each day is `[daysAgo, ...efforts]`, oldest first. */
function adviceAfter(days) {
  const sessions = days.map(([ago, ...efforts]) => session(daysAgo(ago), ...efforts));
  return advise(TODAY, sessions, lastEffortsOf(sessions));
}

test.each([
  ['Try any group — you’re rested.', [[2, 'legs']]],
  ['Try back, legs, arms, core or light walking.', [[1, 'chest', 'shoulders vigorous']]],
  ['Try chest, back, legs, shoulders, arms, core or light walking.', [[1, 'legs light', 'rowing']]],
  ['Rest or light walking suits today.', [[1, ...GROUPS]]],
  [
    'Try legs (done), core or light walking.',
    [
      [1, ...UPPER_GROUPS],
      [0, 'legs'],
    ],
  ],
])('the suggestion "%s"', (text, days) => {
  expect(suggestionText(words, adviceAfter(days))).toBe(text);
});

test.each([
  ['Start wherever you like', []],
  [
    'Legs have rested longest',
    [
      [4, 'legs'],
      [2, 'back'],
    ],
  ],
  [
    'Back has rested longest',
    [
      [29, 'legs'],
      [2, 'back'],
    ],
  ],
  [
    'Back and arms have rested longest',
    [
      [3, 'back', 'arms'],
      [2, 'legs'],
    ],
  ],
  [
    'Upper body has rested longest',
    [
      [2, ...UPPER_GROUPS],
      [1, 'legs'],
    ],
  ],
  [
    'Core has rested longest',
    [
      [4, 'legs'],
      [2, 'core'],
      [1, 'cycling moderate 30'],
    ],
  ],
  ['Every group is ready', [[2, ...GROUPS]]],
  ['4 groups are fresh', [[1, 'chest', 'shoulders']]],
  ['A good day to recover', [[1, ...GROUPS]]],
  ['Today’s work is done', [[0, 'core']]],
  [
    'Arms have rested longest',
    [
      [2, 'arms'],
      [0, 'walking light'],
    ],
  ],
])('the headline "%s"', (text, days) => {
  expect(headlineText(words, adviceAfter(days).headline)).toBe(text);
});

test.each([
  ['tiredLegs', [[1, 'running moderate 30']]],
  ['tiredLegs', [[1, 'cycling moderate 15', 'jump_rope vigorous 15']]],
  [null, [[1, 'running moderate 29', 'cycling light 90', 'swimming vigorous 60']]],
  ['lightWalk', [6, 5, 4, 3, 2, 1].map((ago) => [ago, 'running moderate 30'])],
  [null, [5, 4, 3, 2, 1].map((ago) => [ago, 'rowing'])],
])('the advisory %s leaves the suggestion as it is', (advisory, days) => {
  expect(adviceAfter(days)).toMatchObject({ advisory, suggestion: { groups: GROUPS } });
});
