import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Language } from '../../rules/language';
import { DEFAULT_PREFERENCES, type Preferences } from '../../rules/preferences';

/** What belongs to this phone and not to the diary. */
type PhoneState = {
  preferences: Preferences;
  systemLanguage: Language;
  /** A reminder is on, but the system withholds permission. */
  remindersBlocked: boolean;
  /** The language and time zone under which the alarms were issued. Null calls for a reissue. */
  alarmConditions: string | null;
};

const initialState: PhoneState = {
  preferences: DEFAULT_PREFERENCES,
  systemLanguage: 'en',
  remindersBlocked: false,
  alarmConditions: null,
};

export const phoneSlice = createSlice({
  name: 'phone',
  initialState,
  reducers: {
    phoneChanged(state, { payload }: PayloadAction<Partial<PhoneState>>) {
      Object.assign(state, payload);
    },
  },
});

export const { phoneChanged } = phoneSlice.actions;
