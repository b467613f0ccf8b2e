import { UNANSWERED } from './hairProfile';
import type { SettingsOf } from './stored/declare';
import type { payloads, storedGuidance } from './stored/guidance';
import type * as v from './stored/valibot';
import type { StyleId } from './styleIds';

export const GUIDANCE_KINDS = ['haircut', 'beard', 'skin', 'color'] as const;

export type GuidanceKind = (typeof GUIDANCE_KINDS)[number];
export type StyleKind = 'haircut' | 'beard';

export type StyleSettings = SettingsOf<typeof storedGuidance>;

export const defaultStyleSettings: StyleSettings = {
  hairProfile: UNANSWERED,
  skippedQuestions: [],
  look: { haircut: null, beard: null },
};

type Payload<Kind extends GuidanceKind, Outcome extends 'found' | 'missing'> = v.InferOutput<
  (typeof payloads)[Kind][Outcome]
>;

export type SkinAppearance = Payload<'skin', 'found'>;
export type SkinZone = SkinAppearance['shineZones'][number];
export type Shine = SkinAppearance['shine'];
export type Evenness = SkinAppearance['evenness'];

export type Coloring = Pick<Payload<'color', 'found'>, 'undertone' | 'depth'>;
export type Undertone = Coloring['undertone'];
export type Depth = Coloring['depth'];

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
export type EvidenceGap = Payload<'skin', 'missing'>['gap'];

type Gated<Found, Missing = unknown> =
  ({ gatePassed: true } & Found) | ({ gatePassed: false; gap: EvidenceGap } & Missing);

/** Its styles are those for any hair: the hair profile is applied when they are shown. */
export interface ScanGuidance {
  haircut: Gated<{ styleIds: StyleId[] }, { styleIds: [] }>;
  beard: Gated<{ styleIds: StyleId[] }, { styleIds: [] }>;
  skin: Gated<SkinAppearance>;
  color: Gated<Coloring & { best: string[]; caution: string[] }, { undertone: null }>;
}

export interface ScanSource {
  scanId: string;
  scannedAt: string;
}

/** Each kind from the newest scan that passed its gate, or else from the newest complete scan. */
export type LatestGuidance = {
  [Kind in GuidanceKind]: ScanGuidance[Kind] & ScanSource;
};
