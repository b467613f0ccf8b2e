import type { GestureResponderEvent } from 'react-native';

const DOUBLE_TAP_MS = 300;
const DOUBLE_TAP_SPREAD = 24;

interface Tap {
  pageX: number;
  pageY: number;
  /** Only in a browser: its own count of the clicks in a row, and zero for a key. */
  detail?: number;
}

let lastCounted = { stepper: null as string | null, at: -Infinity, x: 0, y: 0 };

/**
 * True for the second half of a double tap, which would skip a page, undo a choice, or press
 * whatever the first half has put under the finger. A control that takes every tap names itself
 * as `stepper`.
 */
export function isStrayTap(stepper: string | null, event?: GestureResponderEvent): boolean {
  // A press by the Enter key has no place.
  if (!event?.nativeEvent) return false;
  const { pageX: x, pageY: y, detail }: Tap = event.nativeEvent;
  // When the finger lifted, however late a busy app hears of it.
  const at = event.timeStamp;
  const isStray =
    (stepper === null || stepper !== lastCounted.stepper) &&
    (detail === undefined || detail > 1) &&
    at - lastCounted.at < DOUBLE_TAP_MS &&
    Math.hypot(x - lastCounted.x, y - lastCounted.y) < DOUBLE_TAP_SPREAD;
  if (!isStray) lastCounted = { stepper, at, x, y };
  return isStray;
}
