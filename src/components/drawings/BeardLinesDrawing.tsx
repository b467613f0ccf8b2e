import { useMemo, type ReactElement } from 'react';

import type { HeadView } from '@/data/drawings/types';
import { beardLinesMarks } from '@/engine/drawing/styleMarks';

import { Drawing, type DrawingProps } from './Drawing';

interface Props extends DrawingProps {
  view: HeadView;
}

/** Where a beard's cheek line and neckline run. */
export function BeardLinesDrawing({ view, ...frame }: Props): ReactElement {
  const marks = useMemo(() => beardLinesMarks(view), [view]);
  return <Drawing marks={marks} {...frame} />;
}
