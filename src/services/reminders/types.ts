import type { PlannedReminder } from '@/types/routine';

export interface Reminders {
  hasPermission(): Promise<boolean>;
  /** Shows the system's question, if it can still be asked. */
  requestPermission(): Promise<boolean>;
  /** Opens the system's page where he can give the permission that he denied. */
  openSettings(): void;
  /** Makes these, and no others, the scheduled reminders. */
  schedule(planned: readonly PlannedReminder[]): Promise<void>;
  /** Cancels everything scheduled and removes everything shown. */
  clear(): Promise<void>;
  /** Calls back when he taps a reminder, the one that launched the app included. */
  onTap(listener: () => void): () => void;
}
