import { gestureCode } from '@/components/ui/gestures/useGestures.web';
import { loadFlags, useFlags } from '@/state/flags';
import { launch, useLaunch } from '@/state/launch';
import { loadFonts } from '@/state/shell';

import { screenCode } from './later/laterScreen.web';

let isLaunching = false;

/** A returning user's database opens while the router starts. Onboarding does not wait for it. */
export async function beforeFirstScreen(): Promise<void> {
  // The launch reads them again, and shows any failure.
  await loadFlags().catch(() => undefined);
  const { onboardingDone, erasing } = useFlags.getState();
  isLaunching = onboardingDone || erasing;
  if (isLaunching) return launch();
  await loadFonts();
  useLaunch.setState({ phase: 'opening' });
}

// A screen that needs this code asks again, and shows any failure.
const fetchAhead = (): void => void Promise.allSettled([screenCode.load(), gestureCode.load()]);

export function withFirstScreen(): void {
  if (!isLaunching) requestAnimationFrame(() => setTimeout(launch));
  isLaunching = false;
  for (const touch of ['pointerdown', 'keydown'])
    addEventListener(touch, fetchAhead, { once: true, capture: true });
}
