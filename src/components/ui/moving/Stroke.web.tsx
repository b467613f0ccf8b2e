import { useLayoutEffect, useRef, type ReactNode } from 'react';

import type { StrokeProps } from './types';

export function Stroke({ length, share, from, duration, ...path }: StrokeProps): ReactNode {
  const line = useRef<SVGPathElement>(null);
  const before = useRef(from);
  useLayoutEffect(() => {
    if (before.current === share) return;
    line.current?.animate(
      { offset: 0, strokeDashoffset: (1 - before.current) * length, strokeOpacity: 1 },
      duration,
    );
    before.current = share;
  }, [duration, length, share]);

  return (
    <path
      {...path}
      ref={line}
      fill="none"
      strokeLinecap="round"
      strokeLinejoin="round"
      strokeDasharray={`${length} ${2 * length}`}
      strokeDashoffset={(1 - share) * length}
      strokeOpacity={share > 0 ? 1 : 0}
    />
  );
}
