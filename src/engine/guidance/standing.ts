/** How far "Mid-range" reaches on each side of the average, in standard deviations. */
export const MID_RANGE = 0.5;

export type Side = -1 | 0 | 1;

/** The result's scales and each style's reason both go by this, so that they agree. */
export function sideOf(standing: number): Side {
  if (Math.abs(standing) < MID_RANGE) return 0;
  return standing < 0 ? -1 : 1;
}
