import { Platform } from 'react-native';

// expo-notifications as the two platforms really behave.

const types = (file) => jest.requireActual(`expo-notifications/build/${file}.types`);
export const { SchedulableTriggerInputTypes } = types('Notifications');
export const { AndroidImportance } = types('NotificationChannelManager');
export const { PermissionStatus } = jest.requireActual('expo');

const IOS_LIMIT = 64;
const DAY_NAMES = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];
const isAndroid = Platform.OS === 'android';

export const system = {};

beforeEach(() => {
  Object.assign(system, {
    // Android reads denied before any prompt.
    status: isAndroid ? 'denied' : 'undetermined',
    userAllows: true,
    prompts: 0,
    requests: new Map(),
    channels: new Map(),
    categories: new Map(),
    tray: new Set(),
    listeners: new Set(),
    lastResponse: null,
    issued: [],
    failsOnRequest: null,
  });
});

export const getPermissionsAsync = async () => ({ status: system.status });

export async function requestPermissionsAsync() {
  if (system.status !== 'granted' && (!isAndroid || system.channels.size > 0)) {
    system.prompts += 1;
    system.status = system.userAllows ? 'granted' : 'denied';
  }
  return getPermissionsAsync();
}

export async function scheduleNotificationAsync(request) {
  const { identifier, trigger, content } = request;
  system.issued.push(identifier);
  if (system.issued.length === system.failsOnRequest) throw new Error('Scheduling failed');
  if (trigger.type === 'weekly' && !DAY_NAMES[trigger.weekday - 1]) throw new RangeError('weekday');
  if (isAndroid && !system.channels.has(trigger.channelId)) throw new Error('No such channel');
  if (content.categoryIdentifier && !system.categories.has(content.categoryIdentifier)) {
    throw new Error('No such category');
  }
  // iOS drops what is over its limit without a word.
  const hasRoom = isAndroid || system.requests.size < IOS_LIMIT || system.requests.has(identifier);
  if (hasRoom) system.requests.set(identifier, request);
  return identifier;
}

export const cancelScheduledNotificationAsync = async (id) => void system.requests.delete(id);
export const cancelAllScheduledNotificationsAsync = async () => system.requests.clear();
export const setNotificationChannelAsync = async (id, channel) => system.channels.set(id, channel);
export const setNotificationCategoryAsync = async (id, actions) =>
  system.categories.set(id, actions);
export const dismissNotificationAsync = async (id) => void system.tray.delete(id);
export const dismissAllNotificationsAsync = async () => system.tray.clear();
export const setNotificationHandler = (handler) => Object.assign(system, { handler });
export const getLastNotificationResponse = () => system.lastResponse;
export const clearLastNotificationResponse = () => Object.assign(system, { lastResponse: null });

export function addNotificationResponseReceivedListener(listener) {
  system.listeners.add(listener);
  return { remove: () => system.listeners.delete(listener) };
}

export const requestsOf = (kind) =>
  [...system.requests.values()].filter(({ content }) => content.data.kind === kind);

/** A week's firing times, as 'Mon 18:00'. */
export function firings(kind) {
  const twoDigits = (number) => String(number).padStart(2, '0');
  return requestsOf(kind).flatMap(({ trigger: { type, weekday, hour, minute } }) =>
    (type === 'daily' ? DAY_NAMES : [DAY_NAMES[weekday - 1]]).map(
      (day) => `${day} ${twoDigits(hour)}:${twoDigits(minute)}`,
    ),
  );
}

/** Delivers a reminder now, and taps it or its button. */
export function tapReminder(kind, { onButton = false } = {}) {
  const [request] = requestsOf(kind);
  const [button] = system.categories.get(request.content.categoryIdentifier) ?? [];
  if (onButton && system.listeners.size === 0 && !button.options?.opensAppToForeground) return;
  if (onButton && isAndroid) system.tray.add(request.identifier);
  const response = {
    actionIdentifier: onButton ? button.identifier : 'expo.modules.notifications.actions.DEFAULT',
    notification: { request, date: isAndroid ? Date.now() : Date.now() / 1000 },
  };
  system.lastResponse = response;
  system.listeners.forEach((listener) => listener(response));
}
