import { Stack } from 'expo-router';
import { useEffect, type ReactNode } from 'react';

import { NewsSheet } from '@/components/billing/NewsSheet';
import { useReducedMotion } from '@/components/ui/motion';
import { TopSheet } from '@/components/ui/sheets/TopSheet';
import { useTheme } from '@/components/ui/theme';
import { Toast } from '@/components/ui/Toast';
import { useFlags } from '@/state/flags';
import { launch, stopBackgroundWork, useLaunch } from '@/state/launch';
import { retryLaunch, ServicesOverlay } from '@/state/shell';

import { ErrorScreen } from './ErrorScreen';
import { SheetOpener } from './SheetRoute';
import { withFirstScreen } from './startUp';
import { useSplashUntil } from './useSplashUntil';
import { WhenReady } from './WhenReady';

/** These are drawn while the database opens. The tabs hold back each of their own screens. */
const EARLY_ROUTES = ['onboarding', '(tabs)', 'sheet'];

const SHEET = {
  presentation: 'transparentModal',
  animation: 'fade',
  contentStyle: { backgroundColor: 'transparent' },
} as const;

export function RootStack(): ReactNode {
  const { colors } = useTheme();
  const { phase, error } = useLaunch();
  const onboardingDone = useFlags((flags) => flags.onboardingDone);
  const isStill = useReducedMotion();

  useEffect(() => {
    withFirstScreen();
    return stopBackgroundWork;
  }, []);
  useSplashUntil(phase === 'opening' ? !onboardingDone : phase !== 'starting');

  if (phase === 'starting') return null;
  if (phase === 'failed') {
    return (
      <>
        <ErrorScreen error={error} retry={() => retryLaunch(launch)} />
        {/* There is no navigator to show one. */}
        <TopSheet />
        <Toast />
      </>
    );
  }

  const rising = {
    animation: isStill ? 'fade' : 'slide_from_bottom',
    gestureEnabled: false,
  } as const;
  return (
    <>
      <Stack
        screenOptions={{
          headerShown: false,
          // Unsaid, a screen that opens while a sheet is up would be a modal too.
          presentation: 'card',
          animation: isStill ? 'fade' : 'default',
          contentStyle: { backgroundColor: colors.page },
        }}
        screenLayout={({ route, children }) =>
          EARLY_ROUTES.includes(route.name) ? children : <WhenReady>{children}</WhenReady>
        }
      >
        <Stack.Protected guard={onboardingDone}>
          <Stack.Screen name="(tabs)" />
        </Stack.Protected>
        <Stack.Protected guard={!onboardingDone}>
          <Stack.Screen name="onboarding" />
        </Stack.Protected>
        <Stack.Screen name="scan" options={rising} />
        <Stack.Screen name="paywall" options={rising} />
        <Stack.Screen name="sheet" options={SHEET} />
      </Stack>
      <Toast />
      {ServicesOverlay && <ServicesOverlay />}
      {phase === 'ready' && <NewsSheet />}
      <SheetOpener />
    </>
  );
}
