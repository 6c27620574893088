import {
  configureStore,
  type Store,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';

import { createConnection } from '../db/connection';
import { createQueue } from '../db/queue';
import type { Services } from '../device/services';
import { speak } from '../i18n/i18n';
import { selectLanguage } from './selectors/phone';
import { reducer, type State, type ThunkTools } from './state';

export type Dispatch = ThunkDispatch<State, ThunkTools, UnknownAction>;
export type AppStore = Store<State> & { dispatch: Dispatch };

export function createStore(services: Services): AppStore {
  const tools: ThunkTools = { ...services, db: createConnection(), alarmQueue: createQueue() };
  const store = configureStore({
    reducer,
    middleware: (defaults) =>
      defaults({
        thunk: { extraArgument: tools },
        immutableCheck: false,
        serializableCheck: false,
      }),
    devTools: false,
  });
  // As the first subscriber, this has the strings switched before any screen redraws.
  store.subscribe(() => speak(selectLanguage(store.getState())));
  return store;
}
