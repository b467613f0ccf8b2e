import { UNANSWERED, type HairProfile } from './hairProfile';
import type { BeardId, HaircutId, StyleId } from './styleIds';

export const GUIDANCE_KINDS = ['haircut', 'beard', 'skin', 'color'] as const;

export type GuidanceKind = (typeof GUIDANCE_KINDS)[number];
export type StyleKind = 'haircut' | 'beard';

export type { HairProfile, Texture } from './hairProfile';

export interface Look {
  haircut: HaircutId | null;
  beard: BeardId | null;
}

export interface StyleSettings {
  hairProfile: HairProfile;
  look: Look;
}

export const defaultStyleSettings: StyleSettings = {
  hairProfile: UNANSWERED,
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
  haircut: Gated<{ styleIds: StyleId[] }, { styleIds: [] }>;
  beard: Gated<{ styleIds: StyleId[] }, { styleIds: [] }>;
  skin: Gated<SkinAppearance>;
  color: Gated<Coloring & { best: string[]; caution: string[] }, { undertone: null }>;
}
