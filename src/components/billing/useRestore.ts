import { restore } from '@/state/billing/transactions';
import { isFreeToRestore, useBilling } from '@/state/billing/useBilling';

import type { PlanAction } from './planActions';

export const RESTORE: PlanAction = { label: 'Restore purchase', onPress: () => void restore() };

export function useRestore(): PlanAction & { busy: boolean; disabled: boolean } {
  const busy = useBilling(({ isRestoring }) => isRestoring);
  const isFree = useBilling(isFreeToRestore);
  return { ...RESTORE, busy, disabled: !isFree && !busy };
}
