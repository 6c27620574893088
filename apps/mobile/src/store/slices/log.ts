import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Day } from '../../rules/days';
import type { LogForm } from '../../rules/logForm';
import type { Effort, Session } from '../../rules/training';
import { pulseRead } from './diary';

/** A session to edit, or else what a new log should start with. */
export type LogStart = { sessionId?: string; date?: Day; efforts?: Effort[] };

/** The form on the Log screen. It has a slice of its own, so a keystroke redraws nothing else. */
export type OpenLog = {
  start: LogStart;
  form: LogForm;
  /** The form as it would be had the user changed nothing. */
  untouched: LogForm;
  /** Null for a new workout. */
  edited: Session | null;
  /** An unfinished log that waits for the user to resume or discard it. */
  waitingDraft: LogForm | null;
  rejectedSaves: number;
  status: 'editing' | 'saving' | 'saved' | 'deleted';
};

export const logSlice = createSlice({
  name: 'log',
  initialState: null as OpenLog | null,
  reducers: {
    logOpened: (
      _state,
      { payload }: PayloadAction<Pick<OpenLog, 'start' | 'form'> & Partial<OpenLog>>,
    ) => ({
      untouched: payload.form,
      edited: null,
      waitingDraft: null,
      rejectedSaves: 0,
      status: 'editing' as const,
      ...payload,
    }),
    logChanged(state, { payload }: PayloadAction<Partial<OpenLog>>) {
      if (state) Object.assign(state, payload);
    },
  },
  extraReducers: (builder) =>
    // An erased diary takes its last form with it.
    builder.addCase(pulseRead, (state, { payload }) => (payload.pulse ? state : null)),
});

export const { logOpened, logChanged } = logSlice.actions;
