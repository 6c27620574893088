import { combineSlices, type ThunkAction, type UnknownAction } from '@reduxjs/toolkit';

import type { Connection } from '../db/connection';
import type { Queue } from '../db/queue';
import type { Services } from '../device/services';
import { diarySlice } from './slices/diary';
import { logSlice } from './slices/log';
import { phoneSlice } from './slices/phone';

export const reducer = combineSlices(diarySlice, logSlice, phoneSlice);

export type State = ReturnType<typeof reducer>;

export type ThunkTools = Services & {
  db: Connection;
  /** Changes to the alarms take turns, so that quick flips of a switch cannot interleave. */
  alarmQueue: Queue;
};

export type Thunk<Result = void> = ThunkAction<Promise<Result>, State, ThunkTools, UnknownAction>;
