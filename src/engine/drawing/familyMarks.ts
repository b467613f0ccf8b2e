import { circle } from '@/data/drawings/canvas';
import { FACE_SHAPES, MEASURED_SPANS } from '@/data/drawings/faceShapes';
import { FRONT_HEAD } from '@/data/drawings/frontHead';
import type { Layer } from '@/data/drawings/types';
import type { FamilyId } from '@/types/family';

import { familyWarp } from './familyWarp';
import { dressed, plainCut, type OwnHair } from './hair';
import { areaPath, toMarks, type Mark, type Warp } from './marks';
import { portrait } from './portrait';

/** Only the ends follow the face, so the lines stay straight. */
export function measuringLines(warp: Warp = (point) => point): Layer[] {
  const spans = MEASURED_SPANS.map(([x1, y1, x2, y2]) => [
    warp({ x: x1, y: y1 }),
    warp({ x: x2, y: y2 }),
  ]);
  const pins = spans.flat().map(({ x, y }) => circle(x, y, 1.9));
  return [
    {
      wire: spans.map((ends) => `M${ends.map(({ x, y }) => `${x} ${y}`).join('L')}`).join(''),
      ink: 'guide',
      width: 0.8,
    },
    { solid: pins.join(''), ink: 'brass', outlined: true, width: 0.6 },
  ];
}

export function familyMarks(familyId: FamilyId, measured = false, own: OwnHair = {}): Mark[] {
  const warp = familyWarp(familyId, 'front');
  const emblem = areaPath(FACE_SHAPES[familyId].emblem);
  const setting: Layer[] = [
    { solid: emblem, ink: 'brass', opacity: 0.8 },
    { wire: emblem, ink: 'accent', width: 0.8 },
  ];
  return [
    ...portrait({
      head: FRONT_HEAD,
      hair: dressed(plainCut(own), 'front', own.texture),
      setting,
      warp,
    }),
    ...toMarks(measured ? measuringLines(warp) : []),
  ];
}
