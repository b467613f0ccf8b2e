import { BACKDROP, RIM } from '@/data/drawings/canvas';
import type { HairLayers, Head, Layer } from '@/data/drawings/types';
import type { Point } from '@/types/scan';

import { widening } from './familyWarp';
import { areaPath, toMarks, type Mark, type Warp } from './marks';

interface Subject {
  head: Head;
  hair: HairLayers;
  beard?: readonly Layer[];
  /** Drawn on the disc, behind him. */
  setting?: readonly Layer[];
  warp?: Warp;
}

interface BareHead extends Record<'bust' | 'skin' | 'ears' | 'features', Mark[]> {
  outline: string;
}

const TEMPLE: Point = { x: 42, y: 86 };

/** His neck, brows and nose widen but never bend, so he is the same man in every family. */
function bareHead(head: Head, warp?: Warp): BareHead {
  const outline = areaPath(head.outline, warp);
  const skin: Layer[] = [
    { solid: outline, ink: 'skin', within: 'disc' },
    ...head.shading,
    { wire: outline, within: 'disc' },
    ...head.collar,
  ];
  return {
    outline,
    bust: toMarks(head.bust, warp && widening(warp)),
    skin: toMarks(skin, warp, outline),
    ears: toMarks(head.ears, warp),
    features: toMarks(head.features, warp && widening(warp, TEMPLE)),
  };
}

// A list of styles shares one head. A warp belongs to one family and view, so it names the head too.
const bareHeads = new WeakMap<Warp | Head, BareHead>();

export function portrait({ head, hair, beard, setting = [], warp }: Subject): Mark[] {
  const bare = bareHeads.get(warp ?? head) ?? bareHead(head, warp);
  bareHeads.set(warp ?? head, bare);
  // A line lies under solid hair, so that only its outer edge shows. Light hair is lost without it.
  const rimmed = (layers: readonly Layer[] = []): Mark[] => {
    const marks = toMarks(layers, warp, bare.outline);
    const solid = layers.map((layer) => 'shape' in layer && !layer.ink && !layer.within);
    const rims = marks
      .filter((_, index) => solid[index])
      .map(({ d, fade }): Mark => ({ d, fade, stroke: 'root', width: 1.3 }));
    return [...rims, ...marks];
  };
  return [
    ...toMarks([BACKDROP, ...setting]),
    ...rimmed(hair.behind),
    ...bare.bust,
    ...bare.skin,
    ...rimmed(hair.on),
    ...bare.ears,
    ...rimmed(beard),
    ...bare.features,
    ...rimmed(hair.over),
    ...toMarks([RIM]),
  ];
}
