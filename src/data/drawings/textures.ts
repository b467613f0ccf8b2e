import type { Figures, Layer } from './types';

/** Combed hair: broad dark locks under fine bright strands. */
export function strands(guides: Figures, count: number, broken = 1): Layer[] {
  return [
    { comb: guides, count: Math.max(2, count - 1), broken, ink: 'gloss', width: 2.4 },
    { comb: guides, count, broken, width: 0.85 },
  ];
}

export function curls(area: Figures): Layer[] {
  return [
    { scatter: area, motif: 'curl', gap: 8, ink: 'gloss', width: 1.9 },
    { scatter: area, motif: 'curl', gap: 11, width: 1.1 },
  ];
}

export function coils(area: Figures): Layer[] {
  return [
    { scatter: area, motif: 'coil', gap: 5.4, ink: 'gloss', width: 1.3 },
    { scatter: area, motif: 'dot', gap: 7.5, ink: 'sheen', width: 0.8 },
  ];
}

/** The cut ends of very short hair, dark on skin or bright on dark hair. */
export function stipple(area: Figures, ink: 'stubble' | 'sheen', gap = 3): Layer {
  return { scatter: area, motif: 'dot', gap, ink, width: 0.55, opacity: 0.7, within: 'head' };
}
