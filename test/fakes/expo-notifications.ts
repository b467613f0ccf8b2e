import { onUninstall } from '../support/device';

// The library's own JavaScript runs. Only its native modules are replaced.

const IOS_LIMIT = 64;

const fresh = () => ({
  permission: 'undetermined',
  /** What he answers when the system asks. */
  answer: 'granted',
  timesAsked: 0,
  shown: [],
  lastResponse: null,
  channels: {},
});

/** The pretend phone's notification center. */
export const notifications = fresh();
const scheduled = new Map();
const listeners = new Set();

onUninstall(() => {
  Object.assign(notifications, fresh());
  scheduled.clear();
});

/** Each as {identifier, content, trigger, at}, soonest first. */
export const scheduledReminders = () => [...scheduled.values()].sort((a, b) => a.at - b.at);

function nextTimeOf({ timestamp, hour, minute }, after) {
  if (timestamp) return timestamp > after ? timestamp : null;
  const next = new Date(after);
  if (next.setHours(hour, minute, 0, 0) <= after) next.setDate(next.getDate() + 1);
  return next.getTime();
}

/** Delivers whatever has come due, and gives it. Until this is called, those are overdue. */
export function deliverReminders() {
  const [due] = scheduledReminders();
  if (!due || due.at > Date.now()) return [];
  const at = nextTimeOf(due.trigger, due.at);
  if (at) scheduled.set(due.identifier, { ...due, at });
  else scheduled.delete(due.identifier);
  return [due, ...deliverReminders()];
}

/** Works with the app closed too, as the tap that launches it. */
export function tapReminder(request = scheduledReminders()[0]) {
  notifications.lastResponse = { notification: { request } };
  for (const { event, listener } of listeners)
    if (event === 'onDidReceiveNotificationResponse') listener(notifications.lastResponse);
}

const emitter = {
  __expo_module_name__: 'pretend',
  emit: () => {},
  addListener(event, listener) {
    const entry = { event, listener };
    listeners.add(entry);
    return { remove: () => listeners.delete(entry) };
  },
};

const getPermissionsAsync = async () => ({ granted: notifications.permission === 'granted' });

const nativeModules = {
  NotificationScheduler: {
    async scheduleNotificationAsync(identifier, content, trigger) {
      const at = nextTimeOf(trigger, Date.now());
      if (!at) throw new Error('time interval must be greater than 0');
      scheduled.set(identifier, { identifier, content, trigger, at });
      for (const dropped of scheduledReminders().slice(IOS_LIMIT))
        scheduled.delete(dropped.identifier);
      return identifier;
    },
    getAllScheduledNotificationsAsync: async () => scheduledReminders(),
    cancelScheduledNotificationAsync: async (identifier) => void scheduled.delete(identifier),
    cancelAllScheduledNotificationsAsync: async () => scheduled.clear(),
  },
  NotificationPermissionsModule: {
    getPermissionsAsync,
    requestPermissionsAsync() {
      if (notifications.permission === 'undetermined') {
        notifications.timesAsked += 1;
        notifications.permission = notifications.answer;
      }
      return getPermissionsAsync();
    },
  },
  NotificationChannelManager: {
    setNotificationChannelAsync: async (id, channel) => (notifications.channels[id] ??= channel),
    deleteNotificationChannelAsync: async (id) => void delete notifications.channels[id],
  },
  NotificationPresenterModule: {
    dismissAllNotificationsAsync: async () => void (notifications.shown = []),
  },
  NotificationsEmitterModule: {
    ...emitter,
    getLastNotificationResponse: () => notifications.lastResponse,
    clearLastNotificationResponse: () => void (notifications.lastResponse = null),
  },
  NotificationsHandlerModule: emitter,
  PushTokenManager: emitter,
  ServerRegistrationModule: {},
  'DevicePushTokenAutoRegistration.fx': {},
  BackgroundNotificationTasksModule: {},
  BadgeModule: {},
  NotificationCategoriesModule: {},
};

const inLibrary = (file) => `expo-notifications/build/${file}`;
for (const [file, native] of Object.entries(nativeModules))
  jest.doMock(inLibrary(file), () => ({ __esModule: true, default: native }));
// This phone has Android's channels as well as the limit of iOS.
for (const file of ['setNotificationChannelAsync', 'deleteNotificationChannelAsync'])
  jest.doMock(inLibrary(file), () => jest.requireActual(inLibrary(`${file}.android`)));

Object.assign(module.exports, jest.requireActual('expo-notifications'));
