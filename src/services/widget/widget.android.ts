import AsyncStorage from '@react-native-async-storage/async-storage';
import { requestWidgetUpdate } from 'react-native-android-widget';

import { takeTurns } from '@/engine/takeTurns';

import { drawWidget, SNAPSHOT_KEY } from './android/drawWidget';
import { WIDGET_NAME } from './names';
import type { Widget } from './types';

const inTurn = takeTurns();

const redrawAfter = (change: () => Promise<void>): Promise<void> =>
  inTurn(async () => {
    await change();
    await requestWidgetUpdate({ widgetName: WIDGET_NAME, renderWidget: drawWidget });
  });

export const widget: Widget | null = {
  show: (snapshot) =>
    redrawAfter(() => AsyncStorage.setItem(SNAPSHOT_KEY, JSON.stringify(snapshot))),
  showRun: () => Promise.resolve(),
  clear: () => redrawAfter(() => AsyncStorage.removeItem(SNAPSHOT_KEY)),
};
