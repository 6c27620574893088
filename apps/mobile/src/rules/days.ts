import moment from 'moment';

/** A local calendar date, `YYYY-MM-DD`. Days compare and sort as strings. */
export type Day = string;

/** A local time of day, `HH:mm`. */
export type Time = string;

const DAY_FORMAT = 'YYYY-MM-DD';

export const EARLIEST_DAY: Day = '1900-01-01';

/** ISO weekdays, Monday to Sunday. */
export const EVERY_DAY = [1, 2, 3, 4, 5, 6, 7];

/** Days are counted in UTC, where no clock change can skip or repeat a midnight. */
export function calendarMoment(day: Day): moment.Moment {
  return moment.utc([Number(day.slice(0, 4)), Number(day.slice(5, 7)) - 1, Number(day.slice(8))]);
}

export function isDay(text: string): boolean {
  return /^\d{4}-\d\d-\d\d$/.test(text) && text >= EARLIEST_DAY && calendarMoment(text).isValid();
}

export function localDay(instant: number | Date): Day {
  return moment(instant).format(DAY_FORMAT);
}

export function localTime(instant: number | Date): Time {
  return moment(instant).format('HH:mm');
}

/** Noon unless told otherwise, since some zones skip midnight. */
export function localDate(day: Day, time: Time = '12:00'): Date {
  return moment(`${day}T${time}`).toDate();
}

export function addDays(day: Day, count: number): Day {
  return calendarMoment(day).add(count, 'days').format(DAY_FORMAT);
}

export function addMonths(day: Day, count: number): Day {
  return calendarMoment(day).add(count, 'months').format(DAY_FORMAT);
}

export function daysBetween(earlier: Day, later: Day): number {
  return calendarMoment(later).diff(calendarMoment(earlier), 'days');
}

export function daysFrom(first: Day, count: number): Day[] {
  return Array.from({ length: count }, (_, offset) => addDays(first, offset));
}

export function yearOf(day: Day): number {
  return calendarMoment(day).year();
}

/** Monday is 1 and Sunday 7. */
export function weekdayOf(day: Day): number {
  return calendarMoment(day).isoWeekday();
}

export function mondayOf(day: Day): Day {
  return calendarMoment(day).startOf('isoWeek').format(DAY_FORMAT);
}

export function sundayOf(day: Day): Day {
  return addDays(mondayOf(day), 6);
}

export function firstOfMonth(day: Day): Day {
  return calendarMoment(day).startOf('month').format(DAY_FORMAT);
}

export function isSameMonth(a: Day, b: Day): boolean {
  return a.slice(0, 7) === b.slice(0, 7);
}

/** The Monday-first weeks that a month touches. */
export function weeksOfMonth(day: Day): Day[][] {
  const first = firstOfMonth(day);
  const monday = mondayOf(first);
  const count = Math.ceil(daysBetween(monday, addMonths(first, 1)) / 7);
  return Array.from({ length: count }, (_, week) => daysFrom(addDays(monday, week * 7), 7));
}
