import { SplashScreen } from 'expo-router';
import { useEffect } from 'react';

// The router would hide it on its own first frame, while the app is still blank.
void SplashScreen.preventAutoHideAsync();

export function useSplashUntil(hasScreen: boolean): void {
  useEffect(() => {
    if (hasScreen) SplashScreen.hide();
  }, [hasScreen]);
}
