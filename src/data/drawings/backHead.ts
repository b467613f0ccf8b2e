import type { Head } from './types';

export const BACK_HEAD: Head = {
  outline: '= 0,34 22,38.5 37,53 42,74 42,92 40.6,106 36.6,120 32,134 30.6,148 32,168! 0,168',
  bust: [{ shape: '= 41,104! 38.6,124 34.6,137 28,146! 20,110!', ink: 'shade', outlined: true }],
  shading: [
    {
      shape: '18,34! 31,54 35,78 33.6,104 26,126 22,144 23,168! 50,168! 50,34!',
      ink: 'shade',
      opacity: 0.55,
      within: 'head',
    },
    { strokes: '= 7,130 5.6,142 7,154', ink: 'shade', width: 1.6, opacity: 0.7 },
  ],
  collar: [
    {
      shape: '= 0,164 33,164! 52,175.6 90,189! 90,204! 0,204',
      ink: 'brass',
      outlined: true,
      within: 'disc',
    },
    { shape: '= 0,156 18,155.4 32,153.6! 35.6,166! 18,169 0,170', ink: 'paper', outlined: true },
    { shape: '= 0,166 19,165.2 35.6,162.6! 41,174! 21,178 0,179', ink: 'brass', outlined: true },
    { line: '0,179 0,199', width: 0.8 },
  ],
  ears: [
    {
      shape: '= 42,95! 44.6,89.8 48.4,91 49,100 46.6,109.6 42.6,116.6 38,116! 40.6,106',
      ink: 'skin',
      outlined: true,
    },
    { shape: '= 42.6,97! 45.2,95.6 45,103 42.6,110 39.6,113.6! 41.2,106', ink: 'shade' },
  ],
  features: [],
};
