import { insertBatch } from '@restbeat/mobile/src/db/backup/batches';
import { recordTables } from '@restbeat/mobile/src/db/backup/recordTables';
import { putProfile } from '@restbeat/mobile/src/db/profileRepo';
import { replaceRuns } from '@restbeat/mobile/src/db/runRepo';
import type { Sql } from '@restbeat/mobile/src/db/sql';
import { putWaterGoal } from '@restbeat/mobile/src/db/waterRepo';
import { estimateBody } from '@restbeat/mobile/src/rules/bodyFat';
import { localDate, type Day } from '@restbeat/mobile/src/rules/days';
import { runsOfDiary } from '@restbeat/mobile/src/rules/streaks';
import { isCardio } from '@restbeat/mobile/src/rules/training';

import type { SampleDiary } from './sampleDiary';
import { sampleId, sampleRecords, type SampleRecords } from './sampleRecords';

type Fields = Record<string, unknown>;

/** By table, with each column's name in camel case. */
function rowsOf(records: SampleRecords, today: Day): Record<string, Fields[]> {
  const { firstDay, profile, sessions, water, awards } = records;
  const entries = sessions.flatMap(({ id: sessionId, date, entries: own }) =>
    own.map((entry, position) => ({
      ...entry,
      sessionId,
      date,
      position,
      muscleGroup: entry.subject,
      type: entry.subject,
    })),
  );
  const onboarding = {
    id: null,
    date: firstDay,
    weightKg: profile.weightKg,
    createdAt: localDate(firstDay, '06:00').getTime(),
  };
  return {
    session: sessions,
    strength_entry: entries.filter((entry) => !isCardio(entry)),
    cardio_entry: entries.filter(isCardio),
    water_entry: water,
    badge_award: awards.map((award) => ({ ...award, badgeKey: award.badge })),
    body_fat_estimate: [onboarding, ...sessions].flatMap(
      ({ id: sessionId, date, weightKg, createdAt }) =>
        weightKg === null
          ? []
          : { ...estimateBody({ ...profile, weightKg }, today), sessionId, date, createdAt },
    ),
  };
}

const camelCase = (column: string): string =>
  column.replace(/_(.)/g, (_, letter: string) => letter.toUpperCase());

/** Fills an empty diary in bulk. Saved one by one, ten years would take a minute. */
export async function writeSample(sql: Sql, sample: SampleDiary): Promise<void> {
  const records = sampleRecords(sample);
  const { firstDay, profile, sessions } = records;
  await putProfile(sql, profile, localDate(firstDay).getTime());
  await putWaterGoal(sql, firstDay, profile.waterGoalMl);

  const rows = rowsOf(records, sample.today);
  for (const table of recordTables(sample.today)) {
    const fields = Object.keys(table.columns).map(camelCase);
    const values = (rows[table.name] ?? [])
      .map((row, serial): Fields => ({ id: sampleId(serial), ...row }))
      .map((row) => fields.map((field) => row[field]));
    await insertBatch(sql, table, JSON.stringify(values));
  }
  await replaceRuns(sql, [], runsOfDiary([...new Set(sessions.map(({ date }) => date))]));
}
