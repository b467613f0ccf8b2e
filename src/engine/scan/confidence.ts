import { RULER, type Limits } from '@/data/scan/ruler';
import type { Observation } from '@/types/observation';
import {
  VIEW_NAMES,
  type ConfidenceBand,
  type LightWeakness,
  type Scan,
  type ScanWeakness,
  type ViewName,
} from '@/types/scan';

import { faceBoxRatio, GATES, type ObservedFrame } from './gates';
import { mean, median, ramp } from './statistics';

/** Each part of a view's quality, 0 to 1. None of them reads how light or dark his skin is. */
export type Quality = Record<Exclude<ScanWeakness, 'mismatch'>, number>;

export const BAND_FLOORS = { high: 0.75, medium: 0.55 };
const LIGHT_PARTS: readonly LightWeakness[] = ['dim', 'glare', 'sideLight'];
const PARTS: readonly (keyof Quality)[] = [...LIGHT_PARTS, 'blur', 'distance', 'pose'];
/** Past this, the shaded half of the outline is being guessed. */
const DEEP_SHADOW: Limits = { gate: 0.25, good: 0.5 };
/** A turned head's far cheek is in its own shade. */
const TURNED_EVENNESS = 0.7;

export function scoreParts(frames: ObservedFrame[], view: ViewName): Quality {
  const typical = (read: (frame: ObservedFrame) => number): number => median(frames.map(read));
  const score = (reading: number, { gate, good }: Limits, atGate: number): number =>
    atGate + (1 - atGate) * ramp(reading, gate, good);

  const brightness = typical((frame) => frame.brightness);
  const evenness = typical(({ face }) => face.evenness) / (view === 'front' ? 1 : TURNED_EVENNESS);
  const sharpness = typical(({ face }) => face.sharpness);
  const lean = typical(({ face: { pose } }) => Math.max(Math.abs(pose.pitch), Math.abs(pose.roll)));
  return {
    dim: score(brightness, { gate: GATES.brightness.min, good: 100 }, 0.2),
    glare: score(brightness, { gate: GATES.brightness.max, good: 180 }, 0.6),
    sideLight: score(evenness, RULER.evenness, 0.7) * score(evenness, DEEP_SHADOW, 0.6),
    blur: score(sharpness, RULER.sharpness, 0.4),
    distance: score(typical(faceBoxRatio), { gate: GATES.faceBoxRatio.min, good: 0.4 }, 0.9),
    pose: score(lean / GATES.maxLean[view], { gate: 1, good: 0.6 }, 0.8),
  };
}

export const scoreView = (quality: Quality, parts = PARTS): number =>
  parts.reduce((score, part) => score * quality[part], 1);

const rounded = (score: number): number => Math.round(score * 100) / 100;

export function bandOf(score: number): ConfidenceBand {
  if (rounded(score) >= BAND_FLOORS.high) return 'high';
  return rounded(score) >= BAND_FLOORS.medium ? 'medium' : 'low';
}

const lowest = <Part>(parts: readonly Part[], scoreOf: (part: Part) => number): Part =>
  parts.reduce((worst, part) => (scoreOf(part) < scoreOf(worst) ? part : worst));

function findWeakLight(quality: Quality): LightWeakness | null {
  if (bandOf(scoreView(quality, LIGHT_PARTS)) === 'high') return null;
  return lowest(LIGHT_PARTS, (part) => quality[part]);
}

/** What keeps one view from being High by itself. */
export const findWeakness = (quality: Quality): ScanWeakness | null =>
  bandOf(scoreView(quality)) === 'high' ? null : lowest(PARTS, (part) => quality[part]);

/** The light that would cost him a High result. It is a hint, and holds up no capture. */
export function findLightHint(observation: Observation, view: ViewName): LightWeakness | null {
  const { face } = observation;
  return face && findWeakLight(scoreParts([{ ...observation, face }], view));
}

/** Why a Front that would abstain alone must be retaken, when good sides would carry it through. */
export function findWeakFront(
  views: Record<ViewName, Quality>,
  consistency: number,
): ScanWeakness | null {
  const whole = mean(VIEW_NAMES.map((view) => scoreView(views[view]))) * consistency;
  const isCarried = bandOf(scoreView(views.front)) === 'low' && bandOf(whole) !== 'low';
  return isCarried ? findWeakness(views.front) : null;
}

/** The mean quality of the views times their consistency, and what cost the most. */
export function judgeConfidence(
  views: Record<ViewName, Quality>,
  consistency: number,
): Pick<Scan, 'confidence' | 'confidenceBand' | 'weakness'> {
  // The sides only vouch for what the Front shows, so neither is worth more than the Front's light.
  const frontLight = scoreView(views.front, LIGHT_PARTS);
  const quality = mean(VIEW_NAMES.map((view) => Math.min(scoreView(views[view]), frontLight)));
  const confidence = rounded(quality * consistency);
  const confidenceBand = bandOf(confidence);
  if (confidenceBand === 'high') return { confidence, confidenceBand, weakness: null };

  // Poor light makes views disagree too, so it is named first.
  const weakness =
    findWeakLight(views.front) ??
    lowest(['mismatch' as const, ...PARTS], (part) =>
      part === 'mismatch' ? consistency : mean(VIEW_NAMES.map((view) => views[view][part])),
    );
  return { confidence, confidenceBand, weakness };
}
