import { box, circle } from './canvas';
import { piece, repeated, tint, wire } from './objects';
import type { Layer } from './types';

export type WelcomePanel = 'measure' | 'private' | 'honest';

const tick = (index: number): string => {
  const angle = ((index * 4 - 140) * Math.PI) / 180;
  const at = (radius: number): string =>
    `${(radius * Math.sin(angle)).toFixed(1)} ${(100 - radius * Math.cos(angle)).toFixed(1)}`;
  return `M${at(95)}L${at(index % 5 === 0 ? 87 : 91.5)}`;
};

export const DIAL = wire(repeated(71, tick), 'accent', 0.7);

export const PHONE: readonly Layer[] = [
  piece(box(43, 58, 5, 20, 1.5) + box(-48, 52, 5, 12, 1.5) + box(-48, 68, 5, 12, 1.5), 'brass'),
  piece(box(-45, 19, 90, 162, 15), 'line'),
  tint(box(-41, 23, 82, 154, 11), 'paper'),
  tint(box(-11, 27, 22, 6, 3), 'line'),
  wire('M-28 132h36', 'line', 2.6),
  wire('M-28 143h44M-28 151h38M-28 159h24', 'brass', 1.6),
];

export const PADLOCK: readonly Layer[] = [
  wire('M33 130v-11a12 12 0 0 1 24 0v11', 'line', 7),
  wire('M33 130v-11a12 12 0 0 1 24 0v11', 'paper', 4.4),
  piece(box(24, 127, 42, 35, 6), 'brass'),
  tint(`${circle(45, 141, 4.4)}M43 143h4l1.4 10h-6.8Z`, 'line'),
  { strokes: '29,133 28.6,144 29,156', ink: 'paper', width: 1.6 },
];

export const NOTE_CARD: readonly Layer[] = [
  piece(box(-27, -34, 54, 68, 4), 'paper'),
  wire('M-19 -23h24', 'line', 2.2),
  wire('M-19 -8l3 3l5 -7M-19 7l3 3l5 -7', 'line', 1.7),
  wire('M-18.4 18.4a3.2 3.2 0 1 1 4.6 2.9q-1.4 0.8 -1.4 2.2M-15.2 26.6v0.1', 'line', 1.5),
  wire('M-4 -8h23M-4 7h18M-4 22h1M1 22h1M6 22h1', 'line', 1.1),
];
