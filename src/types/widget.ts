// The Swift in targets/widget decodes these, field for field. Times are milliseconds since 1970.

export interface WidgetStep {
  title: string;
  isDone: boolean;
}

/** All that the widget draws at one moment. With a total of zero it is only a message. */
export interface WidgetCard {
  done: number;
  total: number;
  title: string;
  detail: string;
  /** The few steps around the next one, for a wide widget. */
  steps: WidgetStep[];
  /** What a screen reader says. */
  summary: string;
}

export interface WidgetEntry {
  startsAt: number;
  card: WidgetCard;
}

/** What the widget shows from now on if the app is never opened again, earliest first. */
export interface WidgetSnapshot {
  entries: WidgetEntry[];
}

/** What the live activity shows during a guided run. */
export interface RunActivity {
  done: number;
  total: number;
  title: string;
  detail: string;
  endsAt: number;
}
