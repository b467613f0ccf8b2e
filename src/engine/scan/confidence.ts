import type { Observation } from '@/types/observation';
import {
  VIEW_NAMES,
  type ConfidenceBand,
  type LightWeakness,
  type MeasuredScan,
  type ScanWeakness,
  type ViewName,
} from '@/types/scan';

import { scoreConsistency } from './consistency';
import { faceBoxRatio, GATES, type ObservedFrame } from './gates';
import { mean, median, ramp } from './statistics';

interface QualityPart {
  weakness: ScanWeakness;
  read: (frame: ObservedFrame, view: ViewName) => number;
  /** The score runs from `atGate`, for a reading that only just passes, to 1 at `good`. */
  gate: number;
  good: number;
  atGate: number;
}

const brightness = (frame: ObservedFrame): number => frame.brightness;
const sharpness = (frame: ObservedFrame): number => frame.face.sharpness;
const lean = ({ face: { pose } }: ObservedFrame, view: ViewName): number =>
  Math.max(Math.abs(pose.pitch), Math.abs(pose.roll)) / GATES.maxLean[view];

// prettier-ignore
const QUALITY_PARTS: QualityPart[] = [
  { weakness: 'dim',      read: brightness,   gate: GATES.brightness.min,   good: 100, atGate: 0.2 },
  { weakness: 'glare',    read: brightness,   gate: GATES.brightness.max,   good: 180, atGate: 0.6 },
  { weakness: 'blur',     read: sharpness,    gate: GATES.minSharpness,     good: 46,  atGate: 0.4 },
  { weakness: 'distance', read: faceBoxRatio, gate: GATES.faceBoxRatio.min, good: 0.4, atGate: 0.9 },
  { weakness: 'pose',     read: lean,         gate: 1,                      good: 0.6, atGate: 0.8 },
];

function scorePart(part: QualityPart, frames: ObservedFrame[], view: ViewName): number {
  const reading = median(frames.map((frame) => part.read(frame, view)));
  return part.atGate + (1 - part.atGate) * ramp(reading, part.gate, part.good);
}

/** A view's quality, 0 to 1. No part of it reads how light or dark his skin is. */
export function scoreView(frames: ObservedFrame[], view: ViewName): number {
  return QUALITY_PARTS.reduce((score, part) => score * scorePart(part, frames, view), 1);
}

export function bandOf(confidence: number): ConfidenceBand {
  if (confidence >= 0.75) return 'high';
  return confidence >= 0.55 ? 'medium' : 'low';
}

/** The mean quality of the views times their consistency, and what cost the most. */
export function judgeConfidence(
  frames: Record<ViewName, ObservedFrame[]>,
): Pick<MeasuredScan, 'confidence' | 'confidenceBand' | 'weakness'> {
  const consistency = scoreConsistency(frames);
  const quality = mean(VIEW_NAMES.map((view) => scoreView(frames[view], view)));
  const confidence = Math.round(quality * consistency * 100) / 100;
  const confidenceBand = bandOf(confidence);

  const weakest = QUALITY_PARTS.map((part) => ({
    weakness: part.weakness,
    score: mean(VIEW_NAMES.map((view) => scorePart(part, frames[view], view))),
  })).reduce((worst, part) => (part.score < worst.score ? part : worst), {
    weakness: 'mismatch',
    score: consistency,
  });
  return {
    confidence,
    confidenceBand,
    weakness: confidenceBand === 'high' ? null : weakest.weakness,
  };
}

/** The light that would cost him a High result. It is a hint, and holds up no capture. */
export function findLightHint(observation: Observation, view: ViewName): LightWeakness | null {
  const { face } = observation;
  if (!face) return null;
  const costsHigh = (weakness: LightWeakness): boolean =>
    QUALITY_PARTS.some(
      (part) =>
        part.weakness === weakness &&
        bandOf(scorePart(part, [{ ...observation, face }], view)) !== 'high',
    );
  return (['dim', 'glare', 'sideLight'] as const).find(costsHigh) ?? null;
}
