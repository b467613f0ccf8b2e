import { router } from 'expo-router';

import { resetStores } from '@/state/createStore';
import { launch, stopBackgroundWork } from '@/state/launch';

/** Forgets all that was in memory, as a kill does, and launches from what was saved. */
export function killAndRelaunch(): void {
  stopBackgroundWork();
  if (router.canDismiss()) router.dismissAll();
  resetStores();
  void launch();
}
