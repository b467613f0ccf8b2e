import { BACKDROP, RIM } from '@/data/drawings/canvas';
import type { HairLayers, Head, Layer } from '@/data/drawings/types';

import { areaPath, toMarks, type Mark, type Warp } from './marks';

interface Sitter {
  head: Head;
  hair: HairLayers;
  beard?: readonly Layer[];
  /** Drawn on the disc, behind him. */
  setting?: readonly Layer[];
  warp?: Warp;
}

const JAW_CORNER = [33, 138] as const;

/** His brows and nose are left unwarped, so he is the same man in every family. */
export function portrait({ head, hair, beard = [], setting = [], warp }: Sitter): Mark[] {
  const { behind = [], on, over = [] } = hair;
  const outline = areaPath(head.outline, warp);
  const fitted = (layers: readonly Layer[]): Mark[] => toMarks(layers, warp, outline);
  // A wider jaw needs a wider neck under it, or it reads as jowls.
  const build = warp ? (warp(JAW_CORNER)[0] / JAW_CORNER[0]) ** 0.6 : 1;
  return [
    ...toMarks([BACKDROP, ...setting]),
    ...fitted(behind),
    ...toMarks(head.bust, warp && ((point) => [point[0] * build, point[1]])),
    ...fitted([
      { solid: outline, ink: 'skin', within: 'disc' },
      ...head.shading,
      { wire: outline, within: 'disc' },
      ...head.collar,
      ...on,
      ...head.ears,
      ...beard,
    ]),
    ...toMarks(head.features),
    ...fitted(over),
    ...toMarks([RIM]),
  ];
}
