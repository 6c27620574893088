import { DEFAULT_REMINDERS, type Reminder, type Reminders } from '../rules/reminders';
import type { Sql } from './sql';

type ReminderRow = Pick<Reminder, 'kind' | 'time' | 'intervalHours'> & {
  enabled: number;
  weekdays: string;
  scheduledIds: string;
};

export async function findReminders(sql: Sql): Promise<Reminders> {
  const rows = await sql.getAllAsync<ReminderRow>(
    `SELECT kind, enabled, time, weekdays, interval_hours AS intervalHours,
            scheduled_ids AS scheduledIds
     FROM reminder`,
  );
  const reminders = { ...DEFAULT_REMINDERS };
  for (const row of rows) {
    reminders[row.kind] = {
      ...row,
      enabled: row.enabled === 1,
      weekdays: JSON.parse(row.weekdays) as number[],
      scheduledIds: JSON.parse(row.scheduledIds) as string[],
    };
  }
  return reminders;
}

export async function putReminder(sql: Sql, reminder: Reminder): Promise<void> {
  const { kind, enabled, time, intervalHours } = reminder;
  const weekdays = JSON.stringify(reminder.weekdays);
  const scheduledIds = JSON.stringify(reminder.scheduledIds);
  await sql.runAsync(
    `REPLACE INTO reminder (kind, enabled, time, weekdays, interval_hours, scheduled_ids)
     VALUES (?, ?, ?, ?, ?, ?)`,
    [kind, Number(enabled), time, weekdays, intervalHours, scheduledIds],
  );
}
