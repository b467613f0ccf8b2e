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

/** His neck, brows and nose widen but never bend, so he is the same man in every family. */
export function portrait({ head, hair, beard = [], setting = [], warp }: Subject): Mark[] {
  const { behind = [], on = [], over = [] } = hair;
  const outline = areaPath(head.outline, warp);
  const fitted = (layers: readonly Layer[]): Mark[] => toMarks(layers, warp, outline);
  // A line lies under solid hair, so that only its outer edge shows. Light hair is lost without it.
  const rimmed = (layers: readonly Layer[]): Mark[] => {
    const marks = fitted(layers);
    const solid = layers.map((layer) => 'shape' in layer && !layer.ink && !layer.within);
    const rims = marks
      .filter((_, index) => solid[index])
      .map(({ d, fade }): Mark => ({ d, fade, stroke: 'root', width: 1.3 }));
    return [...rims, ...marks];
  };
  const widened = (layers: readonly Layer[], like: Point): Mark[] => {
    if (!warp) return toMarks(layers);
    const growth = (warp(like)[0] / like[0]) ** 0.6;
    return toMarks(layers, (point) => [point[0] * growth, point[1]]);
  };
  return [
    ...toMarks([BACKDROP, ...setting]),
    ...rimmed(behind),
    ...widened(head.bust, JAW_CORNER),
    ...fitted([
      { solid: outline, ink: 'skin', within: 'disc' },
      ...head.shading,
      { wire: outline, within: 'disc' },
      ...head.collar,
    ]),
    ...rimmed(on),
    ...fitted(head.ears),
    ...rimmed(beard),
    ...widened(head.features, TEMPLE),
    ...rimmed(over),
    ...toMarks([RIM]),
  ];
}
