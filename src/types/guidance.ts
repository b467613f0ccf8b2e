export type GuidanceKind = 'haircut' | 'beard' | 'skin' | 'color';
export type Undertone = 'warm' | 'cool' | 'neutral';

export interface HairProfile {
  texture: 'straight' | 'wavy' | 'curly' | 'coily' | null;
  density: 'thin' | 'medium' | 'thick' | null;
  hairline: 'full' | 'receding' | 'bald' | null;
  beardGrowth: 'light' | 'patchy' | 'full' | null;
  effort: 'low' | 'medium' | 'high' | null;
}

export interface StyleSettings {
  hairProfile: HairProfile;
}

export const defaultStyleSettings: StyleSettings = {
  hairProfile: { texture: null, density: null, hairline: null, beardGrowth: null, effort: null },
};

export type ScanGuidance = object;
