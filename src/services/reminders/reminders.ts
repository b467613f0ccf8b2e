import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';

import { momentOf } from '@/engine/routine/calendar';
import { splitTime } from '@/engine/routine/clockTime';
import { takeTurns } from '@/engine/takeTurns';
import type { PlannedReminder } from '@/types/routine';

import type { Reminders } from './types';

const channelId = 'routine';

// A slow older plan must never land after a newer one, or after Delete all.
const inTurn = takeTurns();

/** Android asks for permission only once a channel exists. On iOS this does nothing. */
async function openChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(channelId, {
    name: 'Routine reminders',
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

function triggerOf({ date, time }: PlannedReminder): Notifications.NotificationTriggerInput {
  const { DAILY, DATE } = Notifications.SchedulableTriggerInputTypes;
  return date
    ? { type: DATE, channelId, date: momentOf(date, time) }
    : { type: DAILY, channelId, ...splitTime(time) };
}

async function schedule(planned: readonly PlannedReminder[]): Promise<void> {
  for (const { identifier } of await Notifications.getAllScheduledNotificationsAsync()) {
    if (!planned.some(({ id }) => id === identifier))
      await Notifications.cancelScheduledNotificationAsync(identifier);
  }
  if (planned.length === 0) return;
  await openChannel();
  // An identifier replaces its namesake. Unchanged ones are set again too, because Android fixes
  // the moment when it is set, and he may have changed time zone since.
  await Promise.all(
    planned.map((reminder) =>
      Notifications.scheduleNotificationAsync({
        identifier: reminder.id,
        content: { title: reminder.title, body: reminder.body, sound: true },
        trigger: triggerOf(reminder),
      }),
    ),
  );
}

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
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
    const respond = (): void => {
      Notifications.clearLastNotificationResponse();
      listener();
    };
    if (Notifications.getLastNotificationResponse()) respond();
    const subscription = Notifications.addNotificationResponseReceivedListener(respond);
    return () => subscription.remove();
  },
};
