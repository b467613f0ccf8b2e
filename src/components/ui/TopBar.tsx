import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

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
  secondAction?: ReactNode;
}

export function TopBar({
  title,
  leave = 'Back',
  onLeave = goBack,
  action,
  secondAction,
}: TopBarProps): ReactNode {
  useEffect(() => keyboard.restoreFocus, []);
  // Equal sides keep the title in the middle.
  const side = { width: (secondAction ? 2 : 1) * TOUCH_TARGET };
  return (
    <Row style={styles.bar}>
      <Row style={side}>
        <IconButton
          icon={leave === 'Back' ? 'chevron-back' : 'close'}
          label={leave}
          onPress={onLeave}
        />
      </Row>
      <Text variant="eyebrow" color="secondary" align="center" fill>
        {title}
      </Text>
      <Row justify="flex-end" style={side}>
        {secondAction}
        {action}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  // The icons, not their touch targets, line up with the gutter.
  bar: { marginHorizontal: -space.md, paddingVertical: space.xs },
});
