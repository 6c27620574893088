import { dropDraft } from '../../db/draftRepo';
import { addEntries, dropEntries } from '../../db/entryRepo';
import { dropSessionEstimate, putEstimate } from '../../db/estimateRepo';
import { recordId } from '../../db/recordId';
import { dropSession, findSessions, putSession } from '../../db/sessionRepo';
import { together } from '../../db/sql';
import type { BadgeKey } from '../../rules/badges';
import { estimateBody } from '../../rules/bodyFat';
import type { Day } from '../../rules/days';
import { LIMITS } from '../../rules/limits';
import type { Workout } from '../../rules/logForm';
import type { Profile } from '../../rules/profile';
import { Refusal } from '../../rules/refusal';
import { sessionOf } from '../../rules/sessionOf';
import type { Session } from '../../rules/training';
import { grantAwards, readWeekAround } from './awards';
import { readProfile, writeProfile } from './profile';
import { updateRuns } from './runs';
import type { Visit } from './visit';

/** A session's estimate changes only when this does. */
function weighingOf(session: Session | null): string | null {
  return session?.weightKg ? `${session.weightKg} kg on ${session.date}` : null;
}

async function writeEstimate(visit: Visit, session: Session, profile: Profile): Promise<void> {
  const { id: sessionId, date, weightKg } = session;
  if (weightKg === null) return dropSessionEstimate(visit.sql, sessionId);
  const figures = estimateBody({ ...profile, weightKg }, visit.today);
  return putEstimate(visit.sql, { ...figures, date, sessionId, createdAt: visit.now });
}

/** Brings runs and badges up to date with the days whose sessions changed. */
async function settleDays(visit: Visit, days: Day[]): Promise<BadgeKey[]> {
  const earned: BadgeKey[] = [];
  for (const day of new Set(days)) {
    const week = await readWeekAround(visit.sql, day);
    await updateRuns(visit.sql, day, week.sessions);
    earned.push(...(await grantAwards(visit, week)));
  }
  return earned;
}

/** Stores a workout with all that follows from it, and gives the badges that it earned. */
export async function writeWorkout(
  visit: Visit,
  workout: Workout,
  edited: Session | null,
): Promise<BadgeKey[]> {
  const { sql, now } = visit;
  const { date, weightKg } = workout;
  const [profile, sameDay] = await together(readProfile(visit), findSessions(sql, date, date));
  if (date !== edited?.date && sameDay.length >= LIMITS.sessionsPerDay)
    throw new Refusal('dayFull');

  const origin = edited ?? { id: recordId(), createdAt: now, profileWeightKg: profile.weightKg };
  const session = sessionOf(origin, workout, now);
  await putSession(sql, session);
  if (edited) await dropEntries(sql, edited.id);
  await addEntries(sql, session);
  if (weighingOf(session) !== weighingOf(edited)) await writeEstimate(visit, session, profile);
  if (workout.updatesProfile && weightKg) await writeProfile(visit, { ...profile, weightKg });
  if (!edited) await dropDraft(sql);

  // The day that a session left goes first, or the session would count twice towards a streak.
  return settleDays(visit, [edited?.date ?? date, date]);
}

export async function removeWorkout(visit: Visit, session: Session): Promise<BadgeKey[]> {
  await dropSession(visit.sql, session.id);
  return settleDays(visit, [session.date]);
}
