import type { Ink, Layer } from './types';

// Objects are shown smaller than heads, so their line is a little heavier.
const OBJECT_LINE = 1.4;

export const piece = (solid: string, ink: Ink): Layer => ({
  solid,
  ink,
  outlined: true,
  width: OBJECT_LINE,
});
export const tint = (solid: string, ink: Ink): Layer => ({ solid, ink });
export const shadow = (solid: string): Layer => ({ solid, ink: 'brass', opacity: 0.45 });
export const wire = (path: string, ink: Ink = 'line', width = OBJECT_LINE): Layer => ({
  wire: path,
  ink,
  width,
});

export const repeated = (count: number, path: (index: number) => string): string =>
  Array.from({ length: count }, (_, index) => path(index)).join('');

/** Layers that are moved, turned or scaled as one, by an SVG transform. */
export interface Prop {
  layers: readonly Layer[];
  transform?: string;
}
