import type { Figures, Layer } from './types';

/** Combed hair: broad dark locks under fine bright strands. */
export function strands(guides: Figures, count: number, pieces = 1): Layer[] {
  return [
    { comb: guides, count: Math.max(2, count - 1), pieces, ink: 'gloss', width: 2.4 },
    { comb: guides, count, pieces, width: 0.85 },
  ];
}

export function curls(area: Figures): Layer[] {
  return [
    { scatter: area, motif: 'curl', gap: 8.6, ink: 'gloss', width: 2.2 },
    { scatter: area, motif: 'coil', gap: 8.6, width: 1.3 },
  ];
}

export function coils(area: Figures): Layer[] {
  return [
    { scatter: area, motif: 'coil', gap: 5.6, ink: 'gloss', width: 1.8 },
    {
      scatter: area,
      motif: 'coil',
      gap: 5.6,
      width: 0.95,
      fade: [
        [-16, 26, 0.8],
        [4, 76, 0],
      ],
    },
  ];
}

/** The cut ends of very short hair. */
export function stipple(area: Figures, gap = 3, opacity = 0.5): Layer {
  return { scatter: area, motif: 'dot', gap, ink: 'stubble', width: 0.5, opacity, within: 'head' };
}
