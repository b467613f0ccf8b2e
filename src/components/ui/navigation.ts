import { router } from 'expo-router';

import { useFlags } from '@/state/flags';

import { closeSheets } from './sheets/openSheets';

/** The tabs do not exist until Onboarding is over, and the router ignores a link to one. */
export const tabOrOnboarding = (tab: string): string =>
  useFlags.getState().onboardingDone ? tab : '/onboarding';

/** Leaves the screen, with any sheet over it. One that was opened directly leads to this tab. */
export function goBackOr(tab: string): void {
  closeSheets();
  if (router.canGoBack()) router.back();
  else router.replace(tabOrOnboarding(tab));
}

export const goBack = (): void => goBackOr('/');
