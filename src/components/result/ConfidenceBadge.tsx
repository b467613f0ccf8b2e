import type { ComponentProps, ReactNode } from 'react';

import { Badge } from '@/components/ui/Badge';
import type { ConfidenceBand } from '@/types/scan';

const badges: Record<ConfidenceBand, ComponentProps<typeof Badge>> = {
  high: { label: 'High confidence', tone: 'good', icon: 'checkmark-circle' },
  medium: { label: 'Medium confidence', tone: 'caution', icon: 'contrast' },
  low: { label: 'Low confidence', tone: 'bad', icon: 'alert-circle' },
};

export function ConfidenceBadge({ band }: { band: ConfidenceBand }): ReactNode {
  return <Badge {...badges[band]} />;
}
