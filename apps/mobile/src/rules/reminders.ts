import { sumOf } from './arithmetic';
import { daysFrom, EVERY_DAY, weekdayOf, type Day, type Time } from './days';

export const REMINDER_KINDS = ['water', 'strength', 'cardio'] as const;
export type ReminderKind = (typeof REMINDER_KINDS)[number];

export type ReminderSettings = {
  enabled: boolean;
  time: Time;
  /** ISO numbers: Monday is 1. */
  weekdays: number[];
  /** Water only. While it is set, `time` is kept but unused. */
  intervalHours: number | null;
};

export type Reminder = ReminderSettings & { kind: ReminderKind; scheduledIds: string[] };
export type Reminders = Record<ReminderKind, Reminder>;

/** One repeating request to the phone. Without a weekday it repeats daily. */
export type Alarm = { id: string; weekday: number | null; time: Time };

/** With water this many hours apart, any three reminders stay within the 64 alarms of iOS. */
export const INTERVAL_THAT_ALWAYS_FITS = 2;

const FIRST_WATER_HOUR = 8;
const LAST_WATER_HOUR = 22;

const OFF = { enabled: false, intervalHours: null, scheduledIds: [] };

export const DEFAULT_REMINDERS: Reminders = {
  water: { ...OFF, kind: 'water', time: '10:00', weekdays: EVERY_DAY },
  strength: { ...OFF, kind: 'strength', time: '18:00', weekdays: [1, 3, 5] },
  cardio: { ...OFF, kind: 'cardio', time: '07:30', weekdays: [2, 4, 6] },
};

export function isDaily({ weekdays }: ReminderSettings): boolean {
  return weekdays.length === EVERY_DAY.length;
}

export function timesOf({ time, intervalHours }: ReminderSettings): Time[] {
  if (intervalHours === null) return [time];
  const times: Time[] = [];
  for (let hour = FIRST_WATER_HOUR; hour <= LAST_WATER_HOUR; hour += intervalHours) {
    times.push(`${String(hour).padStart(2, '0')}:00`);
  }
  return times;
}

/** Ids follow from the plan, so issuing an alarm twice replaces it and cannot double it. */
export function alarmsOf(reminder: Reminder): Alarm[] {
  if (!reminder.enabled) return [];
  const weekdays = isDaily(reminder) ? [null] : reminder.weekdays;
  return weekdays.flatMap((weekday) =>
    timesOf(reminder).map((time) => ({
      id: `${reminder.kind}-${weekday ?? 'daily'}-${time.replace(':', '')}`,
      weekday,
      time,
    })),
  );
}

export function alarmCount(reminders: Reminders): number {
  return sumOf(Object.values(reminders), (reminder) => alarmsOf(reminder).length);
}

export function nextFiring(
  reminder: ReminderSettings,
  today: Day,
  now: Time,
): { day: Day; time: Time } | undefined {
  return daysFrom(today, 8)
    .filter((day) => reminder.weekdays.includes(weekdayOf(day)))
    .flatMap((day) => timesOf(reminder).map((time) => ({ day, time })))
    .find(({ day, time }) => day > today || time > now);
}
