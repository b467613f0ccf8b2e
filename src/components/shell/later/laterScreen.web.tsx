import type { ComponentType, ReactNode } from 'react';

import { deferredCode } from '@/components/ui/deferredCode';
import { gestureCode } from '@/components/ui/gestures/useGestures.web';

import type * as Screens from './screens';

const screenCode = deferredCode(() => import('./screens'));

export function laterScreen(name: keyof typeof Screens): ComponentType {
  return function LaterScreen(): ReactNode {
    const Screen = screenCode.useCode()?.[name];
    return Screen && <Screen />;
  };
}

function fetchAhead(): void {
  // A screen that needs one tries again, and shows the failure.
  void Promise.allSettled([screenCode.load(), gestureCode.load()]);
}

export function fetchAheadOnFirstTouch(): void {
  for (const touch of ['pointerdown', 'keydown'])
    addEventListener(touch, fetchAhead, { once: true, capture: true });
}
