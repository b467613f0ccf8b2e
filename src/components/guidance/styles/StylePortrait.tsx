import type { ReactNode } from 'react';

import type { DrawingProps } from '@/components/drawings/Drawing';
import { StyleDrawing } from '@/components/drawings/StyleDrawing';
import { Column, Row } from '@/components/ui/Layout';
import type { HeadView } from '@/data/drawings/types';
import { sidesOf } from '@/engine/drawing/restyle';
import { nearestStyles } from '@/engine/guidance/card/nearest';
import { nameCard } from '@/engine/guidance/card/sentence';
import { settleCard } from '@/engine/guidance/card/settle';
import { isBeard, isHaircut } from '@/engine/guidance/catalog';
import type { BarberCard } from '@/types/barberCard';
import type { FamilyId } from '@/types/family';
import type { StyleId } from '@/types/styleIds';

interface Sitting {
  /** A cut, a beard or one of each. */
  styleIds: readonly StyleId[];
  familyId: FamilyId;
}

export function StylePortrait({
  styleIds,
  ...drawing
}: Sitting & DrawingProps & { view: HeadView }): ReactNode {
  return (
    <StyleDrawing
      haircutId={styleIds.find(isHaircut)}
      beardId={styleIds.find(isBeard)}
      {...drawing}
    />
  );
}

interface CardSitting {
  card: BarberCard;
  familyId: FamilyId | null;
}

/** The figure wears the card's own fade and neckline, so that it agrees with the words. */
export function CardPortrait({
  card,
  familyId,
  view = card.haircut ? 'side' : 'front',
  ...drawing
}: CardSitting & DrawingProps & { view?: HeadView }): ReactNode {
  const settled = settleCard(card);
  return (
    <StyleDrawing
      familyId={familyId ?? 'oval'}
      view={view}
      {...nearestStyles(settled)}
      {...(settled.haircut && sidesOf(settled.haircut))}
      {...drawing}
    />
  );
}

export function CardPortraits(sitting: CardSitting): ReactNode {
  const views: HeadView[] = sitting.card.haircut ? ['front', 'side', 'back'] : ['front', 'side'];
  return (
    <Row gap="sm">
      {views.map((view) => (
        <Column key={view} fill>
          <CardPortrait
            {...sitting}
            view={view}
            label={`${nameCard(sitting.card)}, from the ${view}`}
          />
        </Column>
      ))}
    </Row>
  );
}
