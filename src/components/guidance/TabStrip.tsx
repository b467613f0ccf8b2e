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

/** Large text wraps the tabs two by two. */
const PAIRS = [GUIDANCE_KINDS.slice(0, 2), GUIDANCE_KINDS.slice(2)];

interface TabStripProps {
  current: GuidanceKind;
  /** Tabs whose gate did not pass. */
  failed: readonly GuidanceKind[];
  onChoose: (kind: GuidanceKind) => void;
}

export function TabStrip({ current, failed, onChoose }: TabStripProps): ReactNode {
  const { colors } = useTheme();
  const renderTab = (kind: GuidanceKind): ReactNode => {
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
  };
  return (
    <Row
      wrap
      role="tablist"
      aria-label="Guidance"
      style={[styles.strip, { backgroundColor: colors.inset }]}
    >
      {PAIRS.map((pair) => (
        <Row key={pair[0]} style={styles.pair}>
          {pair.map(renderTab)}
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  strip: { padding: space.xs, borderRadius: radius.card },
  pair: { flexGrow: 1 },
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.xs,
    paddingVertical: space.sm,
    borderRadius: radius.control,
  },
});
