import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';

interface QuestionProps {
  title: string;
  hint: string;
  /** Skip, or Clear. */
  action: { label: string; onPress: () => void } | null;
  children: ReactNode;
}

export function Question({ title, hint, action, children }: QuestionProps): ReactNode {
  return (
    <Column gap="md">
      <Column>
        <Row>
          <Text role="heading" variant="heading" fill>
            {title}
          </Text>
          {action && (
            <Button
              {...action}
              aria-label={`${action.label}: ${title}`}
              variant="quiet"
              compact
              style={styles.action}
            />
          )}
        </Row>
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      </Column>
      {children}
    </Column>
  );
}

// The word, not its touch target, lines up with the title and the card's edge.
const styles = StyleSheet.create({ action: { marginVertical: -space.md, marginRight: -space.md } });
