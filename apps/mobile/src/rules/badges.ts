import { balanceOf, balanceShortfall } from './balance';
import type { Day } from './days';
import type { Session } from './training';
import { meetsGoal, type WaterDay } from './water';

export const WEEKLY_BADGES = ['sessions_3', 'sessions_5', 'water_5', 'balanced'] as const;
const MILESTONES = ['first_session', 'streak_7', 'streak_30'] as const;
export const BADGES = [...WEEKLY_BADGES, ...MILESTONES] as const;
export type BadgeKey = (typeof BADGES)[number];

export type Award = { badge: BadgeKey; weekStart: Day | null; awardedAt: number };

/** All of one badge's awards. */
export type AwardRecord = { badge: BadgeKey; times: number; lastAwardedAt: number };

export type Progress = { done: number; needed: number };

/** One week's records, and the length of the run of training days in question. */
export type BadgeFacts = { sessions: Session[]; waterDays: WaterDay[]; runLength: number };

function balanceProgress(sessions: readonly Session[]): Progress {
  const balance = balanceOf(sessions.flatMap(({ entries }) => entries));
  const lacking = balanceShortfall(balance);
  const done = balance.upper + balance.lower;
  return { done, needed: done + lacking.upper + lacking.lower };
}

export function badgeProgress(facts: BadgeFacts): Record<BadgeKey, Progress> {
  const { sessions, waterDays, runLength } = facts;
  return {
    sessions_3: { done: sessions.length, needed: 3 },
    sessions_5: { done: sessions.length, needed: 5 },
    water_5: { done: waterDays.filter(meetsGoal).length, needed: 5 },
    balanced: balanceProgress(sessions),
    first_session: { done: runLength, needed: 1 },
    streak_7: { done: runLength, needed: 7 },
    streak_30: { done: runLength, needed: 30 },
  };
}

export function isWeekly(badge: BadgeKey): boolean {
  return WEEKLY_BADGES.some((weekly) => weekly === badge);
}

/** Includes those that were granted before; the diary keeps the first of each. */
export function deservedAwards(monday: Day, facts: BadgeFacts, now: number): Award[] {
  const progress = badgeProgress(facts);
  return BADGES.filter((badge) => progress[badge].done >= progress[badge].needed).map((badge) => ({
    badge,
    weekStart: isWeekly(badge) ? monday : null,
    awardedAt: now,
  }));
}
