import { ExtensionStorage } from '@bacons/apple-targets';
import { requireNativeModule } from 'expo';

import { takeTurns } from '@/engine/takeTurns';

import { APP_GROUP, SNAPSHOT_KEY, WIDGET_NAME } from './names';
import type { Widget } from './types';

const liveActivity = requireNativeModule<{
  show(json: string): Promise<void>;
  end(): Promise<void>;
}>('ChairnoteLiveActivity');
const storage = new ExtensionStorage(APP_GROUP);
const inTurn = takeTurns();

const showRun: Widget['showRun'] = (activity) =>
  inTurn(() => (activity ? liveActivity.show(JSON.stringify(activity)) : liveActivity.end()));

/** The iOS widget. Android and the browser have twins of this file. */
export const widget: Widget | null = {
  async show(snapshot) {
    storage.set(SNAPSHOT_KEY, JSON.stringify(snapshot));
    ExtensionStorage.reloadWidget(WIDGET_NAME);
  },
  showRun,
  async clear() {
    storage.remove(SNAPSHOT_KEY);
    ExtensionStorage.reloadWidget(WIDGET_NAME);
    await showRun(null);
  },
};
