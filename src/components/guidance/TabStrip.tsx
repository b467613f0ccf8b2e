import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';
import { radius, space } from '@/constants/theme';
import { GUIDANCE_KINDS, type GuidanceKind } from '@/types/guidance';

import { KINDS } from './kinds';

interface TabStripProps {
  current: GuidanceKind;
  /** Tabs whose gate did not pass. */
  failed: readonly GuidanceKind[];
  onChoose: (kind: GuidanceKind) => void;
}

export function TabStrip({ current, failed, onChoose }: TabStripProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Row
      wrap
      role="tablist"
      aria-label="Guidance"
      style={[styles.strip, { backgroundColor: colors.inset }]}
    >
      {GUIDANCE_KINDS.map((kind) => {
        const { title, icon } = KINDS[kind];
        const isCurrent = kind === current;
        const ink = isCurrent ? 'onAccent' : 'secondary';
        return (
          <Touchable
            key={kind}
            role="tab"
            label={title}
            aria-selected={isCurrent}
            onPress={() => onChoose(kind)}
            style={[styles.tab, isCurrent && { backgroundColor: colors.accent }]}
          >
            <Icon name={failed.includes(kind) ? 'remove-circle-outline' : icon} color={ink} />
            <Text variant="tiny" color={ink}>
              {title}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  strip: { padding: space.xs, borderRadius: radius.card },
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.xs,
    paddingVertical: space.sm,
    borderRadius: radius.control,
  },
});
