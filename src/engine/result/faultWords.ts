import {
  FAULT_WORDS,
  NOT_FACING_FRONT,
  TURNED_TOO_FAR,
  WEAKNESS_WORDS,
  type FaultWords,
} from '@/data/scanWords';
import type { CoverFault, GateFault, Retake, ViewName } from '@/types/scan';

/** The turn that leads into each view. */
export const ONWARD_TURN: Record<ViewName, GateFault | null> = {
  front: null,
  left: 'turnLeft',
  right: 'turnRight',
};

/** The hint, the stuck sheet and a refusal all go by this, so that they ask for the same thing. */
export function wordFault(fault: GateFault | CoverFault, view: ViewName): FaultWords {
  const isTurn = fault === 'turnLeft' || fault === 'turnRight';
  if (!isTurn || fault === ONWARD_TURN[view]) return FAULT_WORDS[fault];
  return view === 'front' ? NOT_FACING_FRONT : TURNED_TOO_FAR;
}

export function wordRetake(retake: Retake): FaultWords {
  if (retake.fault !== 'weakFront') return wordFault(retake.fault, retake.view);
  const { mark, changes } = WEAKNESS_WORDS[retake.weakness];
  return {
    hint: 'Take the front view again',
    problem: `The front view is too weak to measure (${mark.toLowerCase()})`,
    remedy: changes.join(' '),
  };
}
