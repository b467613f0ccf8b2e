import { requireNativeModule } from 'expo';

import { takeTurns } from '@/engine/takeTurns';

import type { Widget } from './types';

const liveActivity = requireNativeModule<{
  show(json: string): Promise<void>;
  end(): Promise<void>;
}>('ChairnoteLiveActivity');
const snapshotFile = requireNativeModule<{ replace(json: string | null): Promise<void> }>(
  'ChairnoteWidgetFile',
);
const inTurn = takeTurns();

const showRun: Widget['showRun'] = (activity) =>
  inTurn(() => (activity ? liveActivity.show(JSON.stringify(activity)) : liveActivity.end()));

/** The iOS widget. Android and the browser have twins of this file. */
export const widget: Widget | null = {
  show: (snapshot) => inTurn(() => snapshotFile.replace(JSON.stringify(snapshot))),
  showRun,
  async clear() {
    await inTurn(() => snapshotFile.replace(null));
    await showRun(null);
  },
};
