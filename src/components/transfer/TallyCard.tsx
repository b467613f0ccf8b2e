import type { ReactNode } from 'react';

import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import type { Tally } from '@/engine/transfer/tally';

export function TallyCard({ title, tally }: { title: string; tally: Tally }): ReactNode {
  return (
    <Card>
      <Text role="heading" variant="eyebrow" color="muted">
        {title}
      </Text>
      <Column gap="xs">
        {tally.map(({ count, noun }) => (
          <Text key={noun} color="secondary">
            <Text variant="heading">{count.toLocaleString('en-US')}</Text> {noun}
          </Text>
        ))}
      </Column>
    </Card>
  );
}
