import { readFlag, writeFlag } from '../../device/flagStorage';
import { DEFAULT_PREFERENCES, type Preferences } from '../../rules/preferences';
import { selectPreferences } from '../selectors/phone';
import { phoneChanged } from '../slices/phone';
import type { Thunk } from '../state';

export function loadPreferences(): Thunk {
  return async (dispatch) => {
    // Unreadable preferences are no reason to keep the diary shut.
    const stored = await readFlag('preferences').catch(() => null);
    dispatch(phoneChanged({ preferences: { ...DEFAULT_PREFERENCES, ...stored } }));
  };
}

export function changePreferences(change: Partial<Preferences>): Thunk {
  return async (dispatch, getState) => {
    const preferences = { ...selectPreferences(getState()), ...change };
    await writeFlag('preferences', preferences);
    dispatch(phoneChanged({ preferences }));
  };
}
