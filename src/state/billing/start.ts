import { services } from '@/services/chosen';
import { defaultBillingSettings } from '@/types/billing';

import { useSettings } from '../settings';
import { checkEntitlement } from './check';
import { useBilling } from './useBilling';
import { StoreLine } from './storeLine';

export function startBilling(): () => void {
  const line = services.billing && new StoreLine(services.billing);
  // With no store, nothing vouches for a record that another build left behind.
  if (!line) useSettings.setState(defaultBillingSettings);
  useBilling.setState({ ...useBilling.getInitialState(), hasStarted: true, line });

  void checkEntitlement();
  const stopListening = services.clock.onResume(() => void checkEntitlement());
  return () => {
    stopListening();
    line?.close();
    useBilling.setState({ hasStarted: false, line: null });
  };
}
