import { resetStores } from '@/state/createStore';
import { launch, stopBackgroundWork } from '@/state/launch';

/** Forgets all that was in memory, as a kill does, and launches from what was saved. */
export function killAndRelaunch(): void {
  stopBackgroundWork();
  resetStores();
  void launch();
}
