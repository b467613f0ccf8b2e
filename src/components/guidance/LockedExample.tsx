import type { ReactNode } from 'react';

import { StyleDrawing } from '@/components/drawings/StyleDrawing';
import { swatches } from '@/data/palettes/swatches';
import type { GuidanceKind } from '@/types/guidance';

import { PaletteDisc } from './colors/PaletteDisc';
import { SkinMap } from './skin/SkinMap';

// Warm and cool together, as in no real palette.
const SWATCHES = [
  'warmNavy',
  'softTeal',
  'sage',
  'butter',
  'camel',
  'coral',
  'burgundy',
  'plum',
] as const;

/** The same for every face, so nothing of his guidance lies under the blur. */
export function LockedExample({ kind, size }: { kind: GuidanceKind; size: number }): ReactNode {
  switch (kind) {
    case 'haircut':
      return <StyleDrawing familyId="oval" view="side" haircutId="pompadour" size={size} />;
    case 'beard':
      return <StyleDrawing familyId="oval" view="front" beardId="square-full" size={size} />;
    case 'skin':
      return <SkinMap familyId="oval" shineZones={['forehead', 'nose', 'cheeks']} size={size} />;
    case 'color':
      return <PaletteDisc hexes={SWATCHES.map((id) => swatches[id].hex)} size={size} />;
  }
}
