import { createContext, use, type ReactNode } from 'react';

import { Loading } from '@/components/ui/Loading';
import { Screen } from '@/components/ui/Screen';
import { useLoaded } from '@/state/useLoaded';

import type * as Gestures from './gestures';

// Code that two screens import is downloaded at launch, and the gesture library is large.
const loadGestures = (): Promise<typeof Gestures> => import('./gestures');

const LoadedGestures = createContext<typeof Gestures | null>(null);

/** Wraps a screen that has anything draggable. */
export function DragArea({ children }: { children: ReactNode }): ReactNode {
  const gestures = useLoaded(loadGestures, null);
  if (!gestures) {
    return (
      <Screen>
        <Loading />
      </Screen>
    );
  }
  return (
    <LoadedGestures value={gestures}>
      <gestures.GestureHandlerRootView>{children}</gestures.GestureHandlerRootView>
    </LoadedGestures>
  );
}

/** A control inside a DragArea that can be tapped, or dragged along one axis. */
export function Draggable(props: Gestures.DraggableProps): ReactNode {
  const gestures = use(LoadedGestures);
  return gestures && <gestures.PanTouchable {...props} />;
}
