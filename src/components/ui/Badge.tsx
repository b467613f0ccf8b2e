import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { radius, space } from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { useTheme } from './theme';
import type { Tone } from './tone';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = 'accent', icon }: BadgeProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: colors[`${tone}Wash`] }]}>
      {icon && <Icon name={icon} size={14} color={tone} />}
      <Text variant="label" color={tone}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexShrink: 1,
    maxWidth: '100%',
    borderRadius: radius.control,
    paddingHorizontal: space.sm + 2,
    paddingVertical: space.xs,
  },
});
