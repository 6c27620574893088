import type { ReminderKind } from '../rules/reminders';
import { GLASS_ML } from '../rules/water';
import { i18n } from './i18n';

/** What the system shows on the app's behalf, in the language of the moment. */
export const reminderWording = {
  channel: (): string => i18n.t('reminders.title'),
  addGlass: (): string => i18n.t('amount.plusMl', { value: GLASS_ML }),
  message: (kind: ReminderKind): { title: string; body: string } => ({
    title: i18n.t(`reminders.notification.${kind}.title`),
    body: i18n.t(`reminders.notification.${kind}.body`),
  }),
};
