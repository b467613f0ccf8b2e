import type { ReactNode } from 'react';

import type { SwipeRowProps } from './gestures/types';
import { useGestures } from './gestures/useGestures';

/** A card that is tapped to open it, and swiped left to delete it. */
export function SwipeRow(props: SwipeRowProps): ReactNode {
  const gestures = useGestures();
  return gestures && <gestures.SwipeableRow {...props} />;
}
