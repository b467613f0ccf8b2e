import { BACKDROP, RIM } from '@/data/drawings/canvas';
import type { HairLayers, Head, Layer } from '@/data/drawings/types';

import { toMarks, unwarped, type Mark, type Warp } from './marks';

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
export function portrait({
  head,
  hair,
  beard = [],
  setting = [],
  warp = unwarped,
}: Sitter): Mark[] {
  const { behind = [], on, over = [] } = hair;
  const fitted = (layers: readonly Layer[]): Mark[] => toMarks(layers, warp, head.outline);
  // A wider jaw needs a wider neck under it, or it reads as jowls.
  const build = (warp(JAW_CORNER)[0] / JAW_CORNER[0]) ** 0.6;
  return [
    ...toMarks([BACKDROP, ...setting]),
    ...fitted(behind),
    ...toMarks(head.bust, ([x, y]) => [x * build, y]),
    ...fitted([
      { shape: head.outline, ink: 'skin', within: 'disc' },
      ...head.shading,
      { contour: head.outline, within: 'disc' },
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
