import { currentTier } from '@/state/access';
import { useSettings } from '@/state/settings';

export function onTierChange(listener) {
  let last = currentTier();
  return useSettings.subscribe(() => {
    if (currentTier() === last) return;
    last = currentTier();
    listener();
  });
}
