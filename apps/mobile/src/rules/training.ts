import { sumOf } from './arithmetic';
import type { Day } from './days';

export const GROUPS = ['chest', 'back', 'legs', 'shoulders', 'arms', 'core'] as const;
export type Group = (typeof GROUPS)[number];

export const UPPER_GROUPS: readonly Group[] = ['chest', 'back', 'shoulders', 'arms'];

export const CARDIO_TYPES = [
  'walking',
  'running',
  'cycling',
  'swimming',
  'rowing',
  'elliptical',
  'jump_rope',
] as const;
export type CardioType = (typeof CARDIO_TYPES)[number];

/** Whatever can be logged: a muscle group or a type of cardio. */
export type Subject = Group | CardioType;
export const SUBJECTS: readonly Subject[] = [...GROUPS, ...CARDIO_TYPES];

export const INTENSITIES = ['light', 'moderate', 'vigorous'] as const;
export type Intensity = (typeof INTENSITIES)[number];

export type Effort = { subject: Subject; minutes: number; intensity: Intensity };

export type Entry = Effort & { kcal: number };

export type Session = {
  id: string;
  date: Day;
  entries: Entry[];
  /** The weight typed into this session, if any. */
  weightKg: number | null;
  /** The profile's weight when the session was created. */
  profileWeightKg: number;
  note: string | null;
  totalKcal: number;
  createdAt: number;
  updatedAt: number;
};

export type DatedEffort = Effort & { date: Day };

/** The latest entry for each subject that has one. */
export type LastEfforts = Partial<Record<Subject, DatedEffort>>;

export function isGroup(subject: Subject): subject is Group {
  return GROUPS.some((group) => group === subject);
}

export function isCardio({ subject }: { subject: Subject }): boolean {
  return !isGroup(subject);
}

/** All muscle groups share one scale of effort; each type of cardio has its own. */
export function activityOf(subject: Subject): CardioType | 'strength' {
  return isGroup(subject) ? 'strength' : subject;
}

/** Light work needs no recovery. */
export function isDemanding({ intensity }: Effort): boolean {
  return intensity !== 'light';
}

/** Each subject once, in the order in which the app lists them. */
export function subjectsOf(entries: readonly { subject: Subject }[]): Subject[] {
  return SUBJECTS.filter((subject) => entries.some((entry) => entry.subject === subject));
}

export function groupsOf(entries: readonly { subject: Subject }[]): Group[] {
  return subjectsOf(entries).filter(isGroup);
}

export function sessionsOn(day: Day, sessions: readonly Session[]): Session[] {
  return sessions.filter(({ date }) => date === day);
}

export function entriesOn(day: Day, sessions: readonly Session[]): Entry[] {
  return sessionsOn(day, sessions).flatMap(({ entries }) => entries);
}

export function totalMinutes(efforts: readonly Effort[]): number {
  return sumOf(efforts, ({ minutes }) => minutes);
}

export function kcalBurned(sessions: readonly Session[]): number {
  return sumOf(sessions, ({ totalKcal }) => totalKcal);
}
