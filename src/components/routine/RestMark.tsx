import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Layout';
import { useTheme } from '@/components/ui/theme';
import { TICK_SIZE } from '@/components/ui/Tick';
import { radius } from '@/constants/theme';

/** Stands in a tick's place for what counts neither for him nor against him. */
export function RestMark({ icon = 'remove' }: { icon?: IconName }): ReactNode {
  const backgroundColor = useTheme().colors.inset;
  return (
    <Column align="center" justify="center" style={[styles.disc, { backgroundColor }]}>
      <Icon name={icon} size={14} color="muted" />
    </Column>
  );
}

const styles = StyleSheet.create({
  disc: { width: TICK_SIZE, height: TICK_SIZE, borderRadius: radius.pill },
});
