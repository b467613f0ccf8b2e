import { allows, type Feature, type Tier } from '@/engine/access/access';
import { Refusal } from '@/engine/failure';
import type { Settings } from '@/types/settings';

import { useFlags } from './flags';
import { useSettings } from './settings';

function tierOf({ entitlement, entitlementSource }: Settings): Tier {
  if (entitlement === 'pro') return 'pro';
  return entitlementSource ? 'lapsed' : 'free';
}

export const useTier = (): Tier => useSettings(tierOf);
export const currentTier = (): Tier => tierOf(useSettings.getState());

export function onTierChange(listener: () => void): () => void {
  return useSettings.subscribe((settings, before) => {
    if (tierOf(settings) !== tierOf(before)) listener();
  });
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
