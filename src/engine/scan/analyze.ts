import type { FamilyId } from '@/types/family';
import type { Observation } from '@/types/observation';
import { VIEW_NAMES, type ScanAnalysis, type ViewName, type ViewReading } from '@/types/scan';

import { judgeConfidence } from './confidence';
import { chooseFamily } from './family';
import { faceBoxRatio, findGateFault, type ObservedFrame } from './gates';
import { measureFace } from './measure';
import { median } from './statistics';
import { mapViews } from './views';

function readView(frames: ObservedFrame[]): ViewReading {
  return {
    yaw: median(frames.map(({ face }) => face.pose.yaw)),
    brightness: median(frames.map(({ brightness }) => brightness)),
    sharpness: median(frames.map(({ face }) => face.sharpness)),
    faceBoxRatio: median(frames.map(faceBoxRatio)),
  };
}

/** Turns the frames held for each view into a family, an abstention or a failure. */
export function analyzeScan(
  frames: Record<ViewName, Observation[]>,
  earlierFamilyId: FamilyId | null,
): ScanAnalysis {
  const held = mapViews((view) =>
    frames[view].filter((frame): frame is ObservedFrame => findGateFault(frame, view) === null),
  );
  const missed = VIEW_NAMES.find((view) => held[view].length === 0);
  if (missed) {
    const [fault] = frames[missed].map((frame) => findGateFault(frame, missed));
    return { status: 'failed', view: missed, fault: fault ?? 'noFace' };
  }

  const scan = {
    ...judgeConfidence(held),
    keptEarlierFamily: false,
    hasFullBeard: false,
    measurement: measureFace(held.front),
    readings: mapViews((view) => readView(held[view])),
  };
  return scan.confidenceBand === 'low'
    ? { ...scan, status: 'abstained', familyId: null, nearFamilyId: null }
    : { ...scan, status: 'complete', ...chooseFamily(scan.measurement, earlierFamilyId) };
}
