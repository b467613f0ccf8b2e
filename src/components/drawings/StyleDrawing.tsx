import { useMemo, type ReactElement } from 'react';

import { GUIDE_SITTER } from '@/data/drawings/sitters';
import { STYLE_SITTERS } from '@/data/drawings/styleSitters';
import type { Likeness } from '@/engine/drawing/likeness';
import { styleMarks, type StyleSitting } from '@/engine/drawing/styleMarks';

import { Drawing, type DrawingProps } from './Drawing';
import { useSitter } from './useSitter';

interface Props extends DrawingProps, StyleSitting {
  /** Shown in place of what the user's profile says. */
  figure?: Likeness;
}

/** A haircut, a beard or both on a family's head. It loads every style: keep it off the launch path. */
export function StyleDrawing({
  familyId,
  view,
  haircutId,
  beardId,
  fade,
  toSkin,
  neckline,
  figure,
  ...frame
}: Props): ReactElement {
  const styleId = haircutId ?? beardId;
  const sitter = useSitter(styleId ? STYLE_SITTERS[styleId] : GUIDE_SITTER, figure);
  const { texture, bald } = sitter;
  const marks = useMemo(
    () =>
      styleMarks({ familyId, view, haircutId, beardId, fade, toSkin, neckline }, { texture, bald }),
    [familyId, view, haircutId, beardId, fade, toSkin, neckline, texture, bald],
  );
  return <Drawing marks={marks} figure={sitter} {...frame} />;
}
