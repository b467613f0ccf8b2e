import type { ReactNode } from 'react';

import type { DrawingProps } from '@/components/drawings/Drawing';
import { StyleDrawing } from '@/components/drawings/StyleDrawing';
import { Column, Row } from '@/components/ui/Layout';
import type { HeadView, Sides } from '@/data/drawings/types';
import { nearestStyles } from '@/engine/guidance/card/nearest';
import { nameCard } from '@/engine/guidance/card/sentence';
import { settleCard } from '@/engine/guidance/card/settle';
import { isBeard, isHaircut } from '@/engine/guidance/catalog';
import { isShorter } from '@/engine/guidance/lengths';
import type { BarberCard, HairOrder } from '@/types/barberCard';
import type { FamilyId } from '@/types/family';
import type { StyleId } from '@/types/styleIds';

export interface Sitting {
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

function drawSides({ fade, neckline }: HairOrder): Sides {
  if (!fade) return { fade: 'none', toSkin: false, neckline };
  const { kind, height, shortest } = fade;
  const shapes = {
    fade: height,
    taper: 'taper',
    temple: 'taper',
    drop: 'drop',
    burst: 'burst',
  } as const;
  return { fade: shapes[kind], toSkin: isShorter(shortest, { guard: 1 }), neckline };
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
      {...(settled.haircut && drawSides(settled.haircut))}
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
