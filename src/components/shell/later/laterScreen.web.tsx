import type { ComponentType, ReactNode } from 'react';

import { deferredCode } from '@/components/ui/deferredCode';

import type * as Screens from './screens';

export const screenCode = deferredCode(() => import('./screens'));

export function laterScreen(name: keyof typeof Screens): ComponentType {
  return function LaterScreen(): ReactNode {
    const Screen = screenCode.useCode()?.[name];
    return Screen && <Screen />;
  };
}
