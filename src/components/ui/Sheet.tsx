import { BlurView } from 'expo-blur';
import { NavigationContext } from 'expo-router/react-navigation';
import { use, useEffect, type ReactNode } from 'react';
import { Keyboard, KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLUMN_WIDTH, radius, space } from '@/constants/theme';

import { IconButton } from './Button';
import { FadeIn } from './FadeIn';
import { Column, Row } from './Layout';
import { isStrayTap } from './strayTap';
import { Text } from './Text';
import { useTheme } from './theme';
import { useTurnOnScreen } from './useTurnOnScreen';

interface SheetProps {
  title: string;
  onClose: () => void;
  /** Buttons that stay in view while the content scrolls. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A bottom sheet, open for as long as it is mounted. */
export function Sheet({ title, onClose, footer, children }: SheetProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  // A keyboard that is already up would cover the sheet, which only hears of one that opens later.
  useEffect(() => Keyboard.dismiss(), []);
  // A tab stays mounted when a reminder or the browser's back button leads away from it.
  const navigation = use(NavigationContext);
  useEffect(() => navigation?.addListener('blur', () => onClose()), [navigation, onClose]);
  if (!useTurnOnScreen()) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <BlurView intensity={16} tint="dark" style={StyleSheet.absoluteFill} />
      <View
        onStartShouldSetResponder={() => true}
        onResponderRelease={(event) => isStrayTap('scrim', event) || onClose()}
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
      />
      <KeyboardAvoidingView
        behavior="padding"
        collapsable={false}
        onAccessibilityEscape={onClose}
        style={[styles.dock, { paddingTop: insets.top + space.xl }]}
      >
        <FadeIn
          rise={40}
          style={[
            styles.sheet,
            {
              backgroundColor: colors.page,
              borderColor: colors.hairline,
              paddingBottom: insets.bottom + space.md,
            },
          ]}
        >
          <Row gap="sm" style={styles.header}>
            <Text role="heading" variant="title" fill>
              {title}
            </Text>
            <IconButton icon="close" label="Dismiss" fill="inset" onPress={onClose} />
          </Row>
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
          {footer && (
            <Column gap="xs" style={styles.footer}>
              {footer}
            </Column>
          )}
        </FadeIn>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  dock: { flex: 1, justifyContent: 'flex-end', alignItems: 'center', pointerEvents: 'box-none' },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    borderTopWidth: 1,
    borderTopLeftRadius: radius.hero,
    borderTopRightRadius: radius.hero,
  },
  header: { paddingHorizontal: space.gutter, paddingTop: space.gutter, paddingBottom: space.xs },
  content: { paddingHorizontal: space.gutter, paddingVertical: space.sm, gap: space.lg },
  footer: { paddingHorizontal: space.gutter, paddingTop: space.md },
});
