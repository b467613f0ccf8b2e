import type { ReactNode } from 'react';

import { FamilyDrawing } from '@/components/drawings/FamilyDrawing';
import { SceneDrawing } from '@/components/drawings/SceneDrawing';
import { StyleDrawing } from '@/components/drawings/StyleDrawing';
import { PaletteDisc } from '@/components/guidance/colors/PaletteDisc';
import { swatches } from '@/data/palettes/swatches';
import { useScans } from '@/state/scan/library';
import type { FamilyId } from '@/types/family';

import type { PaywallReason } from '../paywallLink';

export const useDrawnFamily = (): FamilyId => useScans(({ latest }) => latest?.familyId ?? 'oval');

const SAMPLES = ['camel', 'cognac', 'oxblood', 'navy', 'slate', 'pine', 'sage', 'sand'] as const;

/** The thing he tapped, on his family's outline. Its styles and colors are not his guidance. */
export function ReasonDrawing({
  reason,
  size,
}: {
  reason: PaywallReason;
  size: number;
}): ReactNode {
  const head = { familyId: useDrawnFamily(), size };
  switch (reason) {
    case 'plan':
      return <StyleDrawing {...head} view="front" haircutId="side-part" beardId="short-boxed" />;
    case 'haircut':
      return <StyleDrawing {...head} view="front" haircutId="quiff" />;
    case 'beard':
      return <StyleDrawing {...head} view="front" haircutId="crew-cut" beardId="rounded-full" />;
    case 'skin':
      return <StyleDrawing {...head} view="front" haircutId="buzz-fade" />;
    case 'color':
      return <PaletteDisc hexes={SAMPLES.map((name) => swatches[name].hex)} size={size} />;
    case 'scan':
      return <FamilyDrawing {...head} measured />;
    case 'reminders':
      return <SceneDrawing scene="routine" size={size} />;
    default:
      return <SceneDrawing scene={reason} size={size} />;
  }
}
