import type { ReactNode } from 'react';

import { Badge } from '@/components/ui/Badge';
import type { Visit } from '@/types/notebook';

export const describeAgain = ({ wouldHaveAgain }: Visit): string | null =>
  wouldHaveAgain === null ? null : wouldHaveAgain ? 'Would have again' : 'Not again';

export function AgainBadge({ visit }: { visit: Visit }): ReactNode {
  const label = describeAgain(visit);
  if (!label) return null;
  return visit.wouldHaveAgain ? (
    <Badge label={label} tone="good" icon="checkmark" />
  ) : (
    <Badge label={label} tone="caution" icon="close" />
  );
}
