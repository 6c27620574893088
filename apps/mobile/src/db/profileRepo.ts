import type { Profile } from '../rules/profile';
import type { Sql } from './sql';

export function findProfile(sql: Sql): Promise<Profile | null> {
  return sql.getFirstAsync<Profile>(
    `SELECT sex, birth_year AS birthYear, height_cm AS heightCm, weight_kg AS weightKg,
            water_goal_ml AS waterGoalMl, unit_system AS unitSystem, language
     FROM profile WHERE onboarded`,
  );
}

export async function putProfile(sql: Sql, profile: Profile, now: number): Promise<void> {
  const { sex, birthYear, heightCm, weightKg, waterGoalMl, unitSystem, language } = profile;
  await sql.runAsync(
    `REPLACE INTO profile (id, onboarded, sex, birth_year, height_cm, weight_kg, water_goal_ml,
                           unit_system, language, updated_at)
     VALUES (1, 1, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [sex, birthYear, heightCm, weightKg, waterGoalMl, unitSystem, language, now],
  );
}
