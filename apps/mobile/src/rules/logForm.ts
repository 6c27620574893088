import type { Day, Time } from './days';
import { LIMITS } from './limits';
import { readWeight, showWeight, type TypedWeight } from './measureFields';
import { minutesSchema, noteSchema, validOrNull } from './schemas';
import type { SessionContent } from './sessionOf';
import { isCardio, type Effort, type Intensity, type Session, type Subject } from './training';
import { readWholeNumber } from './typedNumbers';
import type { UnitSystem } from './units';

/** `key` tells two entries of one cardio type apart. */
export type TypedEntry = { key: number; subject: Subject; minutes: string; intensity: Intensity };

export type LogForm = {
  date: Day;
  entries: TypedEntry[];
  weight: TypedWeight;
  /** A draft can outlive a change of units, so it remembers those of its weight. */
  units: UnitSystem;
  updatesProfile: boolean;
  note: string;
};

/** What a form without faults says. */
export type Workout = SessionContent & { updatesProfile: boolean };

export type LogFault = 'futureDate' | 'noEntries' | 'minutes' | 'weight' | 'note';

const MINUTES_STEP = 5;
const END_OF_NIGHT: Time = '04:00';

export function withEfforts(entries: TypedEntry[], efforts: readonly Effort[]): TypedEntry[] {
  const firstKey = Math.max(-1, ...entries.map(({ key }) => key)) + 1;
  const added = efforts.map(({ subject, minutes, intensity }, index) => ({
    key: firstKey + index,
    subject,
    minutes: String(minutes),
    intensity,
  }));
  return [...entries, ...added];
}

export function withoutEntry(entries: TypedEntry[], { key }: TypedEntry): TypedEntry[] {
  return entries.filter((entry) => entry.key !== key);
}

export function newLogForm(date: Day, units: UnitSystem, efforts: readonly Effort[] = []): LogForm {
  const entries = withEfforts([], efforts);
  return { date, entries, weight: { text: '' }, units, updatesProfile: false, note: '' };
}

export function formOfSession(session: Session, units: UnitSystem): LogForm {
  return {
    ...newLogForm(session.date, units, session.entries),
    weight: showWeight(session.weightKg, units),
    note: session.note ?? '',
  };
}

export function readEffort({ subject, minutes, intensity }: TypedEntry): Effort | null {
  const valid = validOrNull(minutesSchema, readWholeNumber(minutes));
  return valid === null ? null : { subject, minutes: valid, intensity };
}

/** The workout holds whatever could be read, so that the live total can use it too. */
export function readLogForm(
  form: LogForm,
  today: Day,
  edited: Session | null,
): { workout: Workout; faults: LogFault[] } {
  const { date, updatesProfile } = form;
  const efforts = form.entries.flatMap((entry) => readEffort(entry) ?? []);
  const weightKg = readWeight(form.weight, form.units);
  const note = validOrNull(noteSchema, form.note.trim());

  const faults: LogFault[] = [];
  // After a flight west a saved session may lie in the future. It keeps that date.
  if (date > today && date !== edited?.date) faults.push('futureDate');
  if (form.entries.length === 0) faults.push('noEntries');
  if (efforts.length < form.entries.length) faults.push('minutes');
  if (weightKg === null && form.weight.text.trim() !== '') faults.push('weight');
  if (note === null) faults.push('note');

  return { workout: { date, efforts, weightKg, note: note || null, updatesProfile }, faults };
}

/** Moves to the next multiple of five, up or down. */
export function stepMinutes(text: string, direction: 1 | -1): string {
  const steps = (readWholeNumber(text) ?? 0) / MINUTES_STEP;
  const next = ((direction > 0 ? Math.floor(steps) : Math.ceil(steps)) + direction) * MINUTES_STEP;
  return String(Math.min(Math.max(next, LIMITS.minutes.min), LIMITS.minutes.max));
}

export function hasRoomForCardio(entries: readonly TypedEntry[]): boolean {
  return entries.filter(isCardio).length < LIMITS.cardioPerSession;
}

/** In the small hours, a workout being logged may well belong to the evening before. */
export function isSmallHours(time: Time): boolean {
  return time < END_OF_NIGHT;
}
