import { create } from 'zustand';

import { reminders as phoneReminders } from '@/services/reminders/reminders';
import type { Reminders } from '@/services/reminders/types';
import type { PlannedReminder } from '@/types/routine';

interface PracticeReminders {
  scheduled: readonly PlannedReminder[];
  /** In a browser, this stands in for the system's notification permission. */
  isAllowed: boolean;
}

export const usePracticeReminders = create<PracticeReminders>(() => ({
  scheduled: [],
  isAllowed: true,
}));

const isAllowed = async (): Promise<boolean> => usePracticeReminders.getState().isAllowed;

const scheduler: Reminders = phoneReminders ?? {
  hasPermission: isAllowed,
  requestPermission: isAllowed,
  openSettings: () => usePracticeReminders.setState({ isAllowed: true }),
  schedule: async () => {},
  clear: async () => {},
  onTap: () => () => {},
};

/** The phone's own scheduler, where there is one, with a copy of its list for the control panel. */
export const practiceReminders: Reminders = {
  ...scheduler,
  async schedule(plan) {
    await scheduler.schedule(plan);
    usePracticeReminders.setState({ scheduled: plan.reminders });
  },
  async clear() {
    await scheduler.clear();
    usePracticeReminders.setState({ scheduled: [] });
  },
};
