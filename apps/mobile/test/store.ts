import { phoneServices } from '../src/device/phoneServices';
import { newLogForm } from '../src/rules/logForm';
import { createStore } from '../src/store/createStore';
import { startUp } from '../src/store/thunks/lifecycle';
import { changeForm, openLog, saveLog } from '../src/store/thunks/log';
import { restoreBackup } from '../src/store/thunks/restore';
import { nextPick } from './doubles/expoDocumentPicker';
import { closeAllConnections } from './doubles/expoSqlite';

/** The real store over real SQLite, as a cold start leaves it, without the screens. */
export async function startStore() {
  closeAllConnections();
  const store = createStore(phoneServices);
  await store.dispatch(startUp());
  return store;
}

async function fillLog({ dispatch }, { sessionId, date, efforts, weightKg, ...fields }) {
  await dispatch(openLog({ sessionId }));
  const weight = { text: String(weightKg ?? '') };
  await dispatch(changeForm(() => ({ ...newLogForm(date, 'metric', efforts), weight, ...fields })));
}

export async function saveWorkout(store, workout) {
  await fillLog(store, workout);
  return store.dispatch(saveLog());
}

export function restoreBytes({ dispatch }, bytes, { confirmed = true } = {}) {
  nextPick.bytes = bytes;
  return dispatch(restoreBackup({ onProgress: () => undefined, confirm: async () => confirmed }));
}
