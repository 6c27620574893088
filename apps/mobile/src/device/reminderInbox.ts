import {
  addNotificationResponseReceivedListener,
  clearLastNotificationResponse,
  dismissAllNotificationsAsync,
  dismissNotificationAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  setNotificationHandler,
  type NotificationResponse,
} from 'expo-notifications';

import { REMINDER_KINDS, type ReminderKind } from '../rules/reminders';
import { ADD_GLASS_ACTION, permissionOf, type Permission } from './reminderScheduler';

/** `delivery` is the same however often one tap is reported, and differs from day to day. */
export type ReminderTap = { delivery: string; kind: ReminderKind; addsGlass: boolean };

/** What comes back from the notification system. */
export interface ReminderInbox {
  /** Starts with the tap that launched the app, if one did. Returns a way to stop. */
  onTap(listener: (tap: ReminderTap) => void): () => void;
  /** Never prompts. */
  readPermission(): Promise<Permission>;
  dismissDelivered(): Promise<void>;
}

const SHOWN_IN_FOREGROUND = {
  shouldShowBanner: true,
  shouldShowList: true,
  // Android shows no banner for a silent notification.
  shouldPlaySound: true,
  shouldSetBadge: false,
};

export const phoneInbox: ReminderInbox = {
  onTap(listener) {
    function hear({ actionIdentifier, notification }: NotificationResponse): void {
      const { identifier, content } = notification.request;
      clearLastNotificationResponse();
      // Android leaves a notification in the tray after a tap on its button.
      void dismissNotificationAsync(identifier);
      const kind = REMINDER_KINDS.find((known) => known === content.data?.kind);
      const delivery = `${identifier}@${notification.date}`;
      if (kind) listener({ delivery, kind, addsGlass: actionIdentifier === ADD_GLASS_ACTION });
    }

    setNotificationHandler({ handleNotification: () => Promise.resolve(SHOWN_IN_FOREGROUND) });
    const subscription = addNotificationResponseReceivedListener(hear);
    const launchingTap = getLastNotificationResponse();
    if (launchingTap) hear(launchingTap);
    return () => subscription.remove();
  },

  readPermission: async () => permissionOf(await getPermissionsAsync()),

  dismissDelivered: () => dismissAllNotificationsAsync(),
};
