import type { ReminderPlan } from '@/types/routine';

export interface Reminders {
  hasPermission(): Promise<boolean>;
  /** Shows the system's question, if it can still be asked. */
  requestPermission(): Promise<boolean>;
  /** Opens the system's page where he can give the permission that he denied. */
  openSettings(): void;
  /** Makes the plan's reminders, and no others, the scheduled ones. */
  schedule(plan: ReminderPlan): Promise<void>;
  /** Cancels everything scheduled and removes everything shown. */
  clear(): Promise<void>;
  /** Gives the path of each reminder that he taps, the one that launched the app included. */
  onTap(listener: (path: string | null) => void): () => void;
}
