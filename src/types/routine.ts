export interface RoutineSettings {
  remindersEnabled: boolean;
}

export const defaultRoutineSettings: RoutineSettings = { remindersEnabled: false };
