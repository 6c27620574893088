import { emptyTables, releaseFreePages } from '../../db/emptyTables';
import { removeFlag } from '../../device/flagStorage';
import { DEFAULT_PREFERENCES } from '../../rules/preferences';
import { phoneChanged } from '../slices/phone';
import type { Thunk } from '../state';
import { commit, watchingForDamage } from './access';
import { removeAllCopies } from './copies';

/**
 * If it throws, the diary is as it was. It gives false if the diary is gone but something beside it
 * could not be cleared.
 */
export function eraseEverything(): Thunk<boolean> {
  return async (dispatch, _getState, { db, scheduler, inbox, alarmQueue }) => {
    await alarmQueue(() => dispatch(watchingForDamage(commit(({ sql }) => emptyTables(sql)))));
    dispatch(phoneChanged({ preferences: DEFAULT_PREFERENCES, remindersBlocked: false }));
    const outcomes = await Promise.allSettled([
      db.read(releaseFreePages),
      scheduler.cancelAll(),
      inbox.dismissDelivered(),
      removeFlag('preferences'),
      dispatch(removeAllCopies()),
    ]);
    return outcomes.every(({ status }) => status === 'fulfilled');
  };
}

/** For a diary that cannot be opened. */
export function startAfresh(): Thunk<boolean> {
  return async (dispatch, _getState, { db }) => {
    await db.destroy();
    return dispatch(eraseEverything());
  };
}
