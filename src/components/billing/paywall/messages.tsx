import { useEffect, type ReactNode } from 'react';

import { SceneDrawing } from '@/components/drawings/SceneDrawing';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { goBack } from '@/components/ui/navigation';
import { planStatus } from '@/engine/access/planStatus';
import { haptics } from '@/state/haptics';
import type { BillingNews, BillingSettings, ProductId } from '@/types/billing';

import { newsWords, NO_STORE_WORDS, pendingWords } from '../outcomeWords';
import { remedyFor } from '../planActions';
import { PlanSummary } from '../PlanSummary';
import { describePlan, STATUS_WORDS } from '../planWords';
import { StillRenewingNotice, TroubleNotice } from '../standingNotices';
import { FooterLinks } from './FooterLinks';
import { PaywallMessage } from './PaywallMessage';
import { ReasonDrawing } from './ReasonDrawing';

const LEAVE = { label: 'Back to Chairnote', onPress: goBack };

const drawChair = (size: number): ReactNode => <SceneDrawing scene="chair" size={size} />;

export function NoStore(): ReactNode {
  return (
    <PaywallMessage
      draw={drawChair}
      {...NO_STORE_WORDS}
      action={LEAVE}
      footer={<FooterLinks withRestore={false} />}
    />
  );
}

export function Awaiting({ productId }: { productId: ProductId }): ReactNode {
  return (
    <PaywallMessage
      draw={drawChair}
      seal={{ icon: 'hourglass-outline', tone: 'accent' }}
      {...pendingWords(productId)}
      action={LEAVE}
      footer={<FooterLinks />}
    >
      <TroubleNotice />
    </PaywallMessage>
  );
}

export function Suspended({ record }: { record: BillingSettings }): ReactNode {
  const { title, tone } = STATUS_WORDS[planStatus(record)];
  return (
    <PaywallMessage
      draw={drawChair}
      seal={{ icon: 'pause', tone }}
      title={title}
      message={`${describePlan(record)} There is no need to buy again.`}
      action={remedyFor(record) ?? LEAVE}
      footer={<FooterLinks />}
    />
  );
}

interface UnlockedProps {
  record: BillingSettings;
  /** What has just happened. There is none when he had Pro all along. */
  news: BillingNews | undefined;
  onContinue: () => void;
}

export function Unlocked({ record, news, onContinue }: UnlockedProps): ReactNode {
  const isNews = news !== undefined;
  const remedy = remedyFor(record);
  useEffect(() => {
    if (isNews) haptics.success();
  }, [isNews]);

  return (
    <PaywallMessage
      draw={(size) => <ReasonDrawing reason="plan" size={size} />}
      seal={{ icon: 'checkmark', tone: 'good' }}
      title={news ? newsWords(news, record).title : STATUS_WORDS[planStatus(record)].title}
      action={{ label: 'Continue', onPress: onContinue }}
      onClose={onContinue}
    >
      <StillRenewingNotice />
      <Card>
        <PlanSummary record={record} />
        {remedy && <Button {...remedy} variant="secondary" compact />}
      </Card>
    </PaywallMessage>
  );
}
