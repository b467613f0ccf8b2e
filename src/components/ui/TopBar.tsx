import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space, TOUCH_TARGET } from '@/constants/theme';

import { IconButton } from './Button';
import { keyboard } from './hardwareKeyboard/keyboard';
import { Row } from './Layout';
import { goBack } from './navigation';
import { Text } from './Text';

interface TopBarProps {
  title?: string;
  leave?: 'Back' | 'Close' | 'Cancel';
  onLeave?: () => void;
  action?: ReactNode;
}

export function TopBar({
  title,
  leave = 'Back',
  onLeave = goBack,
  action,
}: TopBarProps): ReactNode {
  useEffect(() => keyboard.restoreFocus, []);
  return (
    <Row gap="sm" style={styles.bar}>
      <IconButton
        icon={leave === 'Back' ? 'chevron-back' : 'close'}
        label={leave}
        onPress={onLeave}
      />
      <Text variant="eyebrow" color="secondary" align="center" fill>
        {title}
      </Text>
      <View style={styles.action}>{action}</View>
    </Row>
  );
}

const styles = StyleSheet.create({
  // The icons, not their touch targets, line up with the gutter.
  bar: { marginHorizontal: -space.md, paddingVertical: space.xs },
  action: { minWidth: TOUCH_TARGET },
});
