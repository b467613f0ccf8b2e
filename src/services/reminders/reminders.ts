import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';

import { splitTime } from '@/engine/routine/clockTime';
import { takeTurns } from '@/engine/takeTurns';
import type { PlannedReminder, ReminderPlan } from '@/types/routine';

import type { Reminders } from './types';

const channelId = 'reminders';
/** Version 1.0's channel. It showed no banner, and Android lets no app raise an importance. */
const QUIET_CHANNEL = 'routine';

// A slow older plan must never land after a newer one, or after Delete all.
const inTurn = takeTurns();

/** What this process has set. A force stop ends Android's alarms and leaves them on its list. */
const armed = new Map<string, string>();

/** Android asks for permission only once a channel exists. On iOS this does nothing. */
async function openChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(channelId, {
    name: 'Reminders',
    importance: Notifications.AndroidImportance.HIGH,
  });
  await Notifications.deleteNotificationChannelAsync(QUIET_CHANNEL);
}

/** An identifier replaces its namesake. */
async function arm(reminder: PlannedReminder): Promise<void> {
  const { id, title, body, opens, date, time, at } = reminder;
  const { DAILY, DATE } = Notifications.SchedulableTriggerInputTypes;
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, data: { opens }, sound: true },
    trigger: date
      ? { type: DATE, channelId, date: at }
      : { type: DAILY, channelId, ...splitTime(time) },
  });
  armed.set(id, JSON.stringify(reminder));
}

async function schedule({ reminders: planned, lateIds }: ReminderPlan): Promise<void> {
  const untouched = new Set<string>();
  for (const { identifier, content } of await Notifications.getAllScheduledNotificationsAsync()) {
    const wanted = planned.find(({ id }) => id === identifier);
    // Android loses an overdue reminder that is canceled or set again.
    const isReworded = wanted && (wanted.title !== content.title || wanted.body !== content.body);
    const mayBeOverdue = lateIds.includes(identifier) && !isReworded;
    if (mayBeOverdue || (wanted && armed.get(identifier) === JSON.stringify(wanted)))
      untouched.add(identifier);
    else if (!wanted) await Notifications.cancelScheduledNotificationAsync(identifier);
  }
  const missing = planned.filter(({ id }) => !untouched.has(id));
  if (missing.length > 0) await openChannel();
  await Promise.all(missing.map(arm));
}

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    // Without a sound, Android shows no banner over the app.
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

export const reminders: Reminders | null = {
  hasPermission: async () => (await Notifications.getPermissionsAsync()).granted,

  async requestPermission() {
    await openChannel();
    return (await Notifications.requestPermissionsAsync()).granted;
  },

  openSettings: () => void Linking.openSettings(),

  schedule: (planned) => inTurn(() => schedule(planned)),

  clear: () =>
    inTurn(async () => {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
    }),

  onTap(listener) {
    const respond = ({ notification }: Notifications.NotificationResponse): void => {
      const opens = notification.request.content.data?.opens;
      Notifications.clearLastNotificationResponse();
      listener(typeof opens === 'string' ? opens : null);
    };
    const launchedBy = Notifications.getLastNotificationResponse();
    if (launchedBy) respond(launchedBy);
    const subscription = Notifications.addNotificationResponseReceivedListener(respond);
    return () => subscription.remove();
  },
};
