import { router } from 'expo-router';
import type { StoreApi } from 'zustand';

import { planReminders, type ReminderFacts } from '@/engine/routine/reminderPlan';
import { services } from '@/services/chosen';
import type { DatedReminder } from '@/types/routine';

import { hasAccess, proEndsAt } from '../access';
import { createStore } from '../createStore';
import { useSettings } from '../settings';
import { reportFailure } from '../toast';
import { savePermission } from './reminders';
import { useRoutine } from './routine';
import { localNow } from './saving';

/** Each other feature's reminders, by its name. Null while it is still loading. */
const useSupplied = createStore<Record<string, DatedReminder[] | null>>({});

/**
 * Keeps another feature's reminders scheduled beside the routine's, until the result is called.
 * `select` gives null while that feature loads, so that a launch cancels nothing of its own.
 */
export function supplyReminders<State>(
  name: string,
  source: StoreApi<State>,
  select: (state: State) => DatedReminder[] | null,
): () => void {
  const supply = (state: State): void => useSupplied.setState({ [name]: select(state) });
  supply(source.getState());
  return source.subscribe(supply);
}

/** Null until everything is loaded for today. */
function currentFacts(): ReminderFacts | null {
  const routine = useRoutine.getState();
  const supplied = Object.values(useSupplied.getState());
  const now = localNow();
  if (routine.today !== now.date || supplied.includes(null)) return null;
  const { remindersEnabled, dailyReminderTime } = useSettings.getState();
  return {
    isOn: remindersEnabled && hasAccess('reminders'),
    routine,
    dailyTime: dailyReminderTime,
    others: supplied.flatMap((reminders) => reminders ?? []),
    planEndsAt: proEndsAt(),
    now,
  };
}

/** From a screen above the tabs, navigating to one of them would stack a second set. */
const open = (path: string): void =>
  router.canDismiss() ? router.dismissTo(path) : router.navigate(path);

/** Keeps what is scheduled equal to the plan: at launch, on foreground and after every change. */
export function startReminders(): () => void {
  const { reminders, clock } = services;
  if (!reminders) return () => {};
  let isStopped = false;
  let scheduledPlan: string | null = null;

  const applyPlan = (): void => {
    const facts = currentFacts();
    if (!facts) return;
    const plan = planReminders(facts);
    const text = JSON.stringify(plan);
    if (text === scheduledPlan) return;
    scheduledPlan = text;
    reportFailure(reminders.schedule(plan), 'Your reminders could not be updated.');
  };

  // He can give or withdraw permission in the system's settings while the app is away.
  const followPermission = async (): Promise<void> => {
    const isGranted = await reminders.hasPermission();
    const { remindersEnabled, remindersOffReason } = useSettings.getState();
    const hasChanged = isGranted ? remindersOffReason === 'denied' : remindersEnabled;
    if (hasChanged && !isStopped) await savePermission(isGranted);
  };

  // The routine loads at the same moments, which applies the plan.
  const refresh = (): void => {
    scheduledPlan = null;
    reportFailure(followPermission(), 'Your reminders could not be checked.');
  };

  const stops = [
    useRoutine.subscribe(({ isSaving }) => isSaving || applyPlan()),
    useSettings.subscribe(applyPlan),
    useSupplied.subscribe(applyPlan),
    clock.onResume(refresh),
    reminders.onTap((path) => open(path ?? '/routine')),
  ];
  refresh();
  return () => {
    isStopped = true;
    stops.forEach((stop) => stop());
  };
}
