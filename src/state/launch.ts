import { describeFailure, Refusal } from '@/engine/failure';
import { isDamage } from '@/engine/recovery/damage';
import { keepOnDevice } from '@/services/backups/backups';
import { loadFonts } from '@/services/fonts/fonts';
import { sweepPhotos } from '@/services/photos/owners';
import { photos } from '@/services/photos/photos';
import { outwaitLastPage } from '@/services/relaunch/lastPage';
import { discardLeftovers } from '@/services/transfer/leftovers';

import { startBilling } from './billing/start';
import { startCoach } from './coach/start';
import { createStore, resetStores } from './createStore';
import { loadFlags, useFlags } from './flags';
import { startNotebook } from './notebook/start';
import { acceptRestoredCopy, followStamps, startSafeguards } from './recovery';
import { startRoutine } from './routine/start';
import { loadScans } from './scan/library';
import { loadSettings } from './settings';
import { reportFailure } from './toast';
import { startWidget } from './widget/start';
import { wipeDevice } from './wipe';

interface Launch {
  /** From "opening" on, the flags are known, which is all that Onboarding needs. */
  phase: 'starting' | 'opening' | 'ready' | 'failed';
  error: unknown;
  mustErase: boolean;
}

export const useLaunch = createStore<Launch>({ phase: 'starting', error: null, mustErase: false });

let stops: (() => void)[] = [];

export function stopBackgroundWork(): void {
  stops.forEach((stop) => stop());
  stops = [];
}

const readStored = (): Promise<unknown> =>
  Promise.all([followStamps(), loadSettings(), loadScans(), keepOnDevice()]);

async function open(): Promise<void> {
  // Once damage has shown, the next read is of the spare copy.
  const reading = readStored().catch((error: unknown) =>
    isDamage(error) ? readStored() : Promise.reject(error),
  );
  // The database opens while the fonts load. A failure waits for the await below.
  reading.catch(() => undefined);
  await loadFonts();
  useLaunch.setState({ phase: 'opening', mustErase: false });
  await outwaitLastPage(reading);
  stops = [
    startSafeguards(() => void relaunch()),
    startBilling(),
    startNotebook(),
    startRoutine(),
    startWidget(),
    startCoach(),
  ];
  useLaunch.setState({ phase: 'ready', error: null });
  reportFailure(
    Promise.all([sweepPhotos(), photos.discardCaptures(), discardLeftovers()]),
    'Files from an unfinished scan, export or import could not be removed.',
  );
}

export async function launch(): Promise<void> {
  stopBackgroundWork();
  let hasErased = false;
  try {
    await loadFlags();
    if (useLaunch.getState().mustErase || useFlags.getState().erasing) {
      await wipeDevice();
      hasErased = true;
      await loadFlags();
    }
    await open();
  } catch (cause) {
    const afterErasing = `All your data was deleted, but Chairnote could not start again. ${describeFailure(cause)}`;
    useLaunch.setState({ phase: 'failed', error: hasErased ? new Refusal(afterErasing) : cause });
  }
}

/** Reads everything again, after the database has changed under the app. The open route stays. */
export function relaunch(): Promise<void> {
  const flags = useFlags.getState();
  stopBackgroundWork();
  resetStores();
  useFlags.setState(flags);
  useLaunch.setState({ phase: 'opening' });
  return launch();
}

/** He has read that the spare copy took the database's place. */
export const launchFromCopy = (): Promise<void> =>
  acceptRestoredCopy().then(launch, (error: unknown) => useLaunch.setState({ error }));
