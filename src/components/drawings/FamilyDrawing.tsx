import { useMemo, type ReactElement } from 'react';

import { FAMILY_SITTERS } from '@/data/drawings/sitters';
import { familyMarks } from '@/engine/drawing/familyMarks';
import type { FamilyId } from '@/types/family';

import { Drawing, type DrawingProps } from './Drawing';
import { useSitter } from './useSitter';

interface Props extends DrawingProps {
  familyId: FamilyId;
  measured?: boolean;
}

/** A family's head with its shape in brass, and measuring lines when `measured`. */
export function FamilyDrawing({ familyId, measured, ...frame }: Props): ReactElement {
  const sitter = useSitter(FAMILY_SITTERS[familyId]);
  const marks = useMemo(
    () => familyMarks(familyId, measured, sitter),
    [familyId, measured, sitter],
  );
  return <Drawing marks={marks} figure={sitter} {...frame} />;
}
