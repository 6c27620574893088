import {
  AndroidImportance,
  cancelAllScheduledNotificationsAsync,
  cancelScheduledNotificationAsync,
  PermissionStatus,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationCategoryAsync,
  setNotificationChannelAsync,
  type NotificationContentInput,
  type NotificationTriggerInput,
} from 'expo-notifications';
import { Platform } from 'react-native';

import { reminderWording } from '../i18n/reminderWording';
import { alarmsOf, type Alarm, type Reminder, type ReminderKind } from '../rules/reminders';

export type Permission = 'granted' | 'denied';

export interface ReminderScheduler {
  /** Words the reminder in the current language. If it throws, it leaves nothing scheduled. */
  schedule(reminder: Reminder): Promise<string[]>;
  cancel(ids: readonly string[]): Promise<void>;
  cancelAll(): Promise<void>;
  requestPermission(): Promise<Permission>;
}

export const ADD_GLASS_ACTION = 'addGlass';
const WATER_CATEGORY = 'water';
const CHANNEL = 'reminders';

export function permissionOf({ status }: { status: PermissionStatus }): Permission {
  return status === PermissionStatus.GRANTED ? 'granted' : 'denied';
}

/** Setting it again renames it, which is how its name follows the language. */
async function ensureChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await setNotificationChannelAsync(CHANNEL, {
    name: reminderWording.channel(),
    importance: AndroidImportance.HIGH,
  });
}

async function prepareContent(kind: ReminderKind): Promise<NotificationContentInput> {
  const content = { ...reminderWording.message(kind), data: { kind }, sound: true };
  if (kind !== 'water') return content;
  await setNotificationCategoryAsync(WATER_CATEGORY, [
    {
      identifier: ADD_GLASS_ACTION,
      buttonTitle: reminderWording.addGlass(),
      // Otherwise an app that was killed never hears of the tap.
      options: { opensAppToForeground: true },
    },
  ]);
  return { ...content, categoryIdentifier: WATER_CATEGORY };
}

function triggerOf({ weekday, time }: Alarm): NotificationTriggerInput {
  const at = { hour: Number(time.slice(0, 2)), minute: Number(time.slice(3)), channelId: CHANNEL };
  if (weekday === null) return { type: SchedulableTriggerInputTypes.DAILY, ...at };
  // The library counts from Sunday.
  return { type: SchedulableTriggerInputTypes.WEEKLY, weekday: (weekday % 7) + 1, ...at };
}

export const phoneScheduler: ReminderScheduler = {
  async schedule(reminder) {
    const alarms = alarmsOf(reminder);
    const ids = alarms.map(({ id }) => id);
    await ensureChannel();
    const content = await prepareContent(reminder.kind);
    try {
      for (const alarm of alarms) {
        await scheduleNotificationAsync({
          identifier: alarm.id,
          content,
          trigger: triggerOf(alarm),
        });
      }
      return ids;
    } catch (error) {
      await phoneScheduler.cancel(ids);
      throw error;
    }
  },

  async cancel(ids) {
    await Promise.all(ids.map((id) => cancelScheduledNotificationAsync(id)));
  },

  cancelAll: () => cancelAllScheduledNotificationsAsync(),

  async requestPermission() {
    // Android 13 shows no prompt until a channel exists.
    await ensureChannel();
    return permissionOf(await requestPermissionsAsync());
  },
};
