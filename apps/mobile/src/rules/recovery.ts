import { addDays, daysBetween, daysFrom, mondayOf, weekdayOf, type Day } from './days';
import {
  entriesOn,
  GROUPS,
  groupsOf,
  isDemanding,
  type DatedEffort,
  type Group,
  type LastEfforts,
  type Session,
} from './training';

export type Suggestion = { kind: 'anyGroup' | 'someGroups' | 'rest'; groups: readonly Group[] };

const STATES = ['ready', 'trained', 'resting'] as const;
export type GroupState = (typeof STATES)[number];

export type GroupStatus = {
  group: Group;
  state: GroupState;
  last: DatedEffort | undefined;
  /** Infinite for a group that was never logged. */
  daysSince: number;
  daysThisWeek: number;
};

/** How far back a habit counts as current. */
export const RECENT_DAYS = 28;

/** The groups worked at moderate or vigorous intensity on the day before. */
export function restingGroups(day: Day, sessions: readonly Session[]): Group[] {
  return groupsOf(entriesOn(addDays(day, -1), sessions).filter(isDemanding));
}

export function conflictingGroups(groups: readonly Group[], resting: readonly Group[]): Group[] {
  return groups.filter((group) => resting.includes(group));
}

export function suggest(today: Day, sessions: readonly Session[]): Suggestion {
  if (entriesOn(addDays(today, -1), sessions).length === 0) {
    return { kind: 'anyGroup', groups: GROUPS };
  }
  const resting = restingGroups(today, sessions);
  const groups = GROUPS.filter((group) => !resting.includes(group));
  return { kind: groups.length > 0 ? 'someGroups' : 'rest', groups };
}

export function isRecent({ daysSince }: GroupStatus): boolean {
  return daysSince <= RECENT_DAYS;
}

function byReadiness(a: GroupStatus, b: GroupStatus): number {
  const rest = (status: GroupStatus): number => (isRecent(status) ? status.daysSince : 0);
  return STATES.indexOf(a.state) - STATES.indexOf(b.state) || rest(b) - rest(a);
}

/** All six groups, with the ones most due first. */
export function groupStatuses(
  today: Day,
  sessions: readonly Session[],
  lastEfforts: LastEfforts,
): GroupStatus[] {
  const resting = restingGroups(today, sessions);
  const week = daysFrom(mondayOf(today), weekdayOf(today)).map((day) =>
    groupsOf(entriesOn(day, sessions)),
  );
  return GROUPS.map((group): GroupStatus => {
    const last = lastEfforts[group];
    const stateOnWaking = resting.includes(group) ? 'resting' : 'ready';
    return {
      group,
      state: last?.date === today ? 'trained' : stateOnWaking,
      last,
      daysSince: last ? daysBetween(last.date, today) : Infinity,
      daysThisWeek: week.filter((groups) => groups.includes(group)).length,
    };
  }).sort(byReadiness);
}
