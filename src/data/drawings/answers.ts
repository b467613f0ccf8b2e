import type { Answer } from '@/types/hairProfile';

import { FULL_BEARDS } from './beards/full';
import { patch, stubble } from './beards/stubble';
import { circle } from './canvas';
import { BARE_HEAD, NEUTRAL_CUT } from './haircuts/neutral';
import { SHORT_CUTS } from './haircuts/short';
import { strands } from './textures';
import type { Haircut, HeadView, Layer } from './types';

export type DrawnTopic = 'hairline' | 'crown' | 'beardGrowth' | 'neck';

interface Example {
  view: HeadView;
  /** Without it he keeps his plain cut. */
  cut?: Haircut;
  /** Whatever lies on his skin or shows through his hair. */
  detail?: readonly Layer[];
}

const RECEDED: Haircut = {
  clipping: { hairline: 'horseshoe', fade: 'taper' },
  drawnAs: { curly: 'coily' },
  front: {
    on: [
      { shape: '= 0,29 22,33 38.6,48 44,70 42,90! 36,72 33,56 27,44.6 17,44 9,52 0,55' },
      ...strands(
        '-30,42 -27,39 -22,36; -9,48 -12,40 -10,32; 0,53 0,42 2,30; 9,48 13,40 14,33; 31,43 29,40 25,37',
        11,
      ),
    ],
  },
  side: {},
  back: {},
};

const THINNING: Layer[] = [
  {
    solid: circle(3, 60, 27),
    ink: 'skin',
    radial: true,
    within: 'head',
    fade: [
      [3, 60, 1],
      [3, 71, 0.94],
      [3, 87, 0],
    ],
  },
  {
    comb: '-2,56 -8,53 -14,54; 4,54 5,49 2,44; 9,60 15,59 20,56; 5,66 8,71 12,75; -2,64 -7,68 -9,74',
    count: 9,
    ink: 'hair',
    width: 0.8,
  },
];

const PATCHES = `= 0,125.4 8,124.8 16,131! 0,131.6; = 0,144 coils 10,146 15,154 8,161 0,162; = 38,102! 43,102! 41,122! coils 35,118;
  -36,131 coils -28,130 -23,139 -26,148 -35,143; 35,133 coils 29,135 23,143 25,150 34,144`;

// Larger than life, since the picture is a thumb wide.
const BUMPS = [
  circle(-4, 143, 4.2),
  circle(8, 152, 4.8),
  circle(-8, 156, 4),
  circle(21, 160, 4.2),
  circle(3, 165, 4),
  circle(16, 172, 4.2),
].join('');

/** A picture of each answer to the profile's questions that no style shows. */
export const EXAMPLES: { [Topic in DrawnTopic]: Record<Answer<Topic>, Example> } = {
  hairline: {
    full: { view: 'front', cut: NEUTRAL_CUT },
    receding: { view: 'front', cut: RECEDED },
    bald: { view: 'front', cut: BARE_HEAD },
  },
  crown: {
    full: { view: 'back', cut: SHORT_CUTS['crew-cut'] },
    thinning: { view: 'back', cut: SHORT_CUTS['crew-cut'], detail: THINNING },
  },
  beardGrowth: {
    light: { view: 'front', detail: stubble('front', 0.18, 4) },
    patchy: { view: 'front', detail: [...stubble('front', 0.16, 3.4), ...patch(PATCHES, 0.4)] },
    full: { view: 'front', detail: FULL_BEARDS['natural-beard'].front },
  },
  neck: {
    clear: { view: 'side' },
    bumps: { view: 'side', detail: [{ solid: BUMPS, ink: 'sore' }] },
  },
};
