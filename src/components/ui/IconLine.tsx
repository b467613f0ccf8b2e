import type { ReactNode } from 'react';

import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';

/** One point of a short list. */
export function IconLine({
  icon,
  title,
  text,
}: {
  icon: IconName;
  title?: string;
  text: string;
}): ReactNode {
  return (
    <Row gap="md" align="flex-start">
      <Icon name={icon} size={22} />
      <Column fill>
        {title !== undefined && <Text variant="strong">{title}</Text>}
        <Text color="secondary">{text}</Text>
      </Column>
    </Row>
  );
}
