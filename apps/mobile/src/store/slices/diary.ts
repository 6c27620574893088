import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Day, Time } from '../../rules/days';
import type { Pulse } from '../transactions/readPulse';

export type OpeningFailure = 'unreadable' | 'tooNew';

type DiaryState = {
  status: 'opening' | 'open' | OpeningFailure;
  today: Day;
  time: Time;
  /** Null until onboarding has stored a profile. */
  pulse: Pulse | null;
  /** Rises with each write and each new day, which tells open screens to read again. */
  revision: number;
};

const initialState: DiaryState = {
  status: 'opening',
  today: '',
  time: '',
  pulse: null,
  revision: 0,
};

export const diarySlice = createSlice({
  name: 'diary',
  initialState,
  reducers: {
    openingFailed(state, { payload }: PayloadAction<OpeningFailure>) {
      state.status = payload;
    },
    pulseRead(state, { payload }: PayloadAction<Pick<DiaryState, 'today' | 'pulse'>>) {
      return { ...state, ...payload, status: 'open', revision: state.revision + 1 };
    },
    pulsePartRead(state, { payload }: PayloadAction<Partial<Pulse>>) {
      if (state.pulse) Object.assign(state.pulse, payload);
      state.revision += 1;
    },
    clockRead(state, { payload }: PayloadAction<Time>) {
      state.time = payload;
    },
  },
});

export const { openingFailed, pulseRead, pulsePartRead, clockRead } = diarySlice.actions;
