import type { Day, Time } from '../../rules/days';
import type { Profile } from '../../rules/profile';
import { DEFAULT_REMINDERS, type Reminders } from '../../rules/reminders';
import type { State } from '../state';
import type { Pulse } from '../transactions/readPulse';

export const selectStatus = (state: State): State['diary']['status'] => state.diary.status;
export const selectToday = (state: State): Day => state.diary.today;
export const selectTime = (state: State): Time => state.diary.time;
export const selectRevision = (state: State): number => state.diary.revision;
export const selectIsOnboarded = (state: State): boolean => state.diary.pulse !== null;

export const selectSavedProfile = (state: State): Profile | null =>
  state.diary.pulse?.profile ?? null;

/** For the screens behind onboarding. */
export function selectPulse(state: State): Pulse {
  if (!state.diary.pulse) throw new Error('There is no diary before onboarding');
  return state.diary.pulse;
}

export const selectProfile = (state: State): Profile => selectPulse(state).profile;
export const selectWater = (state: State): Pulse['water'] => selectPulse(state).water;
export const selectEstimate = (state: State): Pulse['estimate'] => selectPulse(state).estimate;
export const selectSpan = (state: State): Pulse['span'] => selectPulse(state).span;

export function selectReminders(state: State): Reminders {
  return state.diary.pulse?.reminders ?? DEFAULT_REMINDERS;
}

/** Today, unless a flight west has left a session dated later. */
export function selectLastOpenDay(state: State): Day {
  const lastLogged = selectSpan(state)?.last;
  const today = selectToday(state);
  return lastLogged && lastLogged > today ? lastLogged : today;
}
