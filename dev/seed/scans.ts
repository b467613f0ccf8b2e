import { raiseFlag } from '@/state/flags';

export const givenOnboarded = (): Promise<void> => raiseFlag('onboardingDone');
