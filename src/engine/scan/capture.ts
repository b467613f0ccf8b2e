import type { Observation } from '@/types/observation';
import type { GateFault, LightWeakness, ViewName } from '@/types/scan';

import { clamp } from '../clamp';
import { findLightHint } from './confidence';
import { findGateFault } from './gates';

export const HOLD_MS = 1000;
/** A hint stays until its cause has been gone this long, so that hints do not flicker. */
export const HINT_LINGER_MS = 600;
const LIGHT_LINGER_MS = 1000;
const LIGHT_GATES: (GateFault | null)[] = ['tooDark', 'tooBright', 'backlit'];
const STEADY_MS = 300;
const STUCK_MS = 15_000;
// A stall in the camera must not count as holding still.
const LONGEST_FRAME_MS = 500;

/** Progress toward capturing one view. */
export interface Hold {
  /** The unbroken run of frames that passed every gate. */
  frames: Observation[];
  heldMs: number;
  /** What to tell him. Null is "Hold still". */
  hint: GateFault | null;
  hintSeenAt: number;
  lastFrameAt: number;
  blockedMs: Partial<Record<GateFault, number>>;
}

export function advanceHold(
  hold: Hold | null,
  observation: Observation,
  view: ViewName,
  now: number,
): Hold {
  const fault = findGateFault(observation, view);
  const frames = fault ? [] : [...(hold?.frames ?? []), observation];
  if (!hold)
    return { frames, heldMs: 0, hint: fault, hintSeenAt: now, lastFrameAt: now, blockedMs: {} };

  const elapsed = clamp(now - hold.lastFrameAt, 0, LONGEST_FRAME_MS);
  const heldMs = frames.length > 1 ? hold.heldMs + elapsed : 0;
  const takesHint = fault
    ? fault === hold.hint || now - hold.hintSeenAt >= HINT_LINGER_MS
    : heldMs >= STEADY_MS;
  return {
    frames,
    heldMs,
    hint: takesHint ? fault : hold.hint,
    hintSeenAt: takesHint ? now : hold.hintSeenAt,
    lastFrameAt: now,
    blockedMs: fault
      ? { ...hold.blockedMs, [fault]: (hold.blockedMs[fault] ?? 0) + elapsed }
      : hold.blockedMs,
  };
}

export const isHeld = (hold: Hold | null): boolean => hold !== null && hold.heldMs >= HOLD_MS;

/** Once capture has been blocked for a long while, the gate that blocked it most. */
export function findStubbornFault({ blockedMs }: Hold): GateFault | null {
  const blocks = (Object.entries(blockedMs) as [GateFault, number][]).sort((a, b) => b[1] - a[1]);
  const total = blocks.reduce((sum, [, milliseconds]) => sum + milliseconds, 0);
  return total >= STUCK_MS ? (blocks[0]?.[0] ?? null) : null;
}

export interface LightHint {
  weakness: LightWeakness;
  seenAt: number;
}

/** It lingers for longer than a gate's hint, since light near its limit comes and goes. */
export function advanceLightHint(
  hint: LightHint | null,
  observation: Observation,
  view: ViewName,
  now: number,
): LightHint | null {
  // The main hint is already about the light.
  if (LIGHT_GATES.includes(findGateFault(observation, view))) return null;
  const weakness = findLightHint(observation, view);
  const isLingering = hint && hint.weakness !== weakness && now - hint.seenAt < LIGHT_LINGER_MS;
  return isLingering ? hint : weakness && { weakness, seenAt: now };
}
