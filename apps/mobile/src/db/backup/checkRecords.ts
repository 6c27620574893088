import * as v from 'valibot';

import { WEEKLY_BADGES } from '../../rules/badges';
import { LIMITS } from '../../rules/limits';
import { Refusal } from '../../rules/refusal';
import { selectValue, type Sql } from '../sql';
import { forEachBatch, type ProgressListener } from './batches';
import type { RecordTable } from './recordTables';

/** Each finds rows that are fine column by column but that the app could not have written. */
const INCONSISTENCIES = [
  'SELECT 1 FROM pragma_foreign_key_check()',
  'SELECT 1 WHERE NOT EXISTS (SELECT 1 FROM profile, water_goal)',
  `SELECT 1 FROM session GROUP BY date HAVING count(*) > ${LIMITS.sessionsPerDay}`,
  `SELECT 1 FROM cardio_entry GROUP BY session_id HAVING count(*) > ${LIMITS.cardioPerSession}`,
  // The sum is NULL for a session without entries, so this finds those too.
  `SELECT 1 FROM session WHERE total_kcal IS NOT (
     SELECT sum(kcal) FROM (SELECT kcal FROM strength_entry WHERE session_id = session.id
                            UNION ALL SELECT kcal FROM cardio_entry WHERE session_id = session.id))`,
  "SELECT 1 FROM reminder WHERE kind != 'water' AND interval_hours IS NOT NULL",
  `SELECT 1 FROM badge_award
   WHERE (week_start IS NULL) = (badge_key IN ('${WEEKLY_BADGES.join("', '")}'))`,
];

/** Refuses a backup unless all its rows keep to the limits of the forms. */
export async function checkRecords(
  file: Sql,
  tables: RecordTable[],
  onProgress: ProgressListener,
): Promise<void> {
  await forEachBatch(file, tables, onProgress, ({ columns }, json) => {
    const rows = v.array(v.tuple(Object.values(columns)));
    if (!v.is(rows, JSON.parse(json))) throw new Refusal('invalidRecords');
  });
  const anyFound = INCONSISTENCIES.map((query) => `EXISTS (${query})`).join(' OR ');
  if (await selectValue<number>(file, `SELECT ${anyFound}`)) throw new Refusal('invalidRecords');
}
