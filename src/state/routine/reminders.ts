import { services } from '@/services/chosen';
import { reminders as deviceReminders } from '@/services/reminders/reminders';
import type { ClockTime } from '@/types/routine';

import { requireAccess } from '../access';
import { saveSettings, useSettings } from '../settings';
import { reportFailure, showToast } from '../toast';

/** False in a browser. */
export const DEVICE_CAN_REMIND = deviceReminders !== null;

/** Also true where a stand-in lists what a phone would schedule. */
export const hasScheduler = (): boolean => services.reminders !== null;

export const openNotificationSettings = {
  label: 'Open settings',
  onPress: (): void => services.reminders?.openSettings(),
};

/** Whether giving a step a time would bring a reminder. */
export const useWillRemind = (): boolean =>
  useSettings(({ remindersOffReason }) => DEVICE_CAN_REMIND && remindersOffReason === null);

export const savePermission = (isGranted: boolean): Promise<void> =>
  saveSettings({ remindersEnabled: isGranted, remindersOffReason: isGranted ? null : 'denied' });

/** Asks for permission, and gives the answer. Without it, reminders stay off. */
export async function turnRemindersOn(): Promise<boolean> {
  requireAccess('reminders');
  if (!services.reminders) return false;
  const isGranted = await services.reminders.requestPermission();
  await savePermission(isGranted);
  return isGranted;
}

export const turnRemindersOff = (): Promise<void> =>
  saveSettings({ remindersEnabled: false, remindersOffReason: 'chosen' });

export async function setDailyReminderTime(dailyReminderTime: ClockTime): Promise<void> {
  requireAccess('reminders');
  await saveSettings({ dailyReminderTime });
}

/** Giving a step a time turns reminders on, unless he has turned them off. */
export function offerReminders(): void {
  const { remindersEnabled, remindersOffReason } = useSettings.getState();
  if (!services.reminders || remindersEnabled || remindersOffReason === 'chosen') return;
  const offer = turnRemindersOn().then((isGranted) => {
    if (!isGranted)
      showToast('Saved. To be reminded, allow notifications.', openNotificationSettings);
  });
  reportFailure(offer, 'Reminders could not be turned on.');
}
