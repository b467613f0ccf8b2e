import { saveSettings, useSettings } from '@/state/settings';
import type { Settings } from '@/types/settings';

/**
 * This install's proof of its entitlement. It lies in the Settings record, so Delete all and a
 * reinstall lose it, and the store then answers none until Restore is tapped.
 */
type WithReceipt = Partial<Settings> & { practiceReceipt?: true };

export function hasReceipt(): boolean {
  const settings: WithReceipt = useSettings.getState();
  return settings.practiceReceipt === true;
}

export async function issueReceipt(): Promise<void> {
  const receipt: WithReceipt = { practiceReceipt: true };
  if (!hasReceipt()) await saveSettings(receipt);
}
