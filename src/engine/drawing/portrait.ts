import { BACKDROP, RIM } from '@/data/drawings/canvas';
import type { HairLayers, Head, Layer } from '@/data/drawings/types';

import type { Point } from './curve';
import { areaPath, toMarks, type Mark, type Warp } from './marks';

interface Subject {
  head: Head;
  hair: HairLayers;
  beard?: readonly Layer[];
  /** Drawn on the disc, behind him. */
  setting?: readonly Layer[];
  warp?: Warp;
}

const JAW_CORNER: Point = [33, 138];
const TEMPLE: Point = [42, 86];

/** Lays a line under solid hair, so that only its outer edge shows. Light hair is lost without it. */
function rimmed(marks: readonly Mark[]): Mark[] {
  const rims = marks
    .filter(({ fill, clip }) => fill === 'hair' && !clip)
    .map(({ d, fade }): Mark => ({ d, fade, stroke: 'root', width: 1.2 }));
  return [...rims, ...marks];
}

/** His neck, brows and nose widen but never bend, so he is the same man in every family. */
export function portrait({ head, hair, beard = [], setting = [], warp }: Subject): Mark[] {
  const { behind = [], on = [], over = [] } = hair;
  const outline = areaPath(head.outline, warp);
  const fitted = (layers: readonly Layer[]): Mark[] => toMarks(layers, warp, outline);
  const widened = (layers: readonly Layer[], like: Point): Mark[] => {
    if (!warp) return toMarks(layers);
    const growth = (warp(like)[0] / like[0]) ** 0.6;
    return toMarks(layers, (point) => [point[0] * growth, point[1]]);
  };
  return [
    ...toMarks([BACKDROP, ...setting]),
    ...rimmed(fitted(behind)),
    ...widened(head.bust, JAW_CORNER),
    ...fitted([
      { solid: outline, ink: 'skin', within: 'disc' },
      ...head.shading,
      { wire: outline, within: 'disc' },
      ...head.collar,
    ]),
    ...rimmed(fitted(on)),
    ...fitted(head.ears),
    ...rimmed(fitted(beard)),
    ...widened(head.features, TEMPLE),
    ...rimmed(fitted(over)),
    ...toMarks([RIM]),
  ];
}
