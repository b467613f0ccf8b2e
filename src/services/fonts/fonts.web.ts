import { FontDisplay, loadAsync } from 'expo-font';

import { faces } from './faces';

/** A browser swaps a font in when it arrives, so launch neither waits for one nor fails with it. */
export async function loadFonts(): Promise<void> {
  void Promise.allSettled(
    Object.entries(faces).map(([name, uri]) => loadAsync(name, { uri, display: FontDisplay.SWAP })),
  );
}
