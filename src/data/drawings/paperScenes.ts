import { box, circle } from './canvas';
import { piece, tint, wire, type Prop } from './objects';
import type { Layer } from './types';

const FOLD = piece('M16 -54v20q0 4 4 4h20Z', 'brass');
const TEAR = 'l-11 6l-9 -9l-12 10l-10 -9l-13 8l-11 -10';
const SHEET: Layer[] = [
  { ...piece('M-40 50V-50q0 -4 4 -4h52l24 24V50q0 4 -4 4h-72q-4 0 -4 -4Z', 'paper'), width: 2.2 },
  { ...FOLD, width: 2.2 },
  wire('M-26 -28h28', 'line', 3.6),
  wire('M-26 -8h50M-26 8h50M-26 24h30', 'brass', 3),
];

export const PAPER_SCENES = {
  import: [
    {
      layers: [
        piece(box(2, 42, 64, 116, 11), 'hair'),
        tint(box(6, 46, 56, 108, 8), 'paper'),
        tint(box(26, 50, 16, 4.6, 2.3), 'hair'),
        tint(circle(34, 92, 19), 'brass'),
        wire('M25 92l7 7l12 -14', 'line', 2.8),
        wire('M18 124h32M18 133h22', 'brass', 1.8),
      ],
    },
    { layers: SHEET, transform: 'translate(-44 116) rotate(-9) scale(0.62)' },
    { layers: [wire('M-50 68Q-40 44 -10 54M-17 44l8 10.4l-12 5', 'accent', 3)] },
  ],
  damaged: [
    {
      transform: 'translate(-3 92) rotate(-7)',
      layers: [
        piece(`M-40 4V-50q0 -4 4 -4h52l24 24V4${TEAR}Z`, 'paper'),
        FOLD,
        wire('M-26 -32h28', 'line', 2.6),
        wire('M-26 -16h50', 'brass', 2),
      ],
    },
    {
      transform: 'translate(4 106) rotate(6)',
      layers: [
        piece(`M-40 4V50q0 4 4 4h72q4 0 4 -4V4${TEAR}Z`, 'paper'),
        wire('M-26 24h50M-26 38h30', 'brass', 2),
      ],
    },
    { layers: [wire('M52 98l12 -1M50 86l9 -7M52 110l10 5', 'accent', 1.8)] },
  ],
  photo: [
    {
      layers: [piece(box(-44, -54, 88, 108, 4), 'brass')],
      transform: 'translate(8 101) rotate(9)',
    },
    {
      transform: 'translate(-5 99) rotate(-6)',
      layers: [
        piece(box(-44, -54, 88, 108, 4), 'paper'),
        piece(box(-36, -46, 72, 76, 1), 'disc'),
        {
          line: '-27,30 -21,19 -8,13! -8,6! -15,-12 -11,-29 0,-33 11,-29 15,-12 8,6! 8,13! 21,19 27,30',
          width: 1.5,
          dashed: true,
        },
        wire('M-22 42h30', 'brass', 2),
      ],
    },
  ],
} satisfies Record<string, readonly Prop[]>;
