import { BARE_HEAD, NEUTRAL_COILS, NEUTRAL_CUT } from '@/data/drawings/haircuts/neutral';
import type { Sitter } from '@/data/drawings/sitters';
import { coils, curls } from '@/data/drawings/textures';
import type { Figures, Haircut, HairLayers, HeadView, Layer } from '@/data/drawings/types';
import type { Texture } from '@/types/hairProfile';

import { clipped } from './clipping';
import type { Warp } from './marks';

/** What grows on the sitter's head, whatever the cut. */
export type OwnHair = Pick<Sitter, 'texture' | 'bald'>;

/** For drawings that are about the face or the beard. */
export function plainCut({ bald, texture }: OwnHair): Haircut {
  if (bald) return BARE_HEAD;
  return texture === 'coily' ? NEUTRAL_COILS : NEUTRAL_CUT;
}

/** A solid body of hair, as against its strands or a fade. */
export const isMass = (layer: Layer): boolean => 'shape' in layer && !layer.ink && !layer.fade;

export function bent(layer: Layer, warp: Warp): Layer {
  const { bend } = layer;
  return { ...layer, bend: bend ? (point) => warp(bend(point)) : warp };
}

const rippled: Warp = ({ x, y }) => ({
  x: x + 1.1 * Math.sin(y / 4.6),
  y: y + 1.2 * Math.sin(x / 5),
});
/** Coily hair shows less of its length. */
const shrunk: Warp = ({ x, y }) => ({ x, y: y < 36 ? 36 - (36 - y) * 0.65 : y });

/** The area that a comb's guides sweep. */
function swept(guides: Figures): Figures {
  const lines = guides.split(';').map((guide) => guide.trim().split(/\s+/));
  const [first = [], ...others] = lines;
  const last = others.pop() ?? [];
  const ends = others.map((line) => line.at(-1));
  const starts = others.map((line) => line[0]);
  return `${[...first, ...ends, ...last.reverse(), ...starts.reverse()].join('! ')}!`;
}

/** Redraws combed, straight hair in another texture. */
export function retextured(
  layers: readonly Layer[],
  texture: Texture = 'straight',
): readonly Layer[] {
  if (texture === 'straight') return layers;
  const grown = texture === 'coily' ? layers.map((layer) => bent(layer, shrunk)) : layers;
  return grown.flatMap((layer): Layer | Layer[] => {
    if (texture === 'wavy') {
      if ('comb' in layer) return { ...layer, wavy: true };
      return isMass(layer) ? bent(layer, rippled) : layer;
    }
    if ('shape' in layer && isMass(layer))
      return { ...layer, edge: texture === 'curly' ? 'curls' : 'coils' };
    if (!('comb' in layer)) return layer;
    // Strands come in pairs, and one of the two is enough to place the curls.
    if (layer.ink) return [];
    const motifs = (texture === 'curly' ? curls : coils)(swept(layer.comb));
    return motifs.map((motif) => ({ ...motif, bend: layer.bend }));
  });
}

/** One view of a cut, whole. A cut drawn as curls, coils or stubble ignores `texture`. */
export function dressed(cut: Haircut, view: HeadView, texture: Texture = 'straight'): HairLayers {
  const { behind = [], on = [], over = [] } = cut[view];
  const combed = [cut.front.on, cut.front.over].flat().some((layer) => layer && 'comb' in layer);
  const worn = combed ? (cut.drawnAs?.[texture] ?? texture) : 'straight';
  const hairline = combed && texture === 'coily' ? 'edged' : undefined;
  const close = cut.clipping ? clipped(view, { hairline, ...cut.clipping }) : [];
  return {
    behind: retextured(behind, worn),
    on: [...close, ...retextured(on, worn)],
    over: retextured(over, worn),
  };
}

/** A beard keeps its outline in every texture. Only its whiskers coil. */
export function groomed(beard: readonly Layer[], texture?: Texture): readonly Layer[] {
  if (texture !== 'coily') return beard;
  return beard.map((layer) =>
    'comb' in layer
      ? { scatter: swept(layer.comb), motif: 'coil', gap: 4.4, ink: layer.ink, width: layer.width }
      : layer,
  );
}
