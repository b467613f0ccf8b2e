import AsyncStorage from '@react-native-async-storage/async-storage';
import { requireNativeModule } from 'expo';
import type { WidgetInfo, WidgetRepresentation } from 'react-native-android-widget';

import { cardAt, nextChangeAfter } from '@/engine/widget/snapshot';
import type { WidgetSnapshot } from '@/types/widget';

import { RoutineWidget } from './RoutineWidget';

export const SNAPSHOT_KEY = 'widgetSnapshot';

const picture = requireNativeModule<{ allowLauncher(): void }>('ChairnoteWidgetPicture');
const alarm = requireNativeModule<{ redrawAt(time: number): void }>('ChairnoteWidgetAlarm');

/** Draws the stored snapshot as it stands now, and asks to be run again when it next changes. */
export async function drawWidget({ width, height }: WidgetInfo): Promise<WidgetRepresentation> {
  const stored = await AsyncStorage.getItem(SNAPSHOT_KEY);
  const snapshot = stored ? (JSON.parse(stored) as WidgetSnapshot) : null;
  const now = new Date();
  const nextChange = nextChangeAfter(snapshot, now);
  if (nextChange) alarm.redrawAt(nextChange);
  // A restart ends the permission, and he may have changed launcher.
  picture.allowLauncher();
  const props = { card: cardAt(snapshot, now), width, height };
  return {
    light: <RoutineWidget {...props} scheme="light" />,
    dark: <RoutineWidget {...props} scheme="dark" />,
  };
}
