import { BLENDS, HAIRLINES, NAPES } from '@/data/drawings/haircuts/clipped';
import { stipple } from '@/data/drawings/textures';
import type { Clipping, FadeStop, Figures, HeadView, Layer } from '@/data/drawings/types';
import type { Point } from '@/types/scan';

import { flipped } from './curve';

/** From the ear to the back of the skull. */
export const SKULL_DEPTH = 50;
const EAR: Record<'side' | 'back', Point> = { side: { x: 0, y: 104 }, back: { x: 50, y: 108 } };
const NAPE: Point = { x: -36, y: 143 };
/** How much scalp the shortest guard still hides. */
const SHADOW = 0.34;

function scalp(view: HeadView, { hairline = 'natural', neckline = 'tapered' }: Clipping): Figures {
  if (view === 'front') return HAIRLINES[hairline].front;
  const nape = NAPES[neckline][view];
  return view === 'side'
    ? `${HAIRLINES[hairline].side} 5,107! 3,96! -8,96! -15,108 ${nape} -58,100! -58,54! -32,31! 26,31!`
    : `= 0,31 26,31! 45,50! 45,89! 38.6,97 ${nape}`;
}

type Level = readonly [height: number, cover: number];

/** How much scalp is hidden at each height, from the crown down. */
function levels(clipping: Clipping): Level[] {
  const { fade = 'none', toSkin, neckline = 'tapered', cover: [top, sides] = [1, 1] } = clipping;
  const { from, to, slope } = BLENDS[fade];
  const edged = neckline !== 'tapered';
  const above: Level[] = [
    [Math.min(54, from - 12), top],
    [Math.min(82, from), sides],
    [from, sides],
  ];
  if (fade === 'none') return [...above, [to, edged ? sides : 0]];
  // A line can only be cut into hair, so an edged neckline keeps some.
  if (edged) return [...above, [to, sides * (toSkin ? 0.36 : 0.56)]];
  if (toSkin) return [...above, [to, 0]];
  const nape = NAPE.y + NAPE.x * slope;
  return [...above, [Math.min(to, nape - 9), SHADOW], [nape, 0]];
}

function burst(
  view: 'side' | 'back',
  shape: Figures,
  { toSkin, neckline = 'tapered' }: Clipping,
): Layer[] {
  const { x, y } = EAR[view];
  const shortest = toSkin ? 0 : SHADOW;
  const fade: FadeStop[] = [
    [x, y, shortest],
    [x - 19, y, shortest],
    [x - 45, y, 1],
  ];
  const ring = { fade, radial: true, within: 'head' } as const;
  // From behind, each half of the scalp fades around its own ear.
  const half = { shape: `${shape.replace('=', '')}! -1,136! -1,31!`, ...ring };
  const rings = view === 'side' ? [{ shape, ...ring }] : [half, { ...half, bend: flipped }];
  const bareNape: Layer = {
    shape,
    ink: 'skin',
    within: 'head',
    fade: [
      [0, 120, 0],
      [0, 142, 1],
    ],
  };
  return neckline === 'tapered' ? [...rings, bareNape] : rings;
}

function graded(view: HeadView, shape: Figures, clipping: Clipping): Layer[] {
  const { slope } = BLENDS[clipping.fade ?? 'none'];
  const fade = levels(clipping).map(([level, cover]): FadeStop => {
    if (view === 'front') return [0, level, cover];
    if (view === 'back') return [0, level + slope * (SKULL_DEPTH - 10), cover];
    const along = (level - 80) / (1 + slope ** 2);
    return [along * slope, 80 + along, cover];
  });
  // Seen from behind, a level line around the skull dips in the middle.
  const radial = view === 'back';
  if (radial) fade.unshift([0, -30, clipping.cover?.[0] ?? 1]);
  const close: Layer = { shape, fade, radial, within: 'head' };
  return clipping.cover ? [close, { ...stipple(shape, 3.4, 0.8), fade, radial }] : [close];
}

/** The hair that lies close to the skull, with its fade and neckline. */
export function clipped(view: HeadView, clipping: Clipping): Layer[] {
  const { fade, neckline } = clipping;
  const shape = scalp(view, clipping);
  if (view === 'front') return graded(view, shape, clipping);
  const close = (fade === 'burst' ? burst : graded)(view, shape, clipping);
  if (neckline !== 'blocked' && neckline !== 'rounded') return close;
  const line = `${view === 'back' ? '= ' : ''}${NAPES[neckline][view]}`;
  return [...close, { line, ink: 'root', width: 0.9, within: 'head' }];
}
