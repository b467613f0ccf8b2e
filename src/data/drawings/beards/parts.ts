import type { Figures, HeadView, Layer } from '../types';

/** The top of a full beard. From the front it ends under the nose; from the side it starts at the ear. */
export const CHEEK_LINE: Record<HeadView, Figures> = {
  front: '38,100! 35.6,113 27,122.6 17,126! 9,123.2 0,124',
  side: '4.4,100! 13.4,100! 16,112 26,121.6 38,125! 44,123 49.4,122.6!',
};

/** The bare skin of the lips, cut out of a beard. */
export const FRONT_LIPS = '= 0,131.6 7,131.8 14,134.6! 10,139.6 4.6,140.2 0,139.4';
export const SIDE_LIPS = '52,127 52.4,131.6! 45,132 38.6,134.6! 42,139 48,139.6!';

export const CHEVRON: Record<HeadView, Layer[]> = {
  front: [
    { shape: '= 0,123.6! 6,122.4 14,125.4 19,131 20.4,136.4! 12,133.6 5,132.6 0,131.6!' },
    {
      strokes:
        '= 3,125 4.4,127.6 5,131; = 7.4,125 9.8,128 11,131.6; = 12.4,126.6 15.4,130 17,133.6',
      width: 0.7,
    },
  ],
  side: [
    { shape: '49,122! 52.6,126.6 53.4,132.6! 45,133 35.6,136.6! 37.6,129.6 43,123.8' },
    {
      strokes:
        '49,124.6 50.4,127.6 50.6,131; 46,125 45.6,128 44.6,131.6; 42.6,126.6 40.4,130 39,133.6',
      width: 0.7,
    },
  ],
};
