import { useEffect, type ReactNode } from 'react';

import { SceneDrawing } from '@/components/drawings/SceneDrawing';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { goBack } from '@/components/ui/navigation';
import { planStatus } from '@/engine/access/planStatus';
import { haptics } from '@/services/haptics/haptics';
import type { BillingSettings, ProductId } from '@/types/billing';

import { NO_STORE_WORDS, pendingWords } from '../outcomeWords';
import { remedyFor } from '../planActions';
import { PlanSummary } from '../PlanSummary';
import { describePlan, STATUS_WORDS } from '../planWords';
import { StillRenewingNotice } from '../StillRenewingNotice';
import type { RestoreControl } from '../useRestore';
import { FooterLinks } from './FooterLinks';
import { PaywallMessage } from './PaywallMessage';
import { ReasonDrawing } from './ReasonDrawing';

const LEAVE = { label: 'Back to Chairnote', onPress: goBack };

const drawChair = (size: number): ReactNode => <SceneDrawing scene="chair" size={size} />;

export function NoStore(): ReactNode {
  return (
    <PaywallMessage draw={drawChair} {...NO_STORE_WORDS} action={LEAVE} footer={<FooterLinks />} />
  );
}

interface AwaitingProps {
  productId: ProductId;
  restore: RestoreControl;
}

export function Awaiting({ productId, restore }: AwaitingProps): ReactNode {
  return (
    <PaywallMessage
      draw={drawChair}
      seal={{ icon: 'hourglass-outline', tone: 'accent' }}
      {...pendingWords(productId)}
      action={LEAVE}
      footer={<FooterLinks restore={restore} />}
    />
  );
}

interface SuspendedProps {
  record: BillingSettings;
  restore: RestoreControl;
}

export function Suspended({ record, restore }: SuspendedProps): ReactNode {
  const { title, tone } = STATUS_WORDS[planStatus(record)];
  return (
    <PaywallMessage
      draw={drawChair}
      seal={{ icon: 'pause', tone }}
      title={title}
      message={`${describePlan(record)} There is no need to buy again.`}
      action={remedyFor(record) ?? LEAVE}
      footer={<FooterLinks restore={restore} />}
    />
  );
}

interface UnlockedProps {
  record: BillingSettings;
  /** What has just happened. Null when he had Pro all along. */
  news: string | null;
  onContinue: () => void;
}

export function Unlocked({ record, news, onContinue }: UnlockedProps): ReactNode {
  const isNews = news !== null;
  const remedy = remedyFor(record);
  useEffect(() => {
    if (isNews) haptics.success();
  }, [isNews]);

  return (
    <PaywallMessage
      draw={(size) => <ReasonDrawing reason="plan" size={size} />}
      seal={{ icon: 'checkmark', tone: 'good' }}
      title={news ?? STATUS_WORDS[planStatus(record)].title}
      action={{ label: 'Continue', onPress: onContinue }}
    >
      <StillRenewingNotice plan={record.plan} />
      <Card>
        <PlanSummary record={record} />
        {remedy && <Button {...remedy} variant="secondary" compact />}
      </Card>
    </PaywallMessage>
  );
}
