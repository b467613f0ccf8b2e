import type { BeardId, HaircutId } from './styleIds';

export const FAMILY_IDS = [
  'oval',
  'round',
  'square',
  'rectangle',
  'diamond',
  'heart',
  'triangle',
] as const;

export type FamilyId = (typeof FAMILY_IDS)[number];

export interface StylingFamily {
  id: FamilyId;
  name: string;
  description: string;
  /** Styles that suit the family, best first. */
  haircutIds: readonly HaircutId[];
  beardIds: readonly BeardId[];
}
