import { BlurView } from 'expo-blur';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLUMN_WIDTH, radius, schemes, space } from '@/constants/theme';

import { IconButton } from '../Button';
import { FadeIn } from '../FadeIn';
import { Column, Row } from '../Layout';
import { AboveKeyboard } from '../moving/keyboardViews';
import { PullDown } from '../moving/PullDown';
import { isStrayTap } from '../strayTap';
import { Text } from '../Text';
import { ForcedScheme, useTheme } from '../theme';
import { Toast } from '../Toast';
import { useBottomEdge } from '../useBottomEdge';
import { Dialog } from './Dialog';
import { useOpenSheets, type SheetProps } from './openSheets';

function SheetCard({ title, onClose, footer, children }: SheetProps): ReactNode {
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const bottomEdge = useBottomEdge();
  return (
    <PullDown
      header={
        <Row gap="sm" style={styles.header}>
          <Text role="heading" variant="title" fill>
            {title}
          </Text>
          <IconButton icon="close" label="Dismiss" fill="inset" onPress={onClose} />
        </Row>
      }
      onClose={onClose}
      style={[
        styles.sheet,
        {
          backgroundColor: colors.page,
          borderColor: colors.hairline,
          paddingBottom: bottom + space.md,
        },
      ]}
    >
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        {...(!!footer && bottomEdge)}
      >
        {children}
      </ScrollView>
      {footer && (
        <Column gap="xs" style={styles.footer}>
          {footer}
        </Column>
      )}
    </PullDown>
  );
}

/** The newest open sheet, over a blurred backdrop. */
export function TopSheet(): ReactNode {
  const sheet = useOpenSheets(({ sheets }) => sheets.at(-1));
  const { top } = useSafeAreaInsets();
  // The keyboard belongs to a field on the screen beneath.
  useEffect(() => Keyboard.dismiss(), []);
  if (!sheet) return null;

  const { id, scheme, title, onClose } = sheet;
  return (
    <Dialog title={title} onClose={onClose}>
      <StatusBar style="light" />
      <BlurView intensity={16} tint="dark" style={StyleSheet.absoluteFill} />
      <View
        onStartShouldSetResponder={() => true}
        onResponderRelease={(event) => isStrayTap(null, event) || onClose()}
        style={[StyleSheet.absoluteFill, { backgroundColor: schemes[scheme].scrim }]}
      />
      <AboveKeyboard style={[styles.dock, { paddingTop: top + space.xl }]}>
        <ForcedScheme scheme={scheme}>
          <FadeIn key={id} entrance="sheet" style={styles.column}>
            <SheetCard {...sheet} />
          </FadeIn>
        </ForcedScheme>
      </AboveKeyboard>
      <Toast overSheet />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  dock: { flex: 1, justifyContent: 'flex-end', alignItems: 'center', pointerEvents: 'box-none' },
  column: { flexShrink: 1, width: '100%', maxWidth: COLUMN_WIDTH },
  sheet: {
    flexShrink: 1,
    borderTopWidth: 1,
    borderTopLeftRadius: radius.hero,
    borderTopRightRadius: radius.hero,
  },
  header: { paddingHorizontal: space.gutter, paddingTop: space.gutter, paddingBottom: space.xs },
  content: { paddingHorizontal: space.gutter, paddingVertical: space.sm, gap: space.lg },
  footer: { paddingHorizontal: space.gutter, paddingTop: space.md },
});
