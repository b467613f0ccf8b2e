import { readGuidance } from '@/services/database/guidance';

import { useScans } from '../scan/library';
import { useLoaded } from '../useLoaded';

const STRICTLY_GATED = ['skin', 'color'] as const;
type MissingKind = (typeof STRICTLY_GATED)[number];

async function readMissing(scanId: string | undefined): Promise<MissingKind[]> {
  const guidance = scanId ? await readGuidance(scanId) : null;
  return STRICTLY_GATED.filter((kind) => guidance?.[kind].gatePassed === false);
}

/** What Pro could not give him from his latest scan, so that he knows before he pays. */
export function useMissingGuidance(): MissingKind[] {
  const scanId = useScans(({ latest }) => latest?.id);
  return useLoaded(readMissing, scanId) ?? [];
}
