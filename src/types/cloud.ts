export interface CloudSettings {
  cloudConsentAt: string | null;
  cloudEnabled: boolean;
}

export const defaultCloudSettings: CloudSettings = { cloudConsentAt: null, cloudEnabled: false };

export interface RoutineContext {
  activeStepTitles: readonly string[];
  /** The share of steps done over the last seven days, from 0 to 1. */
  completionRate7d: number;
}

/** The whole body of `POST /coach`. */
export interface CloudQuestion {
  question: string;
  context: RoutineContext;
}

export interface CloudAnswer {
  answer: string;
}
