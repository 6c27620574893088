import { localDay, localTime } from '../../rules/days';
import { isRefusal } from '../../rules/refusal';
import { selectToday } from '../selectors/diary';
import { clockRead, openingFailed } from '../slices/diary';
import type { Thunk } from '../state';
import { query, rereadPulse } from './access';
import { sweepCopies } from './copies';
import { loadPreferences } from './preferences';

/** Gives false if the diary would not open. */
export function startUp(): Thunk<boolean> {
  return async (dispatch) => {
    const [reading] = await Promise.allSettled([
      dispatch(query(rereadPulse)),
      dispatch(loadPreferences()),
    ]);
    if (reading.status === 'rejected') {
      dispatch(openingFailed(isRefusal(reading.reason, 'newerFile') ? 'tooNew' : 'unreadable'));
      return false;
    }
    dispatch(reading.value);
    void dispatch(sweepCopies());
    return true;
  };
}

export function followClock(): Thunk {
  return async (dispatch, getState, { clock }) => {
    const now = clock.now();
    dispatch(clockRead(localTime(now)));
    if (localDay(now) !== selectToday(getState())) dispatch(await dispatch(query(rereadPulse)));
  };
}
