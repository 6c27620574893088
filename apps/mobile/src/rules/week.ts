import { balanceOf, type Balance } from './balance';
import { daysFrom, sundayOf, type Day } from './days';
import { conflictingGroups, restingGroups } from './recovery';
import {
  entriesOn,
  GROUPS,
  groupsOf,
  isCardio,
  isGroup,
  kcalBurned,
  totalMinutes,
  type Entry,
  type Group,
  type Session,
} from './training';

/** A line of the week's grid: a muscle group, or all cardio together. */
export type TallyLine = { name: Group | 'cardio'; count: number; days: Day[] };

/** It holds no weight, body fat or note, so all of it can be shared. */
export type WeekPulse = {
  monday: Day;
  days: Day[];
  sessionCount: number;
  totalKcal: number;
  cardioMinutes: number;
  restDays: number;
  tally: TallyLine[];
  conflicts: { day: Day; groups: Group[] }[];
  balance: Balance;
};

function tallyLine(name: TallyLine['name'], sessions: readonly Session[]): TallyLine {
  const belongs = ({ subject }: Entry): boolean => (isGroup(subject) ? subject : 'cardio') === name;
  const dates = sessions.flatMap(({ date, entries }) => entries.filter(belongs).map(() => date));
  return { name, count: dates.length, days: [...new Set(dates)] };
}

/** `sessions` include the Sunday before, with which Monday may conflict. */
export function summarizeWeek(monday: Day, sessions: readonly Session[], today: Day): WeekPulse {
  const days = daysFrom(monday, 7);
  const sunday = sundayOf(monday);
  const inWeek = sessions.filter(({ date }) => date >= monday && date <= sunday);
  const entries = inWeek.flatMap((session) => session.entries);
  const conflictsOn = (day: Day): Group[] =>
    conflictingGroups(groupsOf(entriesOn(day, inWeek)), restingGroups(day, sessions));
  return {
    monday,
    days,
    sessionCount: inWeek.length,
    totalKcal: kcalBurned(inWeek),
    cardioMinutes: totalMinutes(entries.filter(isCardio)),
    // Today is no rest day until it is over.
    restDays: days.filter((day) => day < today && entriesOn(day, inWeek).length === 0).length,
    tally: [...GROUPS, 'cardio' as const].map((name) => tallyLine(name, inWeek)),
    conflicts: days
      .map((day) => ({ day, groups: conflictsOn(day) }))
      .filter(({ groups }) => groups.length > 0),
    balance: balanceOf(entries),
  };
}
