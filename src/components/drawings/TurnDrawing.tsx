import { useMemo, type ReactElement } from 'react';

import { turnMarks, type Turn } from '@/engine/drawing/turnMarks';

import { Drawing, type DrawingProps } from './Drawing';

interface Props extends DrawingProps {
  view: Turn;
}

/** A pose of the scan as he sees it in a mirror: `left` points the nose to the screen's left. */
export function TurnDrawing({ view, ...frame }: Props): ReactElement {
  const marks = useMemo(() => turnMarks(view), [view]);
  return <Drawing marks={marks} {...frame} />;
}
