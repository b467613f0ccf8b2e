import type { Figures } from '@/data/drawings/types';

export type Rgb = readonly [number, number, number];

/** In hundredths of the eye distance, from between the eyes. With a `width` it is a pen stroke. */
export type Part = readonly [color: Rgb, figures: Figures, width?: number];

export const WALL: Rgb = [173, 172, 170];
export const SKIN: Rgb = [211, 166, 135];
export const STUBBLE: Rgb = [187, 147, 122];
const SHADE: Rgb = [192, 146, 117];
const SHADOW: Rgb = [166, 122, 97];
const CREASE: Rgb = [118, 80, 64];
const UPPER_LIP: Rgb = [168, 116, 98];
const LOWER_LIP: Rgb = [190, 135, 114];
const HAIR: Rgb = [46, 37, 32];
const GLOSS: Rgb = [80, 65, 54];
const IRIS: Rgb = [86, 60, 42];
const WHITE: Rgb = [228, 228, 227];
const FOLD: Rgb = [198, 198, 197];
const SWEATER: Rgb = [58, 60, 62];

export const SHOULDERS: readonly Part[] = [
  [SWEATER, '= 0,200 88,200! 150,232 240,268! 240,360! 0,360'],
  [FOLD, '= 0,190 84,190! 60,280 0,336!'],
  [SHADE, '= 0,60 90,60! 81,150 85,222! 0,282!'],
  [SHADOW, '-90,60! 90,60! 81,150 83,200! 20,222 -40,204 -81,160!'],
  [WHITE, '= 81,186! 94,198 103,218! 88,258 60,298! 36,266! 0,282! 56,236'],
];

export const EAR: readonly Part[] = [
  [SHADE, '104,4! 116,-12 129,-8 131,18 122,52 112,70 100,66!'],
  [SHADOW, '112,10 120,-2 124,14 118,40 110,50'],
];

/** Closes the jaw's outline into the area that he shaves. */
export const CHEEK_LINE: Figures = '-102,52 -84,88 -58,100! -34,82 0,80 34,82 58,100! 84,88 102,52';

export const EYES: readonly Part[] = [
  [SHADE, '= 21,-24! 48,-26 80,-18! 74,-4 50,-6 26,2!'],
  [WHITE, '= 30,2! 40,-5 54,-6.6 71,0! 60,5.4 44,5.6'],
  [IRIS, '= 50,-8 58.6,-2 50,6 41.4,-2'],
  [HAIR, '= 50,-5.6 54,-1.6 50,2.4 46,-1.6'],
  [HAIR, '= 29,2.6! 39,-7 55,-9 73.6,0.4! 55,-5.2 40,-3.8'],
  [WHITE, '-53.4,-4 -52,-2.6 -53.4,-1.2 -54.8,-2.6; 46.6,-4 48,-2.6 46.6,-1.2 45.2,-2.6'],
  [SHADOW, '= 31,-7 52,-14 73,-6', 1.8],
  [SHADE, '= 34,8 52,10.6 69,6', 2.2],
  [HAIR, '= 20,-23! 23,-32! 45,-35.6 68,-34.6 90,-20! 67,-26 45,-25.6'],
];

export const NOSE: readonly Part[] = [
  [SHADE, '22,-20! 15,4 17,36 27,58 20,71 0,77 -18,70! 0,66 10,54 7,14 10,-8'],
  [SHADE, '-11,0 -12,26 -19,48', 3],
  [SHADOW, '= 20,48 27,61 21,69; -14,67 0,72 14,67', 2.8],
  [CREASE, '= 7,67.6 14,64.6 20,67', 3.6],
];

export const LIPS: readonly Part[] = [
  [LOWER_LIP, '= 0,105 37,104.4! 20,117.6 0,121'],
  [UPPER_LIP, '= 0,99.6! 9,97.6 24,101.6 40,103.2! 20,107.4 0,108.4'],
  [CREASE, '-44,101.6 -22,106.8 0,108.2 22,106.8 44,101.6', 2.4],
  [SHADOW, '-17,128 0,128.6 17,128', 4],
];

export const HAIRCUT: readonly Part[] = [
  [
    HAIR,
    `-111,30! -118,-30 -121,-90 -108,-138 -82,-162! -56,-186 -8,-199 36,-199 66,-200! 60,-193! 80,-188 96,-186! 90,-177! 113,-146 122,-92 118,-30 111,30!
    103,32! 101,-20 90,-62 86,-100 74,-120! 40,-119 -10,-120 -66,-125! -84,-106 -90,-62 -101,-20 -103,32!`,
  ],
  [
    GLOSS,
    `-68,-134 -52,-170 6,-191; -52,-132 -26,-166 48,-188; -32,-129 0,-158 74,-178; -8,-128 28,-151 90,-160;
    22,-127 58,-141 102,-136; 62,-126 90,-122 112,-100; -84,-150 -104,-122 -112,-80; -82,-130 -97,-102 -104,-56`,
    4,
  ],
];

const BRISTLES = Array.from({ length: 50 }, (_, index) => {
  const x = 4 * index - 98;
  return `${x},${Math.min(126, 150 - Math.abs(x))} ${x},${184 - (x * x) / 160}`;
});

export const WORN = {
  sunglasses: [[[14, 14, 18], '= 0,-14! 20,-22 92,-22! 90,14 70,32 34,32 14,10 8,-6! 0,-8!']],
  fullBeard: [
    [HAIR, '= 0,126! 30,122 48,100! 84,66 110,44! 108,90 90,136 56,170 0,186'],
    [GLOSS, BRISTLES.join(';'), 3],
    [HAIR, '= 0,80! 30,84 50,104! 24,98 0,96!'],
  ],
} as const satisfies Record<string, readonly Part[]>;

export type Worn = keyof typeof WORN;
