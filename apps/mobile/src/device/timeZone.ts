import { reloadAppAsync } from 'expo';

import type { Clock } from './clock';

/**
 * Hermes caches the time zone, and nothing in React Native resets that cache. After a flight it
 * would date workouts by the old zone, so the app starts again instead. A draft survives that.
 */
export function restartInNewTimeZone(clock: Clock): void {
  const zoneAtStart = clock.timeZone();
  clock.onWake(() => {
    if (clock.timeZone() !== zoneAtStart) void reloadAppAsync('The time zone has changed');
  });
}
