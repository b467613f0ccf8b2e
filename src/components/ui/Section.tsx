import type { ReactNode } from 'react';

import { Column, Row } from './Layout';
import { Text } from './Text';

interface SectionProps {
  title: string;
  /** A spaced-capitals label in place of the serif heading, for grouped rows. */
  minor?: boolean;
  accessory?: ReactNode;
  children: ReactNode;
}

export function Section({ title, minor, accessory, children }: SectionProps): ReactNode {
  return (
    <Column gap={minor ? 'sm' : 'md'}>
      <Row gap="sm">
        <Text
          role="heading"
          fill
          variant={minor ? 'eyebrow' : 'heading'}
          color={minor ? 'muted' : 'text'}
        >
          {title}
        </Text>
        {accessory}
      </Row>
      {children}
    </Column>
  );
}
