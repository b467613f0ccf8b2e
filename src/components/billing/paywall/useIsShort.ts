import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

/** The height that the tall hero, three plans and the footer need. */
const TALL_LAYOUT = 750;

export function useIsShort(): boolean {
  const { top, bottom } = useSafeAreaInsets();
  return useSafeAreaFrame().height - top - bottom < TALL_LAYOUT;
}
