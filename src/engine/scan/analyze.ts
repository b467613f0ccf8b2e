import type { FamilyId } from '@/types/family';
import type { Observation } from '@/types/observation';
import { VIEW_NAMES, type ScanAnalysis, type ViewName, type ViewReading } from '@/types/scan';

import { classifyFamily } from './family';
import { faceBoxRatio, findGateFault } from './gates';
import { measureFace } from './measure';
import { mean, median, ramp } from './statistics';

function readView(frames: Observation[]): ViewReading {
  const held = frames.flatMap(({ face, ...frame }) => (face ? [{ ...frame, face }] : []));
  return {
    yaw: median(held.map(({ face }) => face.pose.yaw)),
    brightness: median(held.map(({ brightness }) => brightness)),
    sharpness: median(held.map(({ face }) => face.sharpness)),
    faceBoxRatio: median(held.map(({ face, width }) => faceBoxRatio(face, width))),
  };
}

/** Turns the frames held for each view into a family, an abstention or a failure. */
export function analyzeScan(
  frames: Record<ViewName, Observation[]>,
  _earlierFamilyId: FamilyId | null,
): ScanAnalysis {
  for (const view of VIEW_NAMES) {
    const faults = frames[view].map((frame) => findGateFault(frame, view));
    if (!faults.includes(null)) return { status: 'failed', view, fault: faults[0] ?? 'noFace' };
  }
  const readings = {
    front: readView(frames.front),
    left: readView(frames.left),
    right: readView(frames.right),
  };
  const quality = mean(VIEW_NAMES.map((view) => ramp(readings[view].brightness, 55, 100)));
  const confidence = Math.round(quality * 100) / 100;
  const confidenceBand = confidence >= 0.75 ? 'high' : confidence >= 0.55 ? 'medium' : 'low';
  const measurement = measureFace(frames.front.flatMap(({ face }) => face ?? []));
  return {
    status: confidenceBand === 'low' ? 'abstained' : 'complete',
    confidence,
    confidenceBand,
    familyId: confidenceBand === 'low' ? null : classifyFamily(measurement),
    nearFamilyId: null,
    weakness: confidenceBand === 'high' ? null : 'dim',
    measurement,
    readings,
  };
}
