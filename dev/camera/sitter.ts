import { FAMILY_CENTERS } from '@/data/scan/calibration';
import { createStore } from '@/state/createStore';
import type { FamilyId } from '@/types/family';

import { AVERAGE_SHAPE, type HeadShape } from './head';
import type { Worn } from './likeness';

export const LIGHT_PRESETS = { good: 1, medium: 0.57, dim: 0.47 };
export type LightPreset = keyof typeof LIGHT_PRESETS;

interface Sitter {
  shape: HeadShape;
  light: number;
  wears: Worn | null;
  /** Something to go wrong, so that its screen can be tried. */
  trouble: 'denied' | 'busy' | 'modelFails' | 'staysFacingFront' | 'leavesThePhoto' | null;
}

export const useSitter = createStore<Sitter>({
  shape: AVERAGE_SHAPE,
  light: LIGHT_PRESETS.good,
  wears: null,
  trouble: null,
});

/** The family's typical man, in the panel's half steps. */
export function findShape(familyId: FamilyId): HeadShape {
  const step = (name: keyof HeadShape): number =>
    Math.round(FAMILY_CENTERS[familyId][name] * 2) / 2;
  return {
    length: step('length'),
    jaw: step('jaw'),
    forehead: step('forehead'),
    chin: step('chin'),
  };
}
