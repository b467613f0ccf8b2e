import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { radius, space } from '@/constants/theme';

import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { useTheme } from './theme';
import type { Tone } from './tone';
import { useAnnouncement } from './useAnnouncement';

const toneIcons: Record<Tone, IconName> = {
  accent: 'information-circle-outline',
  good: 'checkmark-circle-outline',
  caution: 'alert-circle-outline',
  bad: 'warning-outline',
};

interface NoticeProps {
  tone?: Tone;
  icon?: IconName;
  title?: string;
  message: string;
  action?: { label: string; onPress: () => void };
}

export function Notice({ tone = 'accent', icon, title, message, action }: NoticeProps): ReactNode {
  const { colors } = useTheme();
  useAnnouncement(tone === 'bad' ? message : null);
  return (
    <Row
      role={tone === 'bad' ? 'alert' : 'status'}
      align="flex-start"
      gap="md"
      style={[styles.notice, { backgroundColor: colors[`${tone}Wash`] }]}
    >
      <Icon name={icon ?? toneIcons[tone]} color={tone} size={22} />
      <Column fill>
        {title !== undefined && <Text variant="strong">{title}</Text>}
        <Text color="secondary">{message}</Text>
        {action && <Button {...action} variant="secondary" compact style={styles.action} />}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { borderRadius: radius.row, paddingHorizontal: space.lg, paddingVertical: space.md },
  action: { alignSelf: 'flex-start', marginTop: space.sm, marginBottom: space.xs },
});
