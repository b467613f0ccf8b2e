import type { ClockTime } from '@/types/routine';

const NAMED_TIMES = new Map([
  ['noon', '12:00'],
  ['midday', '12:00'],
  ['midnight', '00:00'],
  ['24:00', '00:00'],
]);
const TYPED_TIME =
  /^(\d{1,2})(?: ?[:.,;h]? ?(\d\d)(?::00)?)? ?(?:h|hrs?|o['’]? ?clock)? ?(?:([ap])\.? ?m?)?\.?$/;

export function splitTime(time: ClockTime): { hour: number; minute: number } {
  return { hour: Number(time.slice(0, 2)), minute: Number(time.slice(3)) };
}

/**
 * Reads a time as people type it, or gives null. With `assumePm`, an hour that could be either,
 * as in "9:30" but not "09:30", is after noon.
 */
export function parseTime(typed: string, assumePm = false): ClockTime | null {
  const text = typed
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();
  const named = NAMED_TIMES.get(text.replace(/^12 /, ''));
  const [, hours, minutes = '00', half] = TYPED_TIME.exec(text) ?? [];
  if (named || !hours) return named ?? null;

  let hour = Number(hours);
  const contradicts = (half === 'a' && hour > 12) || (half === 'p' && hour === 0);
  if (hour > 23 || Number(minutes) > 59 || contradicts) return null;
  const isPm = half ? half === 'p' : assumePm && !hours.startsWith('0');
  if (isPm && hour < 12) hour += 12;
  if (half === 'a' && hour === 12) hour = 0;
  return `${String(hour).padStart(2, '0')}:${minutes}`;
}

export function formatTime(time: ClockTime, uses24Hours: boolean): string {
  if (uses24Hours) return time;
  const { hour } = splitTime(time);
  return `${hour % 12 || 12}${time.slice(2)} ${hour < 12 ? 'AM' : 'PM'}`;
}
