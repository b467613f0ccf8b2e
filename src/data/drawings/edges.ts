export interface Edge {
  /** Length of outline that one bump or point takes. */
  step: number;
  height: number;
  /** How far a point leans along the outline, in steps. An edge without it has round bumps. */
  lean?: number;
}

export const EDGES: Record<string, Edge> = {
  curls: { step: 10, height: 3.6 },
  knots: { step: 6.5, height: 3.8 },
  coils: { step: 4.6, height: 1.3 },
  bristles: { step: 3.4, height: 1.3, lean: 0.6 },
  backBristles: { step: 3.4, height: 1.3, lean: -0.6 },
  tufts: { step: 9, height: 3.2, lean: 0.7 },
  backTufts: { step: 9, height: 3.2, lean: -0.7 },
  wisps: { step: 7, height: 1.4, lean: 0.6 },
  backWisps: { step: 7, height: 1.4, lean: -0.6 },
  ripples: { step: 11, height: 1.3 },
  snips: { step: 5, height: 3.4, lean: 0.2 },
};
