import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useTheme } from '@/components/ui/theme';
import { space, type ColorName } from '@/constants/theme';
import type { CoachMessage } from '@/types/coachMessage';

interface BubbleProps {
  from: CoachMessage['role'];
  fill: ColorName;
  edge?: ColorName;
  children: ReactNode;
}

export function Bubble({ from, fill, edge = fill, children }: BubbleProps): ReactNode {
  const { colors } = useTheme();
  const paint = { backgroundColor: colors[fill], borderColor: colors[edge] };
  return <View style={[styles.bubble, styles[from], paint]}>{children}</View>;
}

export function QuestionBubble({ text }: { text: string }): ReactNode {
  return (
    <Bubble from="user" fill="accent">
      <Text selectable color="onAccent" accessibilityHint="Your question">
        {text}
      </Text>
    </Bubble>
  );
}

const TAIL_RADIUS = 5;

const styles = StyleSheet.create({
  bubble: {
    gap: space.md,
    borderWidth: 1,
    borderRadius: 20,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  user: { alignSelf: 'flex-end', maxWidth: '86%', borderBottomRightRadius: TAIL_RADIUS },
  coach: { alignSelf: 'flex-start', maxWidth: '94%', borderBottomLeftRadius: TAIL_RADIUS },
});
