import { router, usePathname } from 'expo-router';
import { useEffect } from 'react';

import { goBack } from '@/components/ui/navigation';
import { onBackButton } from '@/services/backButton/backButton';

/** His first scan and its result have no screen beneath them, and back must not close the app. */
export function BackToHome(): null {
  const isFirstScreen = ['/', '/onboarding'].includes(usePathname());
  useEffect(
    () =>
      onBackButton(() => {
        if (isFirstScreen || router.canGoBack()) return false;
        goBack();
        return true;
      }),
    [isFirstScreen],
  );
  return null;
}
