import type { ReactNode } from 'react';

import type { DrawingProps } from '@/components/drawings/Drawing';
import { StyleDrawing } from '@/components/drawings/StyleDrawing';
import { Column, Row } from '@/components/ui/Layout';
import type { HeadView } from '@/data/drawings/types';
import { isBeard, isHaircut, nameStyles, plainCutFor } from '@/engine/guidance/catalog';
import { useHairProfile } from '@/state/guidance/hairProfile';
import { useLook } from '@/state/guidance/look';
import type { FamilyId } from '@/types/family';
import type { StyleId } from '@/types/styleIds';

export interface Sitting {
  /** A cut, a beard or one of each. */
  styleIds: readonly StyleId[];
  familyId: FamilyId;
}

/** Without a cut of its own, the head wears hair like his, where that is known. */
export function StylePortrait({
  styleIds,
  ...drawing
}: Sitting & DrawingProps & { view: HeadView }): ReactNode {
  const profile = useHairProfile();
  const kept = useLook().haircut;
  return (
    <StyleDrawing
      haircutId={styleIds.find(isHaircut) ?? kept ?? plainCutFor(profile)}
      beardId={styleIds.find(isBeard)}
      {...drawing}
    />
  );
}

export function FrontAndSide(sitting: Sitting): ReactNode {
  return (
    <Row gap="md">
      {(['front', 'side'] as const).map((view) => (
        <Column key={view} fill>
          <StylePortrait
            {...sitting}
            view={view}
            label={`${nameStyles(sitting.styleIds)}, from the ${view}`}
          />
        </Column>
      ))}
    </Row>
  );
}
