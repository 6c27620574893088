import type { Appearance } from '../rules/preferences';
import type { BackupPicker } from './backupPicker';
import type { Clock } from './clock';
import type { DatePicker } from './datePicker';
import type { ReminderInbox } from './reminderInbox';
import type { ReminderScheduler } from './reminderScheduler';
import type { Sharing } from './sharing';

/** What an entry point hands to the app. */
export type Services = {
  clock: Clock;
  scheduler: ReminderScheduler;
  inbox: ReminderInbox;
  /** How many repeating notifications the system keeps for one app. */
  alarmLimit: number;
  sharing: Sharing;
  datePicker: DatePicker;
  pickBackup: BackupPicker;
  openSystemSettings: () => Promise<void>;
  /** Has the system's own dialogs follow the app's theme. */
  matchAppearance: (appearance: Appearance) => void;
  version: string;
};
