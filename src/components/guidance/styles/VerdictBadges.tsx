import type { ReactNode } from 'react';

import { Badge } from '@/components/ui/Badge';
import type { IconName } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import type { Tone } from '@/components/ui/tone';
import { describeWait } from '@/engine/guidance/growth';
import type { Fit, Verdict } from '@/engine/guidance/verdict';

export const FIT_MARKS: Record<Fit, { label: string; tone: Tone; icon: IconName }> = {
  suits: { label: 'Suits you', tone: 'good', icon: 'checkmark-circle-outline' },
  change: { label: 'Works with a change', tone: 'caution', icon: 'cut-outline' },
  avoid: { label: 'On your avoid list', tone: 'bad', icon: 'close-circle-outline' },
  notForHair: { label: 'Not for your hair', tone: 'bad', icon: 'close-circle-outline' },
};

export function WaitBadge({ months }: { months: number }): ReactNode {
  return <Badge label={describeWait(months)} icon="hourglass-outline" />;
}

export function VerdictBadges({ fit, wait }: Verdict): ReactNode {
  return (
    <Row wrap gap="xs">
      <Badge {...FIT_MARKS[fit]} />
      {wait && <WaitBadge months={wait.months} />}
    </Row>
  );
}
