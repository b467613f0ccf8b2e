import { useMemo, type ReactElement } from 'react';

import { styleMarks, type StyleSitting } from '@/engine/drawing/styleMarks';

import { Drawing, type DrawingProps } from './Drawing';

type Props = DrawingProps & StyleSitting;

/** A haircut, a beard or both on a family's head. It loads every style: keep it off the launch path. */
export function StyleDrawing({
  familyId,
  view,
  haircutId,
  beardId,
  ...frame
}: Props): ReactElement {
  const marks = useMemo(
    () => styleMarks({ familyId, view, haircutId, beardId }),
    [familyId, view, haircutId, beardId],
  );
  return <Drawing marks={marks} {...frame} />;
}
