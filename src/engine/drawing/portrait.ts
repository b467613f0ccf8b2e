import { BACKDROP } from '@/data/drawings/canvas';
import type { HairLayers, Head, Layer } from '@/data/drawings/types';

import { toMarks, type Mark, type Warp } from './marks';

interface Sitter {
  head: Head;
  hair: HairLayers;
  beard?: readonly Layer[];
  warp?: Warp;
}

export function portrait({ head, hair, beard = [], warp }: Sitter): Mark[] {
  const layers: Layer[] = [
    { shape: head.outline, ink: 'skin', within: 'disc' },
    ...head.shading,
    { contour: head.outline, within: 'disc' },
    ...head.collar,
    ...hair.on,
    ...head.ears,
    ...beard,
    ...head.features,
    ...(hair.over ?? []),
  ];
  return [
    ...toMarks([BACKDROP, ...(hair.behind ?? [])], warp),
    ...toMarks(head.bust),
    ...toMarks(layers, warp, head.outline),
  ];
}
