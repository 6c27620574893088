import { addDays } from '../src/rules/days';

/** A Thursday. */
export const TODAY = '2027-01-07';

export const daysAgo = (count) => addDays(TODAY, -count);

/** Stops the clock at an instant, or at a date and time in the current zone. */
export function setNow(when) {
  const instant = new Date(when).getTime();
  Date.now = () => instant;
}
