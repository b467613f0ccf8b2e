import { onUninstall } from '../support/device';

const fresh = () => ({
  permission: 'undetermined',
  /** What he answers when the system asks. */
  answer: 'granted',
  timesAsked: 0,
  shown: [],
  lastResponse: null,
});

/** The pretend phone's notification center. */
export const notifications = fresh();
const scheduled = new Map();
const responseListeners = new Set();

onUninstall(() => {
  Object.assign(notifications, fresh());
  scheduled.clear();
});

/** Each as {identifier, content, trigger}, soonest first. */
export const scheduledReminders = () => [...scheduled.keys()].sort().map((id) => scheduled.get(id));

/** Works with the app closed too, as the tap that launches it. */
export function tapReminder() {
  notifications.lastResponse = { notification: { request: scheduledReminders()[0] } };
  responseListeners.forEach((listener) => listener(notifications.lastResponse));
}

export const AndroidImportance = { HIGH: 6 };
export const SchedulableTriggerInputTypes = { DAILY: 'daily', DATE: 'date' };

export const setNotificationHandler = () => {};
export const setNotificationChannelAsync = async () => null;

export const deleteNotificationChannelAsync = async () => {};

export const getPermissionsAsync = async () => ({
  status: notifications.permission,
  granted: notifications.permission === 'granted',
});

export function requestPermissionsAsync() {
  if (notifications.permission === 'undetermined') {
    notifications.timesAsked += 1;
    notifications.permission = notifications.answer;
  }
  return getPermissionsAsync();
}

export async function scheduleNotificationAsync(request) {
  scheduled.set(request.identifier, request);
  return request.identifier;
}

export const getAllScheduledNotificationsAsync = async () => scheduledReminders();
export const cancelScheduledNotificationAsync = async (id) => void scheduled.delete(id);
export const cancelAllScheduledNotificationsAsync = async () => scheduled.clear();
export const dismissAllNotificationsAsync = async () => void (notifications.shown = []);

export const getLastNotificationResponse = () => notifications.lastResponse;
export const clearLastNotificationResponse = () => void (notifications.lastResponse = null);

export function addNotificationResponseReceivedListener(listener) {
  responseListeners.add(listener);
  return { remove: () => responseListeners.delete(listener) };
}
