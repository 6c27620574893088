import { createSelector } from '@reduxjs/toolkit';

import { totalKcalOf } from '../../rules/calories';
import { isSameData } from '../../rules/isSameData';
import { readLogForm, type LogFault, type LogForm } from '../../rules/logForm';
import { totalMinutes, type Session } from '../../rules/training';
import type { LogStart, OpenLog } from '../slices/log';
import type { State } from '../state';
import { selectProfile, selectToday } from './diary';

export function selectLog(state: State): OpenLog {
  if (!state.log) throw new Error('No log is open');
  return state.log;
}

/** Undefined until the log with this start has opened, as the store may still hold the last one. */
export function selectLogStage({ log }: State, start: LogStart): OpenLog['status'] | undefined {
  if (log?.start !== start) return undefined;
  // A save under way changes nothing on screen, so it should cause no redraw.
  return log.status === 'saving' ? 'editing' : log.status;
}

export const selectForm = (state: State): LogForm => selectLog(state).form;
export const selectEntries = (state: State): LogForm['entries'] => selectForm(state).entries;
export const selectEdited = (state: State): Session | null => selectLog(state).edited;

export const selectReading = createSelector([selectForm, selectToday, selectEdited], readLogForm);

export function selectHasFault(state: State, fault: LogFault): boolean {
  return selectReading(state).faults.includes(fault);
}

export const selectHasTriedToSave = (state: State): boolean => selectLog(state).rejectedSaves > 0;

export function selectHasChanges(state: State): boolean {
  const { form, untouched } = selectLog(state);
  return !isSameData(form, untouched);
}

/** The weight that counts while the form's own is empty. */
export function selectFallbackWeight(state: State): number {
  return selectEdited(state)?.profileWeightKg ?? selectProfile(state).weightKg;
}

export function selectLiveWeight(state: State): number {
  return selectReading(state).workout.weightKg ?? selectFallbackWeight(state);
}

export function selectLiveKcal(state: State): number {
  return totalKcalOf(selectReading(state).workout.efforts, selectLiveWeight(state));
}

export function selectLiveMinutes(state: State): number {
  return totalMinutes(selectReading(state).workout.efforts);
}
