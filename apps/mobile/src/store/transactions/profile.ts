import { putEstimate } from '../../db/estimateRepo';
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

export async function writeProfile(visit: Visit, profile: Profile): Promise<BadgeKey[]> {
  const { sql, now, today } = visit;
  const before = await findProfile(sql);
  await putProfile(sql, profile, now);
  if (!before || !isSamePhysique(before, profile)) {
    const figures = estimateBody(profile, today);
    await putEstimate(sql, { ...figures, date: today, sessionId: null, createdAt: now });
  }
  if (profile.waterGoalMl === before?.waterGoalMl) return [];
  await putWaterGoal(sql, today, profile.waterGoalMl);
  // Today's water may meet a lower goal.
  return grantAwardsAround(visit, today);
}

export async function amendProfile(visit: Visit, change: Partial<Profile>): Promise<BadgeKey[]> {
  return writeProfile(visit, { ...(await readProfile(visit)), ...change });
}
