import { box, circle } from './canvas';
import { piece, repeated, shadow, tint, wire, type Prop } from './objects';
import { PAPER_SCENES } from './paperScenes';
import type { Layer } from './types';

function pocketComb(brokenTooth?: number): Layer[] {
  const teeth = repeated(11, (index) =>
    index === brokenTooth ? 'h-4v7l-2 -3l-3 2v-6' : 'h-4v25a2.5 2.5 0 0 1 -5 0v-25',
  );
  return [
    piece(
      `M-60 -8q0 -11 12 -12q48 -5 96 0q12 1 12 12v29q0 7 -5 7q-3.5 0 -3.5 -5v-23${teeth}h-4v23q0 5 -3.5 5q-5 0 -5 -7Z`,
      'paper',
    ),
    { strokes: '-48,-11 0,-13 48,-11', ink: 'brass', width: 2.4 },
  ];
}

const SCISSORS: Layer[] = [
  piece('M-4 4Q-6 -24 16 -58Q12 -24 5 2L-8 30L-13 27Z', 'paper'),
  piece('M4 4Q6 -24 -16 -58Q-12 -24 -5 2L8 30L13 27Z', 'paper'),
  wire(`${circle(-15, 38, 10)}${circle(15, 38, 10)}M22 46q3 7 9 8`, 'line', 6.2),
  wire(`${circle(-15, 38, 10)}${circle(15, 38, 10)}M22 46q3 7 9 8`, 'brass', 3.4),
  piece(circle(0, 0, 2.6), 'brass'),
];

export const SCENES = {
  camera: [
    {
      layers: [
        piece(box(-48, 57, 18, 12, 2) + box(34, 60, 14, 10, 2), 'brass'),
        piece('M-26 68l8 -17h36l8 17Z', 'paper'),
        piece(box(-64, 66, 128, 80, 10), 'paper'),
        piece('M-64 88h128v44h-128Z', 'hair'),
        {
          scatter: '-61,91! 61,91! 61,129! -61,129!',
          motif: 'dot',
          gap: 4.4,
          ink: 'sheen',
          width: 0.7,
        },
        piece(box(38, 72, 17, 10, 2) + box(-9, 56, 18, 6, 1.5), 'brass'),
        piece(circle(0, 108, 33), 'paper'),
        piece(circle(0, 108, 26), 'brass'),
        piece(circle(0, 108, 19), 'hair'),
        tint(circle(0, 108, 9), 'gloss'),
        { strokes: '-13,108 -9,99 0,95', ink: 'paper', width: 2.6 },
        wire('M-52 77h14'),
        wire('M48 48l5 -9M58 55l9 -5M37 46l-2 -9', 'accent', 1.8),
      ],
    },
  ],
  light: [
    {
      layers: [
        {
          shape: '-38,72! 12,98! 14,158! -92,158!',
          ink: 'paper',
          fade: [
            [-14, 84, 0.9],
            [-44, 156, 0.16],
          ],
          within: 'disc',
        },
        wire('M42 150L62 98L16 54', 'line', 6.4),
        wire('M42 150L62 98L16 54', 'brass', 3.6),
        piece(circle(62, 98, 5.5), 'paper'),
        piece(circle(-13, 84, 11), 'paper'),
        piece('M-3 50l6 -12q2 -3 5 -2l10 5q3 2 2 5l-6 12Z', 'brass'),
        piece('M-41 70C-30 47 -10 43 5 51S25 77 15 99Z', 'hair'),
        { strokes: '-29,65 -17,55 -1,55', width: 2 },
        piece('M20 158q2 -12 22 -12t22 12Z', 'hair'),
        { ...wire('M-90 158H90'), within: 'disc' },
        wire('M-34 92l-11 6M-23 103l-6 12M-7 105l1 12', 'guide', 1.8),
      ],
    },
  ],
  routine: [
    { layers: pocketComb(), transform: 'translate(-49 96) rotate(-94) scale(0.56)' },
    {
      layers: [
        piece('M-64 106h38l-3 36q0 4 -4 4h-24q-4 0 -4 -4Z', 'brass'),
        wire('M-63 113h36'),
        piece(box(-8, 42, 18, 16, 2), 'brass'),
        wire('M-3 46v8M1 46v8M5 46v8', 'line', 0.8),
        piece('M-5 58h12v7q15 4 15 18v58q0 5 -5 5h-32q-5 0 -5 -5v-58q0 -14 15 -18Z', 'hair'),
        { strokes: '-15,90 -13,77 -5,70', width: 2 },
        piece('M-20 96h42v36h-42Z', 'paper'),
        tint('M1 102q6 8 4 11a4.6 4.6 0 0 1 -8 0q-2 -3 4 -11Z', 'guide'),
        wire('M-10 121h22M-5 126h12', 'line', 1),
        piece('M39 114Q30 98 27 84Q48 66 69 84Q66 98 57 114Z', 'paper'),
        shadow('M33 101L29.5 91Q48 80 66.5 91L63 101Q48 94 33 101Z'),
        {
          comb: '42,114 36,98 32,82; 48,114 48,96 48,76; 54,114 60,98 64,82',
          count: 7,
          ink: 'line',
          width: 0.9,
        },
        piece('M38 119h20q-5 9 1 18q3 9 -4 9h-14q-7 0 -4 -9q6 -9 1 -18Z', 'hair'),
        piece(box(37, 113, 22, 6, 2), 'brass'),
        piece('M-52 153h6v16q-6 -4 -6 -16ZM52 153h-6v16q6 -4 6 -16Z', 'brass'),
        piece(box(-74, 146, 148, 7, 2), 'paper'),
      ],
    },
  ],
  history: [
    {
      transform: 'rotate(-6 0 100)',
      layers: [
        piece(box(-73, 56, 146, 94, 5), 'hair'),
        piece('M10 140h10v28l-5 -5l-5 5Z', 'brass'),
        piece('M0 56Q-28 45 -68 52V143Q-28 137 0 146Q28 137 68 143V52Q28 45 0 56Z', 'paper'),
        shadow('M0 57l7 -2.2v88l-7 2.2Z'),
        wire('M0 56v90'),
        shadow(circle(-34, 90, 27)),
        {
          shape: '-49,88 -46,92 -47,98 -50,94; -19,88 -22,92 -21,98 -18,94',
          ink: 'skin',
          outlined: true,
          width: 0.9,
        },
        {
          shape: '-34,71 -22,78 -20.6,92 -23,104 -30,111 -38,111 -45,104 -47.4,92 -46,78',
          ink: 'skin',
          outlined: true,
          width: 0.9,
        },
        {
          shape:
            '-47.4,93! -48.6,80 -44,71.6! -36,67.4 -24,67! -25,69! -20,76 -20.6,93! -24,79! -34,79.4 -44,78.6!',
        },
        { strokes: '-42,77 -38,71 -29,69; -36,77 -31,73 -24,73', width: 0.8 },
        wire('M-43 87.6l2 -0.6l4 0.4M-25 87.6l-2 -0.6l-4 0.4', 'line', 1.3),
        wire('M-35 91l-1.4 7l3 0.8', 'line', 0.7),
        wire('M-46 129h24', 'guide'),
        wire(
          repeated(4, (row) => `M16 ${72 + row * 17}l3 3l5 -7`),
          'guide',
          1.8,
        ),
        wire(
          repeated(4, (row) => `M31 ${71 + row * 17}q12 -2 ${row % 2 ? 19 : 27} 0`),
          'line',
          1.1,
        ),
      ],
    },
  ],
  coach: [
    {
      layers: [
        piece(
          'M-50 44h66q18 0 18 18v28q0 18 -18 18h-58l-18 15l3 -16q-11 -4 -11 -17v-28q0 -18 18 -18Z',
          'paper',
        ),
        wire('M-50 64h64M-50 76h56M-50 88h34'),
        piece('M-30 124h30q13 0 13 13v22q0 3 -3 3h-40q-13 0 -13 -13v-12q0 -13 13 -13Z', 'hair'),
        tint(
          repeated(3, (index) => circle(-27 + index * 12, 143, 2.8)),
          'paper',
        ),
      ],
    },
    { layers: SCISSORS, transform: 'translate(54 103) rotate(10) scale(0.88)' },
  ],
  chair: [
    {
      layers: [
        piece('M-7 134h14v32h-14Z', 'paper'),
        piece('M-36 178q4 -11 26 -14h20q22 3 26 14Z', 'paper'),
        piece(box(-39, 176, 78, 5, 2) + box(-11, 146, 22, 6, 2), 'brass'),
        wire('M-43 56l-4 -14M32 122l16 36h20l5 -9M-8 142l-22 10', 'line', 5.6),
        wire('M-43 56l-4 -14M32 122l16 36h20l5 -9M-8 142l-22 10', 'brass', 2.8),
        piece('M-30 122h62q-2 14 -18 14h-28q-14 0 -16 -14Z', 'brass'),
        piece(box(-32, 108, 72, 17, 8), 'hair'),
        { strokes: '-10,113 14,112 35,114', width: 1.4 },
      ],
    },
    { layers: [piece(box(-4, 0, 10, 27, 5), 'hair')], transform: 'translate(39 125) rotate(-24)' },
    {
      transform: 'translate(-25 116) rotate(-15)',
      layers: [
        piece(box(-11, -68, 22, 70, 9) + box(-8, -92, 17, 18, 7), 'hair'),
        { strokes: '5,-62 7,-40 5,-16; 3,-88 5,-83 3,-78', width: 1.4 },
        tint(
          repeated(5, (index) => circle(-5, -58 + index * 10, 1.2)),
          'brass',
        ),
      ],
    },
    {
      layers: [
        wire('M22 92q9 12 -2 22q-6 6 -4 14M-22 92q2 22 12 36', 'line', 6.2),
        wire('M22 92q9 12 -2 22q-6 6 -4 14M-22 92q2 22 12 36', 'paper', 3.4),
        piece(box(-30, 88, 60, 6, 3), 'paper'),
        piece(box(-24, 81, 52, 8, 4), 'brass'),
      ],
    },
  ],
  error: [
    { layers: pocketComb(4), transform: 'translate(0 86) rotate(-10) scale(1.14)' },
    {
      layers: [piece('M-2.5 -10l3 -2l2 3v19a2.5 2.5 0 0 1 -5 0Z', 'paper')],
      transform: 'translate(25 146) rotate(-48) scale(1.14)',
    },
    { layers: [wire('M12 124l1 6M21 122l3 7', 'accent', 1.6)] },
  ],
  notebook: [
    {
      transform: 'rotate(-7 0 100)',
      layers: [
        piece(box(-58, 44, 90, 118, 6), 'hair'),
        piece(box(-58, 40, 86, 116, 5), 'paper'),
        wire(
          repeated(6, (ring) => `M${-47 + ring * 13} 49v-15`),
          'line',
          5,
        ),
        wire(
          repeated(6, (ring) => `M${-47 + ring * 13} 49v-15`),
          'brass',
          2.4,
        ),
        wire('M-46 68h34', 'line', 2.4),
        wire(
          repeated(5, (row) => `M-46 ${84 + row * 14}h60`),
          'brass',
          1,
        ),
      ],
    },
    { layers: SCISSORS, transform: 'translate(44 112) rotate(16) scale(0.92)' },
  ],
  ...PAPER_SCENES,
} satisfies Record<string, readonly Prop[]>;

export type SceneName = keyof typeof SCENES;
