import type { ReactNode } from 'react';

import { Drawing, type DrawingProps } from '@/components/drawings/Drawing';
import { useSitter } from '@/components/drawings/useSitter';
import { box } from '@/data/drawings/canvas';
import { GUIDE_SITTER } from '@/data/drawings/sitters';
import { familyWarp } from '@/engine/drawing/familyWarp';
import { toMarks } from '@/engine/drawing/marks';
import { styleMarks } from '@/engine/drawing/styleMarks';
import type { FamilyId } from '@/types/family';
import type { SkinZone } from '@/types/guidance';

const AREAS: [zone: SkinZone, x: number, y: number, width: number, height: number][] = [
  ['forehead', 0, 72, 48, 12],
  ['nose', 0, 102, 7, 18],
  ['cheeks', -24, 112, 16, 14],
  ['cheeks', 24, 112, 16, 14],
];

interface SkinMapProps extends DrawingProps {
  familyId: FamilyId;
  shineZones: readonly SkinZone[];
}

/** Outlines where the skin was read, and fills the places that shine. */
export function SkinMap({ familyId, shineZones, ...frame }: SkinMapProps): ReactNode {
  const sitter = useSitter(GUIDE_SITTER);
  const warp = familyWarp(familyId, 'front');
  const areas = AREAS.flatMap(([zone, centerX, centerY, width, height]) => {
    const { x, y } = warp({ x: centerX, y: centerY });
    const outline = box(x - width / 2, y - height / 2, width, height, Math.min(width, height) / 2);
    return toMarks([
      { solid: outline, ink: 'guide', opacity: shineZones.includes(zone) ? 0.5 : 0 },
      { wire: outline, ink: 'guide', width: 1.3, dashed: true },
    ]);
  });
  return (
    <Drawing
      marks={[...styleMarks({ familyId, view: 'front' }, sitter), ...areas]}
      figure={sitter}
      {...frame}
    />
  );
}
