import { readSettings, writeSettings } from '@/services/database/settings';
import { defaultSettings, type Settings } from '@/types/settings';

import { createStore } from './createStore';

export const useSettings = createStore(defaultSettings);

export async function loadSettings(): Promise<void> {
  useSettings.setState(await readSettings());
}

/** Shows the change at once. If it cannot be written, takes it back and rejects. */
export async function saveSettings(changes: Partial<Settings>): Promise<void> {
  const before = useSettings.getState();
  useSettings.setState(changes);
  try {
    await writeSettings(changes);
  } catch (error) {
    for (const name of Object.keys(changes) as (keyof Settings)[]) {
      const isStillOurs = useSettings.getState()[name] === changes[name];
      if (isStillOurs) useSettings.setState({ [name]: before[name] });
    }
    throw error;
  }
}
