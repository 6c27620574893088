import type { ReminderInbox, ReminderTap } from '@restbeat/mobile/src/device/reminderInbox';
import type { Permission, ReminderScheduler } from '@restbeat/mobile/src/device/reminderScheduler';
import { reminderWording } from '@restbeat/mobile/src/i18n/reminderWording';
import { alarmsOf, type Alarm, type ReminderKind } from '@restbeat/mobile/src/rules/reminders';

import { lastingSignal, signal } from './signal';

export type ScheduledAlarm = Alarm & { kind: ReminderKind; title: string; body: string };

export const scheduled = signal<ScheduledAlarm[]>([]);
export const notificationsAllowed = lastingSignal('notificationsAllowed', true);
const lastTap = signal<ReminderTap | null>(null);

const permission = (): Promise<Permission> =>
  Promise.resolve(notificationsAllowed.get() ? 'granted' : 'denied');

const allBut = (ids: readonly string[]): ScheduledAlarm[] =>
  scheduled.get().filter(({ id }) => !ids.includes(id));

export const memoryScheduler: ReminderScheduler = {
  schedule(reminder) {
    const { kind } = reminder;
    const alarms = alarmsOf(reminder).map((alarm) => ({
      ...alarm,
      kind,
      ...reminderWording.message(kind),
    }));
    const ids = alarms.map(({ id }) => id);
    scheduled.set([...allBut(ids), ...alarms]);
    return Promise.resolve(ids);
  },
  cancel: (ids) => Promise.resolve(scheduled.set(allBut(ids))),
  cancelAll: () => Promise.resolve(scheduled.set([])),
  requestPermission: permission,
};

export const memoryInbox: ReminderInbox = {
  onTap: (listener) => lastTap.subscribe((tap) => tap && listener(tap)),
  readPermission: permission,
  // Nothing is ever delivered to a browser, so there is no tray to clear.
  dismissDelivered: () => Promise.resolve(),
};

/** Each call stands for a fresh delivery of the alarm. */
export function playTap({ kind }: ScheduledAlarm, addsGlass: boolean): void {
  lastTap.set({ delivery: crypto.randomUUID(), kind, addsGlass });
}
