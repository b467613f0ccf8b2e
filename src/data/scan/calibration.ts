import type { FamilyId } from '@/types/family';
import type { Proportions, Ruler } from '@/types/scan';

import men from './fitted/men.json';

export type Population = { men: number } & Record<
  keyof Proportions,
  { mean: number; spread: number }
>;

/** Each proportion's mean and standard deviation among the men whom a ruler was fitted on. */
export const POPULATIONS: Record<Ruler, Population> = {
  1: {
    men: 88,
    length: { mean: 1.3547, spread: 0.0463 },
    jaw: { mean: 0.8942, spread: 0.0146 },
    forehead: { mean: 0.9521, spread: 0.0313 },
    chin: { mean: 130.88, spread: 4.1 },
  },
  2: men.population,
};

/** The typical man of each family, in standard deviations from the average man. */
export const FAMILY_CENTERS: Record<FamilyId, Proportions> = men.centers;

/** How far two scans of one man may differ, in standard deviations: on one scale, and on all four. */
export const MEASURING_ERROR: Record<'perScale' | 'overall', number> = men.measuringError;
