import { router } from 'expo-router';

/** Back, or Home when the screen was opened directly. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
