/** Real words that sit one slip away from a word the Coach looks for, and so are never mended. */
export const ORDINARY_WORDS = `blending selling smelling spelling`;
