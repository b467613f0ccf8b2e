import type { RunActivity, WidgetSnapshot } from '@/types/widget';

/** The home-screen widget and the live activity. Calls take effect in the order they are made. */
export interface Widget {
  show(snapshot: WidgetSnapshot): Promise<void>;
  /** Starts or updates the live activity, where the system has them. Null ends it. */
  showRun(activity: RunActivity | null): Promise<void>;
  /** Forgets the snapshot, which blanks the widget, and ends the live activity. */
  clear(): Promise<void>;
}
