import type { Fade, Figures, FaceView, Layer } from '../types';

/** The top of a full beard, from the sideburn to under the nose. */
export const CHEEK_LINE: Record<FaceView, Figures> = {
  front: '42,92! 38,92! 37.4,105 34,116 26,124 17.6,127! 9,123.6 0,124.4',
  side: '3.6,92! 14.4,92! 14,104 18,115 27,122.6 37.6,126.4! 43.6,123.6 49.2,122.8!',
};

/** A beard thins toward the ear, so that it meets any haircut without a seam. */
export const INTO_SIDEBURN: Fade = [
  [0, 92, 0],
  [0, 110, 1],
];

/** The bare skin under the mustache: a hole from the front, a notch from the side. */
export const FRONT_LIPS = '= 0,132.4 5,132.4 12.6,134.4! 8,137.8 3.6,138.4 0,138';
export const SIDE_LIPS = '51.6,127 52,132.4! 46,132.6 40,134.6! 44,137.4 48.6,138!';

export function whiskers(guides: Figures, count: number, pieces = 1): Layer[] {
  return [
    { comb: guides, count: count + 3, pieces, ink: 'gloss', width: 1.3 },
    { comb: guides, count, pieces, width: 0.55 },
  ];
}

export const CHEVRON: Record<FaceView, Layer[]> = {
  front: [
    { shape: '= 0,124! 6,122.8 13,125.4 18.4,130.6 20.6,137! 12,135.6 5,134.8 0,134!' },
    {
      strokes:
        '= 2.6,125 4,127.6 4.6,132; = 7,125 9.4,128 10.6,132.4; = 12,126.6 14.8,130 16.4,133.4',
      width: 0.55,
    },
  ],
  side: [
    { shape: '48.8,122! 53.2,126.6 54.4,135! 45,135.4 34.6,137.4! 37,129.6 42.4,123.8' },
    {
      strokes: '48.6,124.6 50.2,127.6 50.6,132; 46,125 45.8,128 45,132.4; 43,126.6 41,130 40,133.4',
      width: 0.55,
    },
  ],
};
