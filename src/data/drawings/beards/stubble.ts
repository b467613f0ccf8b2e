import { stipple } from '../textures';
import type { Beard, FaceView, Layer } from '../types';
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

export const STUBBLE_BEARDS = {
  'clean-shaven': { front: [], side: [] },
  'light-stubble': { front: stubble('front', 0.15, 3), side: stubble('side', 0.15, 3) },
  'heavy-stubble': { front: stubble('front', 0.54, 2.1), side: stubble('side', 0.54, 2.1) },
  beardstache: {
    front: [...stubble('front', 0.28, 2.5), ...CHEVRON.front],
    side: [...stubble('side', 0.28, 2.5), ...CHEVRON.side],
  },
} satisfies Record<string, Beard>;
