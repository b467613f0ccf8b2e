import type { SteadyClock } from '@/types/billing';

/** A time that follows the device's clock forward, and carries on from there when it is set back. */
export const steadyTime = ({ seenAt, setBackBy }: SteadyClock, deviceTime: number): number =>
  Math.max(deviceTime, seenAt) + setBackBy;

export const noteTime = (clock: SteadyClock, deviceTime: number): SteadyClock => ({
  seenAt: deviceTime,
  setBackBy: steadyTime(clock, deviceTime) - deviceTime,
});
