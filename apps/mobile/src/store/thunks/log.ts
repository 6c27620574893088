import { dropDraft, findDraft, putDraft } from '../../db/draftRepo';
import { findSession } from '../../db/sessionRepo';
import type { BadgeKey } from '../../rules/badges';
import { formOfSession, newLogForm, type LogForm } from '../../rules/logForm';
import type { LastEfforts } from '../../rules/training';
import { selectProfile, selectToday } from '../selectors/diary';
import { selectLastEfforts } from '../selectors/home';
import { selectHasChanges, selectLog, selectReading } from '../selectors/log';
import { logChanged, logOpened, type LogStart } from '../slices/log';
import type { Thunk } from '../state';
import type { Visit } from '../transactions/visit';
import { removeWorkout, writeWorkout } from '../transactions/workouts';
import { commit } from './access';
import { followClock } from './lifecycle';

export function openLog(start: LogStart): Thunk {
  const { sessionId, date, efforts } = start;
  return async (dispatch, getState, { db }) => {
    await dispatch(followClock());
    const today = selectToday(getState());
    const { unitSystem } = selectProfile(getState());
    if (sessionId) {
      const edited = await db.read((sql) => findSession(sql, sessionId));
      dispatch(logOpened({ start, form: formOfSession(edited, unitSystem), edited }));
      return;
    }

    const form = newLogForm(date ?? today, unitSystem, efforts);
    const draft = await db.read(findDraft);
    const asksForOther = efforts !== undefined || (date !== undefined && date !== draft?.form.date);
    if (draft?.writtenOn === today && !asksForOther) {
      dispatch(logOpened({ start, form: draft.form, untouched: form }));
    } else {
      dispatch(logOpened({ start, form, waitingDraft: draft?.form ?? null }));
    }
  };
}

export function resumeDraft(form: LogForm): ReturnType<typeof logChanged> {
  return logChanged({ form, waitingDraft: null });
}

/** Editing a saved session leaves the draft alone. */
export function discardDraft(): Thunk {
  return async (dispatch, getState, { db }) => {
    if (selectLog(getState()).edited) return;
    dispatch(logChanged({ waitingDraft: null }));
    await db.write(dropDraft);
  };
}

export type FormChange = (form: LogForm, lastEfforts: LastEfforts) => Partial<LogForm>;

/** Each change to a new log is kept as its draft at once, since an app is killed unannounced. */
export function changeForm(change: FormChange): Thunk {
  return async (dispatch, getState, { db }) => {
    const log = selectLog(getState());
    // A draft written behind a save would come back as a duplicate.
    if (log.status !== 'editing') return;
    const form = { ...log.form, ...change(log.form, selectLastEfforts(getState())) };
    dispatch(logChanged({ form }));
    if (log.edited) return;
    const draft = { writtenOn: selectToday(getState()), form };
    await db.write(selectHasChanges(getState()) ? (sql) => putDraft(sql, draft) : dropDraft);
  };
}

/** Gives null for the second tap of a double tap. */
function finishLog(
  status: 'saved' | 'deleted',
  work: (visit: Visit) => Promise<BadgeKey[]>,
): Thunk<BadgeKey[] | null> {
  return async (dispatch, getState) => {
    if (selectLog(getState()).status !== 'editing') return null;
    dispatch(logChanged({ status: 'saving' }));
    try {
      const earned = await dispatch(commit(work));
      dispatch(logChanged({ status }));
      return earned;
    } catch (error) {
      dispatch(logChanged({ status: 'editing' }));
      throw error;
    }
  };
}

/** Gives the badges earned, or null if nothing was saved. */
export function saveLog(): Thunk<BadgeKey[] | null> {
  return async (dispatch, getState) => {
    const { edited, rejectedSaves } = selectLog(getState());
    const { workout, faults } = selectReading(getState());
    if (faults.length === 0) {
      return dispatch(finishLog('saved', (visit) => writeWorkout(visit, workout, edited)));
    }
    dispatch(logChanged({ rejectedSaves: rejectedSaves + 1 }));
    return null;
  };
}

export function deleteEdited(): Thunk<BadgeKey[] | null> {
  return async (dispatch, getState) => {
    const { edited } = selectLog(getState());
    return edited && dispatch(finishLog('deleted', (visit) => removeWorkout(visit, edited)));
  };
}
