import { POPULATIONS } from '@/data/scan/calibration';
import type { Measurement, Proportions } from '@/types/scan';

export type ProportionName = keyof Proportions;

export const PROPORTION_FIGURES = {
  length: 'lengthToWidth',
  jaw: 'jawToCheek',
  forehead: 'foreheadToJaw',
  chin: 'chinAngle',
} as const satisfies Record<ProportionName, keyof Measurement>;

/** His standing among the men whom the same ruler measured. */
export function placeProportions(measurement: Measurement): Proportions {
  const population = POPULATIONS[measurement.ruler];
  const place = (name: ProportionName): number =>
    (measurement[PROPORTION_FIGURES[name]] - population[name].mean) / population[name].spread;
  return {
    length: place('length'),
    jaw: place('jaw'),
    forehead: place('forehead'),
    chin: place('chin'),
  };
}
