import { excludeFromBackups } from '@/services/backups/backups';
import { archive } from '@/services/export/archive';
import { loadFonts } from '@/services/fonts/fonts';
import { sweepPhotos } from '@/services/photos/owners';
import { photos } from '@/services/photos/photos';

import { startBilling } from './billing/start';
import { startCoach } from './coach/start';
import { createStore } from './createStore';
import { loadFlags, useFlags } from './flags';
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

export async function launch(): Promise<void> {
  stopBackgroundWork();
  try {
    await loadFlags();
    if (useLaunch.getState().mustErase || useFlags.getState().erasing) {
      await wipeDevice();
      await loadFlags();
    }
    // The database opens while the fonts load. A failure waits for the await below.
    const reading = Promise.all([loadSettings(), loadScans(), excludeFromBackups()]);
    reading.catch(() => undefined);
    await loadFonts();
    useLaunch.setState({ phase: 'opening', mustErase: false });
    await reading;
    stops = [startBilling(), startRoutine(), startWidget(), startCoach()];
    useLaunch.setState({ phase: 'ready', error: null });
    reportFailure(
      Promise.all([sweepPhotos(), photos.discardCaptures(), archive.discard()]),
      'Files from an unfinished scan or export could not be removed.',
    );
  } catch (error) {
    useLaunch.setState({ phase: 'failed', error });
  }
}
