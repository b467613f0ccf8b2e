import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { space } from '@/constants/theme';

import { Column } from './Layout';
import { Text } from './Text';

interface EmptyStateProps {
  drawing: ReactNode;
  title: string;
  message: string;
  /** What to do next. */
  children?: ReactNode;
}

/** The layout of every empty, locked and error state. */
export function EmptyState({ drawing, title, message, children }: EmptyStateProps): ReactNode {
  return (
    <Column gap="lg" align="center" justify="center" style={styles.state}>
      {drawing}
      <Column gap="sm" style={styles.words}>
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
        <Text color="secondary" align="center">
          {message}
        </Text>
      </Column>
      {children && (
        <Column gap="sm" style={styles.actions}>
          {children}
        </Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, paddingVertical: space.sm },
  words: { width: '100%', maxWidth: 340 },
  actions: { alignSelf: 'stretch', marginTop: space.xs },
});
