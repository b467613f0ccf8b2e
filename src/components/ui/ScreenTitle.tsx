import type { ReactNode } from 'react';

import { space } from '@/constants/theme';

import { Column, Row } from './Layout';
import { Text } from './Text';

interface ScreenTitleProps {
  eyebrow: string;
  title: string;
  accessory?: ReactNode;
}

export function ScreenTitle({ eyebrow, title, accessory }: ScreenTitleProps): ReactNode {
  return (
    <Row gap="md" align="flex-end" style={{ paddingTop: space.lg }}>
      <Column fill gap="xs">
        <Text variant="eyebrow" color="accent">
          {eyebrow}
        </Text>
        <Text role="heading" variant="display">
          {title}
        </Text>
      </Column>
      {accessory}
    </Row>
  );
}
