import { findCover } from '@/engine/face/covers';
import type { FaceMesh, Observation, RgbaImage, TracedFace } from '@/types/observation';
import type {
  AcceptedView,
  CoverFault,
  GateFault,
  Retake,
  ViewName,
  ViewReading,
} from '@/types/scan';

import { findLightHint, findWeakness, scoreParts, type Quality } from './confidence';
import { faceBoxRatio, findGateFault, findStillFault, type ObservedFrame } from './gates';
import { readHead, type Head } from './measure';
import { observePicture } from './observePicture';
import { traceOverlay } from './overlay';
import { median } from './statistics';

/** A view's held frames, its photo, and what the landmark model found in that. */
export interface TracedView {
  frames: Observation[];
  pixels: RgbaImage;
  traced: TracedFace | null;
}

export interface SoundView extends AcceptedView {
  photo: { pixels: RgbaImage; landmarks: FaceMesh };
  head: Head;
  quality: Quality;
  reading: ViewReading;
}

/** The model guesses at a mouth and chin that a cover or poor light hides, and then fails these gates. */
const FAULTS_OF_A_GUESS: GateFault[] = ['mouthOpen', 'chinTooHigh', 'chinTooLow'];

function readFrames(frames: ObservedFrame[]): ViewReading {
  return {
    yaw: median(frames.map(({ face }) => face.pose.yaw)),
    brightness: median(frames.map(({ brightness }) => brightness)),
    sharpness: median(frames.map(({ face }) => face.sharpness)),
    faceBoxRatio: median(frames.map(faceBoxRatio)),
  };
}

/** Everything that can be told from one view alone, so that it is done while he turns to the next. */
export function judgeView(
  view: ViewName,
  { frames, pixels, traced }: TracedView,
): SoundView | Retake {
  const refuse = (fault: GateFault | CoverFault): Retake => ({ status: 'failed', view, fault });
  const held = frames.filter((frame): frame is ObservedFrame => !findGateFault(frame, view));
  const cover = traced && view === 'front' ? findCover(pixels, traced) : null;
  const [frame] = held;
  if (!frame) {
    const [first] = frames;
    const fault = (first && findGateFault(first, view)) ?? 'noFace';
    if (!first || view !== 'front' || !FAULTS_OF_A_GUESS.includes(fault)) return refuse(fault);
    const weakness = cover ? null : findLightHint(first, view);
    return weakness
      ? { status: 'failed', view, fault: 'weakFront', weakness }
      : refuse(cover ?? fault);
  }
  if (!traced) return refuse('noFace');
  const { mesh } = traced;
  const fault = cover ?? findStillFault(observePicture(pixels, mesh, frame), view);
  if (fault) return refuse(fault);

  const quality = scoreParts(held, view);
  return {
    status: 'measured',
    weakness: findWeakness(quality),
    outline: traceOverlay(mesh, pixels).outline,
    photo: { pixels, landmarks: mesh },
    head: readHead(mesh, { width: pixels.width, fieldOfView: frame.fieldOfView }),
    quality,
    reading: readFrames(held),
  };
}
