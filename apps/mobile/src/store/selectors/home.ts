import { createSelector } from '@reduxjs/toolkit';

import { advise } from '../../rules/advice';
import { isBackupDue } from '../../rules/backupOffer';
import { localDay } from '../../rules/days';
import { workoutsToRepeat } from '../../rules/repeats';
import type { Run } from '../../rules/runs';
import { dailyStreak, weeksInARow } from '../../rules/streaks';
import { sessionsOn, type LastEfforts, type Session } from '../../rules/training';
import type { State } from '../state';
import { selectPulse, selectToday } from './diary';
import { selectPreferences } from './phone';

const selectSessions = (state: State): Session[] => selectPulse(state).recentSessions;
const selectRuns = (state: State): Run[] => selectPulse(state).recentRuns;

export const selectLastEfforts = (state: State): LastEfforts => selectPulse(state).lastEfforts;

export const selectAdvice = createSelector(
  [selectToday, selectSessions, selectLastEfforts],
  advise,
);
export const selectStreak = createSelector([selectToday, selectRuns], dailyStreak);
export const selectWeeksInARow = createSelector(
  [selectToday, selectRuns, selectSessions],
  weeksInARow,
);
export const selectRepeats = createSelector([selectToday, selectSessions], workoutsToRepeat);

export const selectTodaysSessions = createSelector([selectToday, selectSessions], sessionsOn);

export const selectIsBackupDue = createSelector(
  [selectToday, selectPulse, selectPreferences],
  (today, { span, latestSaveTimes }, { backupSettledAt: settledAt }) => {
    if (!span) return false;
    const since = settledAt === null ? span.first : localDay(settledAt);
    const uncovered = latestSaveTimes.filter((savedAt) => savedAt > (settledAt ?? -Infinity));
    return isBackupDue(today, since, uncovered.length);
  },
);
