import { useMemo, type ReactElement } from 'react';

import { GUIDE_SITTER } from '@/data/drawings/sitters';
import type { FaceView } from '@/data/drawings/types';
import { beardLinesMarks } from '@/engine/drawing/styleMarks';

import { Drawing, type DrawingProps } from './Drawing';
import { useSitter } from './useSitter';

interface Props extends DrawingProps {
  view: FaceView;
}

/** Where a beard's cheek line and neckline run. */
export function BeardLinesDrawing({ view, ...frame }: Props): ReactElement {
  const sitter = useSitter(GUIDE_SITTER);
  const marks = useMemo(() => beardLinesMarks(view, sitter), [view, sitter]);
  return <Drawing marks={marks} figure={sitter} {...frame} />;
}
