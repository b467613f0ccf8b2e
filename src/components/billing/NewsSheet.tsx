import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { markSeen, useUntoldNews } from '@/state/billing/news';
import { useBillingRecord } from '@/state/billing/record';
import { useBilling } from '@/state/billing/useBilling';
import type { BillingNews } from '@/types/billing';

import { nextStepAfter } from './nextStep';
import { newsWords } from './outcomeWords';
import { PlanSummary } from './PlanSummary';
import { PendingNotice, StillRenewingNotice } from './standingNotices';

function OneNews({ news }: { news: BillingNews }): ReactNode {
  const record = useBillingRecord();
  const { title, message } = newsWords(news, record);
  const nextStep = nextStepAfter(news, record, useBilling());
  const goOn = (): void => {
    markSeen(news);
    nextStep?.onPress();
  };
  return (
    <Sheet
      outlastsScreen
      title={title}
      onClose={() => markSeen(news)}
      footer={<Button label={nextStep?.label ?? 'Continue'} onPress={goOn} />}
    >
      {news.about === 'plan' ? (
        <>
          <StillRenewingNotice />
          <Card>
            <PlanSummary record={record} />
          </Card>
          <PendingNotice />
        </>
      ) : (
        <Text color="secondary">{message}</Text>
      )}
    </Sheet>
  );
}

/** Tells him each outcome once, over whatever screen he is on. */
export function NewsSheet(): ReactNode {
  const news = useUntoldNews();
  return news && <OneNews news={news} />;
}
