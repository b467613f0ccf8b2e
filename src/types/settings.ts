import { defaultBillingSettings, type BillingSettings } from './billing';
import { defaultCloudSettings, type CloudSettings } from './cloud';
import { defaultStyleSettings, type StyleSettings } from './guidance';
import { defaultNotebookSettings, type NotebookSettings } from './notebook';
import { defaultRoutineSettings, type RoutineSettings } from './routine';

/** The anonymous ID is not here: it lives in secure storage alone. */
export type Settings = BillingSettings &
  RoutineSettings &
  CloudSettings &
  StyleSettings &
  NotebookSettings;

export const defaultSettings: Settings = {
  ...defaultBillingSettings,
  ...defaultRoutineSettings,
  ...defaultCloudSettings,
  ...defaultStyleSettings,
  ...defaultNotebookSettings,
};
