import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';

import type { Day, Time } from '../../rules/days';
import { isSameData } from '../../rules/isSameData';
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

/** A part that reads the same as before keeps its identity, so that nothing redraws for it. */
function updatePulse(pulse: Pulse, parts: Partial<Pulse>): void {
  const before: Record<string, unknown> | undefined = original(pulse);
  const changed = Object.entries(parts).filter(([name, part]) => !isSameData(part, before?.[name]));
  Object.assign(pulse, Object.fromEntries(changed));
}

export const diarySlice = createSlice({
  name: 'diary',
  initialState,
  reducers: {
    openingFailed(state, { payload }: PayloadAction<OpeningFailure>) {
      state.status = payload;
    },
    pulseRead(state, { payload }: PayloadAction<Pick<DiaryState, 'today' | 'pulse'>>) {
      if (state.pulse && payload.pulse) updatePulse(state.pulse, payload.pulse);
      else state.pulse = payload.pulse;
      state.today = payload.today;
      state.status = 'open';
      state.revision += 1;
    },
    pulsePartRead(state, { payload }: PayloadAction<Partial<Pulse>>) {
      if (state.pulse) updatePulse(state.pulse, payload);
      state.revision += 1;
    },
    clockRead(state, { payload }: PayloadAction<Time>) {
      state.time = payload;
    },
  },
});

export const { openingFailed, pulseRead, pulsePartRead, clockRead } = diarySlice.actions;
