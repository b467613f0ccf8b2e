import { router } from 'expo-router';

import { planReminders, type ReminderFacts } from '@/engine/routine/reminderPlan';
import { services } from '@/services/chosen';
import { reminders as deviceReminders } from '@/services/reminders/reminders';
import type { ClockTime } from '@/types/routine';

import { hasAccess, proEndsAt, requireAccess } from '../access';
import { saveSettings, useSettings } from '../settings';
import { reportFailure, showToast } from '../toast';
import { useRoutine } from './store';

/** False in a browser. */
export const DEVICE_CAN_REMIND = deviceReminders !== null;

export const openNotificationSettings = {
  label: 'Open settings',
  onPress: (): void => services.reminders?.openSettings(),
};

/** Whether giving a step a time would bring a reminder. */
export const useWillRemind = (): boolean =>
  useSettings(({ remindersOffReason }) => DEVICE_CAN_REMIND && remindersOffReason === null);

const savePermission = (isGranted: boolean): Promise<void> =>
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

function currentFacts(): ReminderFacts {
  const settings = useSettings.getState();
  return {
    isOn: settings.remindersEnabled && hasAccess('reminders'),
    steps: useRoutine.getState().steps,
    dailyTime: settings.dailyReminderTime,
    planEndsAt: proEndsAt(),
    now: services.clock.now(),
  };
}

/** Keeps what is scheduled equal to the plan: at launch, on foreground and after every change. */
export function startReminders(): () => void {
  const { reminders, clock } = services;
  if (!reminders) return () => {};
  let isStopped = false;
  let scheduledPlan: string | null = null;

  const applyPlan = (): void => {
    if (!useRoutine.getState().loaded) return;
    const planned = planReminders(currentFacts());
    const plan = JSON.stringify(planned);
    if (plan === scheduledPlan) return;
    scheduledPlan = plan;
    reportFailure(reminders.schedule(planned), 'Your reminders could not be updated.');
  };

  // He can give or withdraw permission in the system's settings while the app is away.
  const followPermission = async (): Promise<void> => {
    const isGranted = await reminders.hasPermission();
    const { remindersEnabled, remindersOffReason } = useSettings.getState();
    const hasChanged = isGranted ? remindersOffReason === 'denied' : remindersEnabled;
    if (hasChanged && !isStopped) await savePermission(isGranted);
  };

  const refresh = (): void => {
    scheduledPlan = null;
    applyPlan();
    reportFailure(followPermission(), 'Your reminders could not be checked.');
  };

  const stops = [
    useRoutine.subscribe(applyPlan),
    useSettings.subscribe(applyPlan),
    clock.onResume(refresh),
    reminders.onTap(() => router.navigate('/routine')),
  ];
  refresh();
  return () => {
    isStopped = true;
    stops.forEach((stop) => stop());
  };
}
