import { dotted } from '../../i18n/phrases';
import type { Words } from '../../i18n/words';
import { isDaily, type ReminderSettings } from '../../rules/reminders';

export function intervalName({ t }: Words, intervalHours: number | null): string {
  return intervalHours === null
    ? t('reminders.once')
    : t('reminders.everyHours', { count: intervalHours });
}

/** "6:00 PM · Mon, Wed, Fri" */
export function planSummary(words: Words, reminder: ReminderSettings): string {
  const { t, say, dates } = words;
  const { time, weekdays, intervalHours } = reminder;
  return dotted(
    intervalHours === null ? dates.time(time) : intervalName(words, intervalHours),
    isDaily(reminder) ? t('reminders.everyDay') : say.list(weekdays.map(dates.weekdayShort)),
  );
}
