import type { FamilyId } from '@/types/family';
import type { FaceLandmarks } from '@/types/observation';
import type { Proportions, Ruler, SizeName } from '@/types/scan';

/** What moves a measurement when the man himself has not changed. Each is 0 at the reference. */
export type ConditionName = 'nearness' | 'pitch' | 'turn' | 'mouthGap' | 'smile';

/** How far the logarithm of each size moves for one unit of each condition. */
export type Drift = Record<SizeName, Record<ConditionName, number>>;

export type Population = Record<keyof Proportions, { mean: number; spread: number }>;

interface DetectorCalibration {
  /** Oval points on the picture's right. Each is measured to its mirror point. */
  points: { forehead: number; cheek: number; jaw: number; chin: number };
  /** Hairline to chin over the oval's length, since the oval stops below the hairline. */
  hairline: number;
  drift: Drift;
  /** The leftover between views, in percent of the face's length, that scores 1 and 0. */
  leftover: { oneHead: number; twoHeads: number };
}

// `npm run bench:faces -- --fit` prints the drift and the population.
// prettier-ignore
const FACE_MESH: DetectorCalibration = {
  points: { forehead: 4, cheek: 8, jaw: 11, chin: 13 },
  hairline: 1.152,
  drift: {
    faceLength:    { nearness:  0.018, pitch: -0.012, turn:  0.018, mouthGap:  0.141, smile:  0.019 },
    cheekWidth:    { nearness: -0.051, pitch:  0.005, turn:  0.002, mouthGap:  0.021, smile:  0.006 },
    jawWidth:      { nearness: -0.044, pitch:  0.014, turn:  0.004, mouthGap: -0.024, smile:  0.083 },
    foreheadWidth: { nearness: -0.046, pitch: -0.016, turn:  0.006, mouthGap: -0.004, smile: -0.010 },
    chinAngle:     { nearness: -0.050, pitch:  0.062, turn: -0.013, mouthGap: -0.203, smile:  0.053 },
  },
  leftover: { oneHead: 0.46, twoHeads: 0.65 },
};

export const DETECTORS: Record<FaceLandmarks['detector'], DetectorCalibration> = {
  faceMesh: FACE_MESH,
  // ML Kit traces the same contours, but its noise is unmeasured, so its views get more room.
  mlKit: { ...FACE_MESH, leftover: { oneHead: 0.7, twoHeads: 1 } },
};

/** Each proportion's mean and standard deviation among men, at the reference. */
export const POPULATION: Population = {
  length: { mean: 1.3547, spread: 0.0463 },
  jaw: { mean: 0.8942, spread: 0.0146 },
  forehead: { mean: 0.9521, spread: 0.0313 },
  chin: { mean: 130.88, spread: 4.1 },
};

export const POPULATIONS: Record<Ruler, Population & { men: number }> = {
  1: { men: 88, ...POPULATION },
  2: { men: 88, ...POPULATION },
};

/** The typical man of each family, in standard deviations from the average man. */
// prettier-ignore
export const FAMILY_CENTERS: Record<FamilyId, Proportions> = {
  oval:      { length:  0.3, jaw: -0.2, forehead:  0.0, chin: -0.1 },
  round:     { length: -1.1, jaw:  0.2, forehead:  0.3, chin:  0.1 },
  square:    { length: -0.5, jaw:  0.8, forehead: -1.1, chin:  1.1 },
  rectangle: { length:  1.3, jaw:  0.8, forehead: -0.3, chin: -0.1 },
  diamond:   { length:  0.1, jaw: -1.3, forehead:  0.6, chin: -0.2 },
  heart:     { length:  0.6, jaw: -0.2, forehead:  1.4, chin: -0.7 },
  triangle:  { length:  0.2, jaw:  1.5, forehead: -1.5, chin:  0.1 },
};
