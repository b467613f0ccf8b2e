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
  /** The family's classics. They rank higher for any face that is near it. */
  haircutIds: readonly HaircutId[];
  beardIds: readonly BeardId[];
}
