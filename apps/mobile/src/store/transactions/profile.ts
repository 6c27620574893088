import { findLatestEstimates, putEstimate } from '../../db/estimateRepo';
import { findProfile, putProfile } from '../../db/profileRepo';
import { putWaterGoal } from '../../db/waterRepo';
import type { BadgeKey } from '../../rules/badges';
import { estimateBody } from '../../rules/bodyFat';
import { isSamePhysique, type Profile } from '../../rules/profile';
import { grantAwardsAround } from './awards';
import type { Visit } from './visit';

export async function readProfile({ sql }: Visit): Promise<Profile> {
  const profile = await findProfile(sql);
  if (!profile) throw new Error('The diary has no profile');
  return profile;
}

function writeProfileEstimate({ sql, now, today }: Visit, profile: Profile): Promise<void> {
  const figures = estimateBody(profile, today);
  return putEstimate(sql, { ...figures, date: today, sessionId: null, createdAt: now });
}

export async function writeProfile(visit: Visit, profile: Profile): Promise<BadgeKey[]> {
  const { sql, now, today } = visit;
  const before = await findProfile(sql);
  await putProfile(sql, profile, now);
  if (!before || !isSamePhysique(before, profile)) await writeProfileEstimate(visit, profile);
  if (profile.waterGoalMl === before?.waterGoalMl) return [];
  await putWaterGoal(sql, today, profile.waterGoalMl);
  // Today's water may meet a lower goal.
  return grantAwardsAround(visit, today);
}

export async function amendProfile(visit: Visit, change: Partial<Profile>): Promise<BadgeKey[]> {
  return writeProfile(visit, { ...(await readProfile(visit)), ...change });
}

/** The latest estimate may be a session's, so a weight can be news though the profile has it. */
export async function writeWeighIn(visit: Visit, weightKg: number): Promise<BadgeKey[]> {
  const profile = await readProfile(visit);
  if (weightKg !== profile.weightKg) return writeProfile(visit, { ...profile, weightKg });
  const [latest] = await findLatestEstimates(visit.sql, 1);
  if (weightKg !== latest?.weightKg) await writeProfileEstimate(visit, profile);
  return [];
}
