import type { ComponentProps, ReactNode } from 'react';

import { Badge } from '@/components/ui/Badge';
import type { ConfidenceBand } from '@/types/scan';

const badges: Record<ConfidenceBand, ComponentProps<typeof Badge>> = {
  high: { label: 'High', tone: 'good', icon: 'checkmark-circle' },
  medium: { label: 'Medium', tone: 'caution', icon: 'contrast' },
  low: { label: 'Low', tone: 'bad', icon: 'alert-circle' },
};

export function ConfidenceBadge({
  band,
  short,
}: {
  band: ConfidenceBand;
  short?: boolean;
}): ReactNode {
  const badge = badges[band];
  return <Badge {...badge} label={short ? badge.label : `${badge.label} confidence`} />;
}
