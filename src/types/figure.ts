// Stored with the hair profile, so a name is never changed or removed without a migration.
export const SKIN_TONES = ['fair', 'light', 'medium', 'tan', 'brown', 'deep'] as const;
export const HAIR_COLORS = ['black', 'brown', 'red', 'blond', 'graying', 'gray'] as const;

export type SkinTone = (typeof SKIN_TONES)[number];
export type HairColor = (typeof HAIR_COLORS)[number];

/** The coloring of the man in a drawing. */
export interface Figure {
  skinTone: SkinTone;
  hairColor: HairColor;
}

/** What the user has chosen of it. Each drawing fills in the rest from its own sitter. */
export type FigureChoice = { [Part in keyof Figure]?: Figure[Part] | null };
