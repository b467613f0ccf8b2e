import type { ReactNode } from 'react';

import { Column, Row } from '@/components/ui/Layout';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { describeWait } from '@/engine/guidance/growth';
import type { Growth } from '@/engine/notebook/growingOut';

export function GrowthBar({ growth: { share, monthsLeft } }: { growth: Growth }): ReactNode {
  return (
    <Column gap="sm">
      <Row wrap justify="space-between" align="baseline">
        <Text variant="strong">Growing it out</Text>
        <Text variant="caption" color="muted">
          {monthsLeft > 0 ? describeWait(monthsLeft) : 'Likely long enough now'}
        </Text>
      </Row>
      <ProgressBar label="Length grown" share={share} />
    </Column>
  );
}
