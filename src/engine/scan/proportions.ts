import { POPULATION } from '@/data/scan/calibration';
import type { Measurement } from '@/types/scan';

export type ProportionName = 'length' | 'jaw' | 'forehead' | 'chin';
export type Proportions = Record<ProportionName, number>;

/**
 * His standing among men, in standard deviations. Positive is a longer face, a wider jaw, a wider
 * forehead against the jaw, and a broader chin.
 */
export function placeProportions(measurement: Measurement): Proportions {
  const place = (name: keyof typeof POPULATION): number =>
    (measurement[name] - POPULATION[name].mean) / POPULATION[name].spread;
  return {
    length: place('lengthToWidth'),
    jaw: place('jawToCheek'),
    forehead: place('foreheadToJaw'),
    chin: place('chinAngle'),
  };
}
