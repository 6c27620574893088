import { hasRoomForCardio, withEfforts, withoutEntry, type TypedEntry } from './logForm';
import {
  GROUPS,
  groupsOf,
  isCardio,
  isGroup,
  UPPER_GROUPS,
  type Effort,
  type Group,
  type LastEfforts,
  type Subject,
} from './training';

export const SPLITS = ['push', 'pull', 'upper', 'fullBody'] as const;
export type Split = (typeof SPLITS)[number];

const SPLIT_GROUPS: Record<Split, readonly Group[]> = {
  push: ['chest', 'shoulders'],
  pull: ['back', 'arms'],
  upper: UPPER_GROUPS,
  fullBody: GROUPS,
};

const FIRST_GROUP_MINUTES = 20;
const FIRST_CARDIO_MINUTES = 30;
const SPLIT_MINUTES = 60;

/** As last time, but a group never starts at light, which would not count toward recovery. */
export function usualEffort(subject: Subject, lastEfforts: LastEfforts): Effort {
  const firstMinutes = isGroup(subject) ? FIRST_GROUP_MINUTES : FIRST_CARDIO_MINUTES;
  const { minutes = firstMinutes, intensity = 'moderate' } = lastEfforts[subject] ?? {};
  const isTooLight = isGroup(subject) && intensity === 'light';
  return { subject, minutes, intensity: isTooLight ? 'moderate' : intensity };
}

/** No group gets more than its equal share of an hour. */
function splitEfforts(split: Split, lastEfforts: LastEfforts): Effort[] {
  const groups = SPLIT_GROUPS[split];
  return groups.map((group) => {
    const usual = usualEffort(group, lastEfforts);
    return { ...usual, minutes: Math.min(usual.minutes, SPLIT_MINUTES / groups.length) };
  });
}

/** `groups` are in the app's order. */
export function splitOf(groups: readonly Group[]): Split | undefined {
  return SPLITS.find((split) => SPLIT_GROUPS[split].join() === groups.join());
}

export function toggleGroup(entries: TypedEntry[], group: Group, last: LastEfforts): TypedEntry[] {
  const picked = entries.find(({ subject }) => subject === group);
  return picked ? withoutEntry(entries, picked) : withEfforts(entries, [usualEffort(group, last)]);
}

/** A split takes the place of the groups picked so far. Cardio stays. */
export function toggleSplit(entries: TypedEntry[], split: Split, last: LastEfforts): TypedEntry[] {
  const cardio = entries.filter(isCardio);
  return splitOf(groupsOf(entries)) === split
    ? cardio
    : withEfforts(cardio, splitEfforts(split, last));
}

export function addCardio(entries: TypedEntry[], type: Subject, last: LastEfforts): TypedEntry[] {
  return hasRoomForCardio(entries) ? withEfforts(entries, [usualEffort(type, last)]) : entries;
}
