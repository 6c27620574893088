import { findLastEfforts } from '../../db/entryRepo';
import { findLatestEstimates } from '../../db/estimateRepo';
import { findProfile } from '../../db/profileRepo';
import { findReminders } from '../../db/reminderRepo';
import { findRunsSince } from '../../db/runRepo';
import {
  findDiarySpan,
  findLastTrainingDay,
  findLatestSaveTimes,
  findSessions,
  type DiarySpan,
} from '../../db/sessionRepo';
import { together } from '../../db/sql';
import { findWaterEntries, findWaterGoal } from '../../db/waterRepo';
import { SESSIONS_WORTH_A_BACKUP } from '../../rules/backupOffer';
import { estimateBody, type BodyFigures } from '../../rules/bodyFat';
import { addDays, mondayOf } from '../../rules/days';
import type { Profile } from '../../rules/profile';
import { RECENT_DAYS } from '../../rules/recovery';
import type { Reminders } from '../../rules/reminders';
import type { Run } from '../../rules/runs';
import type { LastEfforts, Session } from '../../rules/training';
import type { WaterEntry } from '../../rules/water';
import type { Visit } from './visit';

/** The part of the diary that the store keeps. Its size does not grow with the diary's. */
export type Pulse = {
  profile: Profile;
  /** The diary's last four weeks, which after a break are not the calendar's. */
  recentSessions: Session[];
  recentRuns: Run[];
  lastEfforts: LastEfforts;
  span: DiarySpan | null;
  latestSaveTimes: number[];
  estimate: BodyFigures;
  water: { entries: WaterEntry[]; goalMl: number };
  reminders: Reminders;
};

export async function readWaterPart({ sql, today }: Visit): Promise<Pick<Pulse, 'water'>> {
  const [entries, goalMl] = await together(findWaterEntries(sql, today), findWaterGoal(sql, today));
  return { water: { entries, goalMl } };
}

export async function readReminderPart({ sql }: Visit): Promise<Pick<Pulse, 'reminders'>> {
  return { reminders: await findReminders(sql) };
}

async function readRecentSessions({ sql, today }: Visit): Promise<Session[]> {
  const last = await findLastTrainingDay(sql, today);
  return last ? findSessions(sql, addDays(last, 1 - RECENT_DAYS), last) : [];
}

export async function readPulse(visit: Visit): Promise<Pulse | null> {
  const { sql, today } = visit;
  const [
    profile,
    recentSessions,
    recentRuns,
    lastEfforts,
    span,
    latestSaveTimes,
    [latest],
    { water },
    reminders,
  ] = await together(
    findProfile(sql),
    readRecentSessions(visit),
    findRunsSince(sql, addDays(mondayOf(today), -7)),
    findLastEfforts(sql, today),
    findDiarySpan(sql),
    findLatestSaveTimes(sql, SESSIONS_WORTH_A_BACKUP),
    findLatestEstimates(sql, 1),
    readWaterPart(visit),
    findReminders(sql),
  );
  if (!profile) return null;
  const estimate = latest ?? estimateBody(profile, today);
  return {
    profile,
    recentSessions,
    recentRuns,
    lastEfforts,
    span,
    latestSaveTimes,
    estimate,
    water,
    reminders,
  };
}
