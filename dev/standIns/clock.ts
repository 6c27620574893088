import { phoneClock, type Clock } from '@restbeat/mobile/src/device/clock';

import { lastingSignal } from './signal';

export const daysAhead = lastingSignal('daysAhead', 0);

/** The browser's clock, moved on by as many days as the panel says. */
export const movableClock: Clock = {
  now() {
    const date = new Date();
    return date.setDate(date.getDate() + daysAhead.get());
  },
  timeZone: phoneClock.timeZone,
  onWake(listener) {
    const stops = [phoneClock.onWake(listener), daysAhead.subscribe(() => listener())];
    return () => stops.forEach((stop) => stop());
  },
};

/** As if the user had been away in another app. */
export function returnToForeground(): void {
  daysAhead.set(daysAhead.get());
}
