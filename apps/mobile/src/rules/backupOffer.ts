import { daysBetween, type Day } from './days';

export const SESSIONS_WORTH_A_BACKUP = 10;
const DAYS_WORTH_A_BACKUP = 30;

/** `since` is the day from which no backup covers the diary. */
export function isBackupDue(today: Day, since: Day, uncoveredSessions: number): boolean {
  return (
    uncoveredSessions >= SESSIONS_WORTH_A_BACKUP && daysBetween(since, today) >= DAYS_WORTH_A_BACKUP
  );
}
