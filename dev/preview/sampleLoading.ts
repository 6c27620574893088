import { createConnection } from '@restbeat/mobile/src/db/connection';
import { emptyTables } from '@restbeat/mobile/src/db/emptyTables';
import { localDay } from '@restbeat/mobile/src/rules/days';

import { generateDiary } from '../samples/generateDiary';
import { writeSample } from '../samples/writeSample';
import { movableClock } from '../standIns/clock';
import { lastingSignal } from '../standIns/signal';

const wantedDays = lastingSignal<number | null>('sampleDays', null);

/** The sample is written after a reload, before the app has a connection of its own. */
export function requestSample(days: number): void {
  wantedDays.set(days);
  location.reload();
}

export async function loadRequestedSample(): Promise<void> {
  const days = wantedDays.get();
  if (days === null) return;
  wantedDays.set(null);
  const today = localDay(movableClock.now());
  await createConnection().write(async (sql) => {
    await emptyTables(sql);
    if (days > 0) await writeSample(sql, generateDiary({ today, days, seed: 1 }));
  });
}
