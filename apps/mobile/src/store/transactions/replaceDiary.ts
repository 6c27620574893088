import { copyRecords } from '../../db/backup/backupRepo';
import type { ProgressListener } from '../../db/backup/batches';
import { emptyTables } from '../../db/emptyTables';
import { findReminders, putReminder } from '../../db/reminderRepo';
import type { Sql } from '../../db/sql';
import type { Day } from '../../rules/days';
import { alarmCount, INTERVAL_THAT_ALWAYS_FITS } from '../../rules/reminders';
import { buildRuns } from './runs';

export type Restored = { waterReminderThinned: boolean };

export async function replaceDiary(
  sql: Sql,
  backup: Sql,
  today: Day,
  alarmLimit: number,
  onProgress: ProgressListener,
): Promise<Restored> {
  await emptyTables(sql);
  await copyRecords(backup, sql, today, onProgress);
  await buildRuns(sql);

  // An Android phone's reminders can need more alarms than an iPhone keeps.
  const reminders = await findReminders(sql);
  const waterReminderThinned = alarmCount(reminders) > alarmLimit;
  if (waterReminderThinned) {
    await putReminder(sql, { ...reminders.water, intervalHours: INTERVAL_THAT_ALWAYS_FITS });
  }
  return { waterReminderThinned };
}
