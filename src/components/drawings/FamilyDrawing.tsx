import { useMemo, type ReactElement } from 'react';

import { familyMarks } from '@/engine/drawing/familyMarks';
import type { FamilyId } from '@/types/family';

import { Drawing, type DrawingProps } from './Drawing';

interface Props extends DrawingProps {
  familyId: FamilyId;
  measured?: boolean;
}

/** A family's head with its shape in brass, and measuring lines when `measured`. */
export function FamilyDrawing({ familyId, measured, ...frame }: Props): ReactElement {
  const marks = useMemo(() => familyMarks(familyId, measured), [familyId, measured]);
  return <Drawing marks={marks} {...frame} />;
}
