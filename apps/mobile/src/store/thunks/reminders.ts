import { putReminder } from '../../db/reminderRepo';
import { isSameData } from '../../rules/isSameData';
import { Refusal } from '../../rules/refusal';
import {
  alarmCount,
  type Reminder,
  type ReminderKind,
  type ReminderSettings,
} from '../../rules/reminders';
import { selectReminders } from '../selectors/diary';
import { selectLanguage, selectRemindersBlocked } from '../selectors/phone';
import { phoneChanged } from '../slices/phone';
import type { State, Thunk } from '../state';
import { readReminderPart } from '../transactions/readPulse';
import { commit } from './access';

const selectEnabled = (state: State): Reminder[] =>
  Object.values(selectReminders(state)).filter(({ enabled }) => enabled);

/** Schedules a reminder and stores it with its new ids, or does neither. */
function issue(reminder: Reminder): Thunk {
  return async (dispatch, getState, { scheduler }) => {
    const canFire = reminder.enabled && !selectRemindersBlocked(getState());
    const issued = { ...reminder, scheduledIds: canFire ? await scheduler.schedule(reminder) : [] };
    const stored = selectReminders(getState())[reminder.kind];
    if (isSameData(issued, stored)) return;
    try {
      await dispatch(commit(({ sql }) => putReminder(sql, issued), readReminderPart));
    } catch (error) {
      await scheduler.cancel(issued.scheduledIds);
      throw error;
    }
  };
}

export function changeReminder(kind: ReminderKind, change: Partial<ReminderSettings>): Thunk {
  return (dispatch, getState, { scheduler, alarmQueue, alarmLimit }) =>
    alarmQueue(async () => {
      const reminders = selectReminders(getState());
      const before = reminders[kind];
      const after = { ...before, ...change };
      if (alarmCount({ ...reminders, [kind]: after }) > alarmLimit) {
        throw new Refusal('tooManyAlarms');
      }
      if (after.enabled && !before.enabled) {
        if ((await scheduler.requestPermission()) === 'denied') {
          throw new Refusal('notificationsDenied');
        }
        dispatch(phoneChanged({ remindersBlocked: false }));
      }

      try {
        await scheduler.cancel(before.scheduledIds);
        await dispatch(issue(after));
      } catch (error) {
        // If even the old alarms cannot be put back, the next foreground tries again.
        await dispatch(issue(before)).catch(() =>
          dispatch(phoneChanged({ alarmConditions: null })),
        );
        throw error;
      }
    });
}

/**
 * Makes the alarms match what is stored. After the first time it reissues only if the conditions
 * have changed, because on Android reissuing an alarm that is running late would skip it.
 */
export function reconcileReminders(): Thunk {
  return (dispatch, getState, { scheduler, inbox, clock, alarmQueue }) =>
    alarmQueue(async () => {
      const enabled = selectEnabled(getState());
      const remindersBlocked = enabled.length > 0 && (await inbox.readPermission()) === 'denied';
      const conditions = [selectLanguage(getState()), clock.timeZone(), remindersBlocked].join();
      if (conditions === getState().phone.alarmConditions) return;

      dispatch(phoneChanged({ remindersBlocked, alarmConditions: null }));
      await scheduler.cancelAll();
      for (const reminder of enabled) await dispatch(issue(reminder));
      dispatch(phoneChanged({ alarmConditions: conditions }));
    });
}

/** For reminders that have come from a backup, perhaps to a phone that was never asked. */
export function adoptReminders(): Thunk {
  return async (dispatch, getState, { scheduler }) => {
    if (selectEnabled(getState()).length > 0) await scheduler.requestPermission();
    dispatch(phoneChanged({ alarmConditions: null }));
    await dispatch(reconcileReminders());
  };
}
