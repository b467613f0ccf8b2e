import { allows, type Feature, type Tier } from '@/engine/access/access';
import { knownEnd } from '@/engine/access/deadlines';
import { tierOf } from '@/engine/access/planStatus';
import { Refusal } from '@/engine/failure';

import { useFlags } from './flags';
import { useSettings } from './settings';

export const useTier = (): Tier => useSettings(tierOf);
export const currentTier = (): Tier => tierOf(useSettings.getState());

/** When Pro stops at the latest. Null while it renews, and for Lifetime. */
export const proEndsAt = (): Date | null => knownEnd(useSettings.getState());

export function useAccess(feature: Feature): boolean {
  const tier = useTier();
  return useFlags((flags) => allows({ ...flags, tier }, feature));
}

export const hasAccess = (feature: Feature): boolean =>
  allows({ ...useFlags.getState(), tier: currentTier() }, feature);

/** Every guarded action starts with this, so a stale screen gets no further than a tap would. */
export function requireAccess(feature: Feature): void {
  if (!hasAccess(feature)) throw new Refusal('This is part of Chairnote Pro.');
}
