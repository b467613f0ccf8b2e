import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';
import { radius, space } from '@/constants/theme';
import { askCoach } from '@/state/coach/ask';

/** Questions that one tap asks. */
export function Suggestions({ questions }: { questions: readonly string[] }): ReactNode {
  const { colors } = useTheme();
  return (
    <Column gap="sm">
      {questions.map((question) => (
        <Touchable
          key={question}
          label={question}
          onPress={() => askCoach(question)}
          style={[styles.suggestion, { backgroundColor: colors.inset }]}
        >
          <Text fill>{question}</Text>
          <Icon name="arrow-forward" size={16} />
        </Touchable>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  suggestion: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    borderRadius: radius.control,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
});
