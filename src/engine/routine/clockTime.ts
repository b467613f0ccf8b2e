import type { ClockTime } from '@/types/routine';

export function splitTime(time: ClockTime): { hour: number; minute: number } {
  return { hour: Number(time.slice(0, 2)), minute: Number(time.slice(3)) };
}

export function formatTime(time: ClockTime, uses24Hours: boolean): string {
  if (uses24Hours) return time;
  const { hour } = splitTime(time);
  return `${hour % 12 || 12}${time.slice(2)} ${hour < 12 ? 'AM' : 'PM'}`;
}
