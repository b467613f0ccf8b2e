import type { BeardId, HaircutId } from './styleIds';

export const GUIDANCE_KINDS = ['haircut', 'beard', 'skin', 'color'] as const;

export type GuidanceKind = (typeof GUIDANCE_KINDS)[number];
export type StyleKind = 'haircut' | 'beard';

export type Texture = 'straight' | 'wavy' | 'curly' | 'coily';
export type Density = 'thin' | 'medium' | 'thick';
export type Hairline = 'full' | 'receding' | 'bald';
export type BeardGrowth = 'light' | 'patchy' | 'full';
export type Effort = 'low' | 'medium' | 'high';

/** Null is a question that he has not answered. */
export interface HairProfile {
  texture: Texture | null;
  density: Density | null;
  hairline: Hairline | null;
  beardGrowth: BeardGrowth | null;
  effort: Effort | null;
}

export interface Look {
  haircut: HaircutId | null;
  beard: BeardId | null;
}

export interface StyleSettings {
  hairProfile: HairProfile;
  look: Look;
}

export const defaultStyleSettings: StyleSettings = {
  hairProfile: { texture: null, density: null, hairline: null, beardGrowth: null, effort: null },
  look: { haircut: null, beard: null },
};

export type SkinZone = 'forehead' | 'nose' | 'cheeks';
export type Shine = 'matte' | 'sheen' | 'shiny';
export type Evenness = 'even' | 'mostlyEven' | 'varied';

export interface SkinAppearance {
  shine: Shine;
  /** Where the shine shows. Empty when matte. */
  shineZones: SkinZone[];
  evenness: Evenness;
}

export type Undertone = 'warm' | 'cool' | 'neutral';
export type Depth = 'light' | 'medium' | 'deep';

export interface Coloring {
  undertone: Undertone;
  depth: Depth;
}

export interface Swatch {
  name: string;
  hex: string;
  wearAs: string;
}

export interface Palette {
  summary: string;
  best: readonly Swatch[];
  caution: readonly Swatch[];
}

/** Why a gate did not pass. */
export type EvidenceGap = 'confidence' | 'dim' | 'bright' | 'skinHidden' | 'tintedLight';

type Gated<Found, Missing = unknown> =
  ({ gatePassed: true } & Found) | ({ gatePassed: false; gap: EvidenceGap } & Missing);

/** Its styles are those for any hair: the hair profile is applied when they are shown. */
export interface ScanGuidance {
  haircut: Gated<{ styleIds: HaircutId[] }, { styleIds: [] }>;
  beard: Gated<{ styleIds: BeardId[] }, { styleIds: [] }>;
  skin: Gated<SkinAppearance>;
  color: Gated<Coloring & { best: string[]; caution: string[] }, { undertone: null }>;
}
