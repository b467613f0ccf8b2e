import { stipple } from '../textures';
import type { Beard, FaceView, Figures, Layer } from '../types';
import { CHEEK_LINE, CHEVRON, FRONT_LIPS, INTO_SIDEBURN, SIDE_LIPS } from './parts';

const GROWTH = {
  front: `= 0,162 30,150 44,120   ${CHEEK_LINE.front}; ${FRONT_LIPS}`,
  side: `${CHEEK_LINE.side} ${SIDE_LIPS} 52,160! 24,166! 12,157 3,143 1.4,130 3.6,116`,
};

export const stubble = (view: FaceView, opacity: number, gap: number): Layer[] => [
  {
    shape: GROWTH[view],
    fade: [
      [0, 92, 0],
      [0, 108, opacity],
    ],
    within: 'head',
  },
  { ...stipple(GROWTH[view], gap, 0.3 + opacity * 0.7), fade: INTO_SIDEBURN },
];

export const patch = (area: Figures, opacity = 0.5): Layer[] => [
  { shape: area, ink: 'stubble', opacity, within: 'head' },
  stipple(area, 1.7, 0.8),
];

export const STUBBLE_BEARDS = {
  'clean-shaven': { front: [], side: [] },
  'light-stubble': { front: stubble('front', 0.19, 3), side: stubble('side', 0.19, 3) },
  'heavy-stubble': { front: stubble('front', 0.54, 2.1), side: stubble('side', 0.54, 2.1) },
  beardstache: {
    front: [...stubble('front', 0.28, 2.5), ...CHEVRON.front],
    side: [...stubble('side', 0.28, 2.5), ...CHEVRON.side],
  },
  'stubble-goatee': {
    front: patch(
      `= 0,125.4 8,124.8 15,128.4 18,136! 12,133 0,131.6; = 0,139.6 4.6,139.4! 4,145 10,146 17,141! 16,152 10,159 0,161`,
    ),
    side: patch(
      `49,123.6! 52,131.6! 45,132 36,137! 38,129.6 43,125.4; 49,139.4! 52,160! 33,162! 32,152 35,142! 40,146.6 44,144.6 43.6,139.6!`,
    ),
  },
} satisfies Record<string, Beard>;
