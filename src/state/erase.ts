import { writeFlag } from '@/services/flags/flags';

import { resetStores } from './createStore';
import { launch, stopBackgroundWork, useLaunch } from './launch';

/** Delete all. It leaves a fresh install, and a launch finishes it if it is interrupted. */
export async function eraseEverything(): Promise<void> {
  // A full disk may refuse the flag, and that must not stop him from deleting.
  await Promise.allSettled([writeFlag('erasing')]);
  stopBackgroundWork();
  resetStores();
  useLaunch.setState({ mustErase: true });
  await launch();
}
