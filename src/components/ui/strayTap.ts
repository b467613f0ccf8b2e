import type { GestureResponderEvent, NativeTouchEvent } from 'react-native';

const DOUBLE_TAP_MS = 350;
const DOUBLE_TAP_SPREAD = 24;

let lastTap = { control: '', at: -Infinity, x: 0, y: 0 };

/**
 * True for the second half of a double tap when the first half has put another control under his
 * finger: the next screen's button, a sheet's Delete, the next row of a list.
 */
export function isStrayTap(control: string, event?: GestureResponderEvent): boolean {
  // A press by the Enter key has no place.
  if (!event?.nativeEvent) return false;
  // Only a browser gives `detail`: its own count of the clicks in a row, and zero for a key.
  const { pageX: x, pageY: y, detail }: NativeTouchEvent & { detail?: number } = event.nativeEvent;
  const before = lastTap;
  lastTap = { control, at: event.timeStamp, x, y };
  return (
    control !== before.control &&
    (detail === undefined || detail > 1) &&
    event.timeStamp - before.at < DOUBLE_TAP_MS &&
    Math.hypot(x - before.x, y - before.y) < DOUBLE_TAP_SPREAD
  );
}
