import { findLightHint } from '@/engine/scan/confidence';
import { traceOverlay } from '@/engine/scan/overlay';
import type { Observation, Still } from '@/types/observation';
import { VIEW_NAMES, type AcceptedView, type Retake, type ViewName } from '@/types/scan';

export interface Capture {
  frames: Observation[];
  still: Still;
}

export type Captures = Record<ViewName, Capture>;

export async function checkView(
  view: ViewName,
  { frames: [frame], still: { landmarks, pixels } }: Capture,
): Promise<AcceptedView | Retake> {
  if (!landmarks || !frame) return { status: 'failed', view, fault: 'noFace' };
  const { outline } = traceOverlay(landmarks, pixels.width, pixels.height);
  return { status: 'measured', weakness: findLightHint(frame, view), outline };
}

export async function findRetake(captures: Captures): Promise<Retake | null> {
  const checks = await Promise.all(VIEW_NAMES.map((view) => checkView(view, captures[view])));
  return checks.find((check) => check.status === 'failed') ?? null;
}
