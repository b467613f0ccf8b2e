import type { FaceLandmarks } from '@/types/observation';

export interface DetectorCalibration {
  /** Oval points on the picture's right. Each is measured to its mirror point. */
  points: { forehead: number; cheek: number; jaw: number; chin: number };
  /** Hairline to chin over the oval's length, since the oval stops below the hairline. */
  hairline: number;
}

const FACE_MESH: DetectorCalibration = {
  points: { forehead: 4, cheek: 8, jaw: 11, chin: 13 },
  hairline: 1.152,
};

export const DETECTORS: Record<FaceLandmarks['detector'], DetectorCalibration> = {
  faceMesh: FACE_MESH,
  mlKit: FACE_MESH,
};

/** The mean and standard deviation of each proportion among men. */
export const POPULATION = {
  lengthToWidth: { mean: 1.373, spread: 0.05 },
  jawToCheek: { mean: 0.893, spread: 0.015 },
  foreheadToJaw: { mean: 0.956, spread: 0.034 },
  chinAngle: { mean: 128, spread: 6 },
};
