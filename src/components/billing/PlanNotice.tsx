import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { awaitedProduct } from '@/engine/access/deadlines';
import { planStatus, type PlanStatus } from '@/engine/access/planStatus';
import { dismissLapseNotice, useBillingRecord } from '@/state/billing/record';

import { pendingWords } from './outcomeWords';
import { openPaywall } from './paywallLink';
import { remedyFor } from './planActions';
import { describePlan, STATUS_WORDS } from './planWords';
import { StillRenewingNotice } from './StillRenewingNotice';

const IN_TROUBLE: readonly PlanStatus[] = ['grace', 'onHold', 'paused', 'unconfirmed'];

/** The one thing, if any, that Home has to say about his plan. */
export function PlanNotice(): ReactNode {
  const record = useBillingRecord();
  const status = planStatus(record);
  const awaited = awaitedProduct(record);
  const { title, tone } = STATUS_WORDS[status];

  if (awaited) return <Notice icon="hourglass-outline" {...pendingWords(awaited)} />;
  if (IN_TROUBLE.includes(status)) {
    return (
      <Notice tone={tone} title={title} message={describePlan(record)} action={remedyFor(record)} />
    );
  }
  if ((status === 'expired' || status === 'refunded') && !record.lapseNoticeDismissed) {
    return (
      <Card>
        <Column gap="xs">
          <Text variant="heading">{title}</Text>
          <Text color="secondary">{describePlan(record)} What you saved stays readable.</Text>
        </Column>
        <Row wrap gap="sm">
          <Button
            label="Renew Pro"
            variant="secondary"
            compact
            onPress={() => openPaywall('plan')}
          />
          <Button label="Hide this" variant="quiet" compact onPress={dismissLapseNotice} />
        </Row>
      </Card>
    );
  }
  return <StillRenewingNotice plan={record.plan} />;
}
