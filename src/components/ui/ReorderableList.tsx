import type { ReactNode } from 'react';

import type { ReorderableListProps, Titled } from './gestures/types';
import { useGestures } from './gestures/useGestures';

/** Rows with a hairline between them, dragged into order by a handle. It needs a scrolling Screen. */
export function ReorderableList<Item extends Titled>(props: ReorderableListProps<Item>): ReactNode {
  const gestures = useGestures();
  return gestures && <gestures.SortableRows {...props} />;
}
