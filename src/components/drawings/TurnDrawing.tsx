import { useMemo, type ReactElement } from 'react';

import { GUIDE_SITTER } from '@/data/drawings/sitters';
import { turnMarks, type Turn } from '@/engine/drawing/turnMarks';

import { Drawing, type DrawingProps } from './Drawing';
import { useSitter } from './useSitter';

interface Props extends DrawingProps {
  view: Turn;
}

/** A pose of the scan as he sees it in a mirror: `left` points the nose to the screen's left. */
export function TurnDrawing({ view, ...frame }: Props): ReactElement {
  const sitter = useSitter(GUIDE_SITTER);
  const marks = useMemo(() => turnMarks(view, sitter), [view, sitter]);
  return <Drawing marks={marks} figure={sitter} {...frame} />;
}
