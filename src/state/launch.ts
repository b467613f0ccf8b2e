import { loadFonts } from '@/services/fonts/fonts';
import { excludeFromBackups } from '@/services/backups/backups';

import { startBilling } from './billing/start';
import { startCoach } from './coach/start';
import { createStore } from './createStore';
import { loadFlags } from './flags';
import { startRoutine } from './routine/start';
import { loadScans, sweepPhotos } from './scan/library';
import { loadSettings } from './settings';
import { reportFailure } from './toast';
import { startWidget } from './widget/start';

interface Launch {
  /** From "opening" on, the flags are known, which is all that Onboarding needs. */
  phase: 'starting' | 'opening' | 'ready' | 'failed';
  error: unknown;
}

export const useLaunch = createStore<Launch>({ phase: 'starting', error: null });

let stops: (() => void)[] = [];

export function stopBackgroundWork(): void {
  stops.forEach((stop) => stop());
  stops = [];
}

export async function launch(): Promise<void> {
  stopBackgroundWork();
  try {
    const firstFrame = Promise.all([loadFlags(), loadFonts()]).then(() =>
      useLaunch.setState({ phase: 'opening' }),
    );
    // Both must settle, or a late first frame would hide a database failure.
    await loadSettings().finally(() => firstFrame);
    await Promise.all([loadScans(), excludeFromBackups()]);
    stops = [startBilling(), startRoutine(), startWidget(), startCoach()];
    useLaunch.setState({ phase: 'ready', error: null });
    reportFailure(sweepPhotos(), 'Photos from an unfinished scan could not be removed.');
  } catch (error) {
    useLaunch.setState({ phase: 'failed', error });
  }
}
