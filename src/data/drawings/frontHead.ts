import { FACE_SHAPES } from './faceShapes';
import type { Head, Layer } from './types';

export const FRONT_BUST: readonly Layer[] = [
  {
    shape: '= 0,160 30,160! 42,173! 90,191! 90,215! 0,215',
    ink: 'brass',
    outlined: true,
    within: 'disc',
  },
  { shape: '= 0,120 31,120! 29.5,146 31,172! 0,204!', ink: 'skin', within: 'disc' },
  { shape: '-31,125! 31,125! 29.5,146 31,172! 14,184! -8,172 -29.5,150!', ink: 'shade' },
  { line: '= 31,120 29.5,146 31,172' },
  { shape: '= 0,194! 22,178! 24,215! 0,215', ink: 'paper', outlined: true, within: 'disc' },
  {
    shape: '= 30,157! 35,162 40,175! 34,187 24,199! 14,187! 0,194! 21,174',
    ink: 'paper',
    outlined: true,
    within: 'disc',
  },
];

export const FRONT_HEAD: Head = {
  outline: FACE_SHAPES.oval.outline,
  bust: FRONT_BUST,
  shading: [
    {
      shape: '18,34! 31,54 35,78 34.5,95 35.5,106 30,123 25,139 10,160! 50,160! 50,34!',
      ink: 'shade',
      opacity: 0.55,
      within: 'head',
    },
    {
      shape: '7.6,88! 18,86.6 29,89! 16,91 8,95 6.4,104 9,116! 5,120 0,121! 3.4,115! 3,99',
      ink: 'shade',
    },
    { strokes: '-6,141 0,141.8 6,141', ink: 'shade', width: 2 },
  ],
  collar: [],
  ears: [
    {
      shape: '= 42,94! 45,89.5 49,91 49.6,100 47,110 43.5,117.5 39.6,117! 41.2,106',
      ink: 'skin',
      outlined: true,
    },
    { strokes: '= 43.2,98 45.6,93.6 46.8,99 44.6,105 42.6,111', ink: 'line', width: 0.9 },
  ],
  features: [
    { shape: '= 7.6,88.4! 8.6,84.8! 17,83.6 26,84.2 33,89.4! 25,87.2 17,87.2' },
    {
      strokes:
        '-4,97 -4.6,106 -8.4,115 -7,119; -6,118 -3,119.6 0,121 3,119.6 6,118; 7.4,112.5 9,116.4 7,119.2',
      ink: 'line',
      width: 1.2,
    },
  ],
};
