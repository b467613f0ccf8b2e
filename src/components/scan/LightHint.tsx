import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { FadeIn } from '@/components/ui/FadeIn';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/components/ui/theme';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { radius, space } from '@/constants/theme';
import { LIGHT_HINTS } from '@/data/scanWords';
import { useSession } from '@/state/scan/session';

/** Light that lets the capture go ahead, but would cost him a High result. */
export function LightHint(): ReactNode {
  const { colors } = useTheme();
  const words = useSession(({ lightHint }) => lightHint && LIGHT_HINTS[lightHint.weakness]);
  useAnnouncement(words);
  return (
    <Row role="status" justify="center">
      {words !== null && (
        <FadeIn style={[styles.pill, { backgroundColor: colors.caution }]}>
          <Icon name="sunny-outline" size={20} color="onAccent" />
          <Text variant="control" color="onAccent">
            {words}
          </Text>
        </FadeIn>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.feature,
  },
});
