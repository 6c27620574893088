import { findAwardRecords, findWeekAwards } from '../../db/awardRepo';
import { findLoggedSubjects } from '../../db/entryRepo';
import { findLatestEstimates, sampleEstimates } from '../../db/estimateRepo';
import { findLongestRun, findRunsSince } from '../../db/runRepo';
import { findSessions } from '../../db/sessionRepo';
import {
  badgeProgress,
  BADGES,
  type Award,
  type AwardRecord,
  type BadgeKey,
  type Progress,
} from '../../rules/badges';
import type { Estimate } from '../../rules/bodyFat';
import { addDays, addMonths, mondayOf, sundayOf, type Day } from '../../rules/days';
import { dailyStreak } from '../../rules/streaks';
import type { Session, Subject } from '../../rules/training';
import { summarizeWeek, type WeekPulse } from '../../rules/week';
import type { Thunk } from '../state';
import { readWeekAround } from '../transactions/awards';
import type { Visit } from '../transactions/visit';
import { query } from './access';

// What the screens beyond Home read. Each is bounded by dates or by a count.

export type BadgeStanding = { badge: BadgeKey; progress: Progress; record?: AwardRecord };

type Month = { first: Day; sessions: Session[]; bestStreak: number };

const CHART_POINTS = 120;

async function readStreakLength({ sql, today }: Visit): Promise<number> {
  return dailyStreak(today, await findRunsSince(sql, addDays(today, -1)))?.length ?? 0;
}

export function readDay(day: Day): Thunk<Session[]> {
  return query(({ sql }) => findSessions(sql, day, day));
}

export function readMonth(first: Day): Thunk<Month> {
  return query(async (visit) => ({
    first,
    sessions: await findSessions(visit.sql, mondayOf(first), sundayOf(addMonths(first, 1))),
    bestStreak: Math.max(
      await findLongestRun(visit.sql, visit.today),
      await readStreakLength(visit),
    ),
  }));
}

export function readWeek(monday: Day): Thunk<{ pulse: WeekPulse; awards: Award[] }> {
  return query(async ({ sql, today }) => {
    const sessions = await findSessions(sql, addDays(monday, -1), sundayOf(monday));
    return {
      pulse: summarizeWeek(monday, sessions, today),
      awards: await findWeekAwards(sql, monday),
    };
  });
}

export function readBadges(): Thunk<BadgeStanding[]> {
  return query(async (visit) => {
    const week = await readWeekAround(visit.sql, visit.today);
    const progress = badgeProgress({ ...week, runLength: await readStreakLength(visit) });
    const records = await findAwardRecords(visit.sql);
    return BADGES.map((badge) => ({
      badge,
      progress: progress[badge],
      record: records.find((record) => record.badge === badge),
    }));
  });
}

export function readUnlockedGuides(): Thunk<Subject[]> {
  return query(({ sql }) => findLoggedSubjects(sql));
}

export function readEstimates(count: number): Thunk<Estimate[]> {
  return query(({ sql }) => findLatestEstimates(sql, count));
}

export function readBodyTrend(from: Day): Thunk<Estimate[]> {
  return query(({ sql }) => sampleEstimates(sql, from, CHART_POINTS));
}
