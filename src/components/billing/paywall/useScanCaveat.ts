import { useScans } from '@/state/scan/library';

/** What Pro could not give him from his latest scan, so that he knows before he pays. */
export function useScanCaveat(): string | null {
  const isWeak = useScans(({ latest }) => latest !== null && latest.confidenceBand !== 'high');
  return isWeak
    ? 'Skin and Colors need a better scan than your latest. Pro includes rescans.'
    : null;
}
