import { useLayoutEffect, useRef, type ReactNode } from 'react';
import { View } from 'react-native';

import { useReducedMotion } from '../motion';
import { curves } from './curves';
import { entrances } from './entrances';
import type { EnteringProps } from './types';

export function Entering({ entrance, delay, style, children }: EnteringProps): ReactNode {
  const view = useRef<View & HTMLElement>(null);
  const isStill = useReducedMotion();
  useLayoutEffect(() => {
    if (isStill) return;
    const { translateY, scale, duration, bounces } = entrances[entrance];
    const animation = view.current?.animate(
      { offset: 0, opacity: 0, transform: `translateY(${translateY}px) scale(${scale})` },
      { duration, delay, fill: 'backwards', easing: bounces ? curves.bounce : curves.settle },
    );
    return () => animation?.cancel();
  }, [delay, entrance, isStill]);

  return (
    <View ref={view} style={style}>
      {children}
    </View>
  );
}
