import type { Beard } from '../types';
import { CHEEK_LINE, FRONT_LIPS, INTO_SIDEBURN, SIDE_LIPS, whiskers } from './parts';
import { SHORT_BOXED } from './shortBoxed';

export const FULL_BEARDS = {
  'short-boxed': SHORT_BOXED,
  'faded-beard': {
    front: [
      {
        shape: `= 0,168 12,165.4 25,153.6 34.4,138.6 39,124 41.4,108 ${CHEEK_LINE.front}; ${FRONT_LIPS}`,
        fade: [
          [0, 100, 0],
          [0, 148, 1],
        ],
      },
      { shape: '= 0,124.4 9,123.6 16.6,127.6 20,136 19,147! 15.6,139 12.6,134.4! 5,132.4 0,132.4' },
      ...whiskers('-25,140 -22,150 -15,161; 0,141 0.6,155 0,167; 25,140 22,150 15,161', 9),
    ],
    side: [
      {
        shape: `${CHEEK_LINE.side} ${SIDE_LIPS} 50,144 52,155 49,166 37,167 24,163.4! 12,154 3.6,142 2,130 3.8,114`,
        fade: [
          [6, 104, 0],
          [30, 140, 1],
        ],
      },
      ...whiskers('21,138 23,151 30,164; 36,136 37,151 41,166; 46,140 49,153 47,165', 6),
    ],
  },
  'rounded-full': {
    front: [
      {
        shape: `= 0,176 backWisps 19,172 34,158 42.4,138 smooth 42.6,120 42,108 ${CHEEK_LINE.front}; ${FRONT_LIPS}`,
        fade: INTO_SIDEBURN,
      },
      ...whiskers(
        '-39,116 -39,140 -28,162; -20,130 -24,152 -13,173; 0,141 1,160 0,175; 20,130 24,152 13,173; 39,116 39,140 28,162',
        15,
        2,
      ),
    ],
    side: [
      {
        shape: `${CHEEK_LINE.side} ${SIDE_LIPS} 52.6,146 54.6,160 backWisps 48,173 34,176 17,168 4,153 smooth 0,135 3.6,115`,
        fade: INTO_SIDEBURN,
      },
      ...whiskers(
        '8,110 4,136 14,163; 24,124 22,151 34,174; 36,130 38,153 41,174; 47,140 52,156 47,171',
        10,
        2,
      ),
    ],
  },
  'square-full': {
    front: [
      {
        shape: `= 0,177 bristles 18,176.6 30,174.6 smooth 37,166 41.6,144 42.6,122 42,108 ${CHEEK_LINE.front}; ${FRONT_LIPS}`,
        fade: INTO_SIDEBURN,
      },
      ...whiskers(
        '-39,116 -39,146 -32,172; -20,130 -22,154 -18,175; 0,141 0.6,160 0,176; 20,130 22,154 18,175; 39,116 39,146 32,172',
        15,
        2,
      ),
    ],
    side: [
      {
        shape: `${CHEEK_LINE.side} ${SIDE_LIPS} 52,146 54.6,162 53.6,177! bristles 32,175.6 10,169! smooth 2.6,153 0.6,135 3.6,115`,
        fade: INTO_SIDEBURN,
      },
      ...whiskers(
        '8,110 5,140 13,168; 24,124 24,151 30,174; 36,130 38,153 41,175; 47,140 51,157 51,176',
        10,
        2,
      ),
    ],
  },
  ducktail: {
    front: [
      {
        shape: `= 0,184! backWisps 14,175 28,159 37.6,141 smooth 41,123 41.8,108 ${CHEEK_LINE.front}; ${FRONT_LIPS}`,
        fade: INTO_SIDEBURN,
      },
      ...whiskers(
        '-38,116 -35,140 -22,163; -20,130 -20,154 -6,177; 0,141 0.6,164 0,182; 20,130 20,154 6,177; 38,116 35,140 22,163',
        13,
        2,
      ),
    ],
    side: [
      {
        shape: `${CHEEK_LINE.side} ${SIDE_LIPS} 52,147 54,163 50,180! backWisps 35,173 18,161 4.4,145 smooth 1.4,130 3.8,114`,
        fade: INTO_SIDEBURN,
      },
      ...whiskers(
        '8,110 6,138 22,161; 24,124 25,150 41,173; 36,130 39,154 47,176; 47,140 51,158 50,176',
        10,
        2,
      ),
    ],
  },
  'natural-beard': {
    front: [
      {
        shape: `= 0,165.4 backBristles 15,163 28.6,153 38.6,139 42,122 smooth 42,108 42,92! 38,92! 36.6,104 bristles 32,114 24,121.6 17,125! smooth 9,123.2 0,124; ${FRONT_LIPS}`,
        fade: INTO_SIDEBURN,
      },
      ...whiskers(
        '-38,112 -38,130 -31,149; -21,126 -22,146 -15,161; 0,141 0.6,154 0,164; 21,126 22,146 15,161; 38,112 38,130 31,149',
        15,
        2,
      ),
    ],
    side: [
      {
        shape: `3.6,92! 14.4,92! 15,103 backBristles 20,113 28,120 37.6,124.6! smooth 43.6,123.2 49.2,122.8! ${SIDE_LIPS} 50,144 backBristles 51.4,153 48,162.6 36,165 23,165 11,155.6 2.6,143 smooth 0.8,130 3.8,114`,
        fade: INTO_SIDEBURN,
      },
      ...whiskers(
        '8,108 5,132 12,154; 23,120 22,144 29,163; 36,128 37,149 40,163; 46,140 49,152 46,161',
        10,
        2,
      ),
    ],
  },
} satisfies Record<string, Beard>;
