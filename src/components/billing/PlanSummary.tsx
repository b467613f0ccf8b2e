import type { ReactNode } from 'react';

import { Badge } from '@/components/ui/Badge';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { planStatus } from '@/engine/access/planStatus';
import type { BillingSettings } from '@/types/billing';

import { describePlan, PLAN_NAMES, STATUS_WORDS } from './planWords';

export function PlanSummary({ record }: { record: BillingSettings }): ReactNode {
  const { badge, tone } = STATUS_WORDS[planStatus(record)];
  const source = record.entitlementSource;
  return (
    <Column gap="xs">
      <Row wrap gap="sm" justify="space-between">
        <Text variant="heading">{source ? `Pro ${PLAN_NAMES[source]}` : 'Chairnote'}</Text>
        <Badge label={badge} tone={tone} />
      </Row>
      <Text color="secondary">{describePlan(record)}</Text>
    </Column>
  );
}
