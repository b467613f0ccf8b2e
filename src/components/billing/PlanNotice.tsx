import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { planStatus } from '@/engine/access/planStatus';
import { dismissLapseNotice, useBillingRecord } from '@/state/billing/record';

import { openPaywall } from './paywallLink';
import { describePlan, STATUS_WORDS } from './planWords';
import { PendingNotice, StillRenewingNotice, TroubleNotice } from './standingNotices';

function EndedCard(): ReactNode {
  const record = useBillingRecord();
  const status = planStatus(record);
  if ((status !== 'expired' && status !== 'refunded') || record.lapseNoticeDismissed) return null;
  return (
    <Card>
      <Column gap="xs">
        <Text variant="heading">{STATUS_WORDS[status].title}</Text>
        <Text color="secondary">{describePlan(record)} What you saved stays readable.</Text>
      </Column>
      <Row wrap gap="sm">
        <Button label="Renew Pro" variant="secondary" compact onPress={() => openPaywall('plan')} />
        <Button label="Hide this" variant="quiet" compact onPress={dismissLapseNotice} />
      </Row>
    </Card>
  );
}

/** All that Home has to say about his plan. None of it hides the rest. */
export function PlanNotice(): ReactNode {
  return (
    <>
      <TroubleNotice />
      <StillRenewingNotice />
      <PendingNotice />
      <EndedCard />
    </>
  );
}
