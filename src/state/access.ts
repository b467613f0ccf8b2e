import { allows, type Feature, type Tier } from '@/engine/access/access';
import { knownEnd } from '@/engine/access/deadlines';
import { tierOf } from '@/engine/access/planStatus';
import { Refusal } from '@/engine/failure';

import { useFlags } from './flags';
import { useSettings } from './settings';

export const useTier = (): Tier => useSettings(tierOf);
export const currentTier = (): Tier => tierOf(useSettings.getState());

/** When Pro is known to stop. Null while it renews, and for Lifetime or a plan with no date. */
export function proEndsAt(): Date | null {
  const end = knownEnd(useSettings.getState());
  return end === null ? null : new Date(end);
}

export function useAccess(feature: Feature): boolean {
  return allows(
    { tier: useTier(), freeScanUsed: useFlags((flags) => flags.freeScanUsed) },
    feature,
  );
}

export function hasAccess(feature: Feature): boolean {
  return allows({ tier: currentTier(), freeScanUsed: useFlags.getState().freeScanUsed }, feature);
}

/** Every guarded action starts with this, so a stale screen gets no further than a tap would. */
export function requireAccess(feature: Feature): void {
  if (!hasAccess(feature)) throw new Refusal('This is part of Chairnote Pro.');
}
