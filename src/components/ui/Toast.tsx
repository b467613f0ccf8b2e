import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radius, schemes, space } from '@/constants/theme';
import { dismissToast, useToast } from '@/state/toast';

import { Button } from './Button';
import { FadeIn } from './FadeIn';
import { hasSheet, useOpenSheets } from './sheets/openSheets';
import { Text } from './Text';
import { ForcedScheme, useTheme } from './theme';

const SHOWN_MS = { least: 2500, perLetter: 50, withAction: 7000 };
const CLEAR_OF_BARS = 84;

export function Toast({ overSheet = false }: { overSheet?: boolean }): ReactNode {
  // A sheet would hide the news of a failed save. An Undo stays beneath, clear of the sheet's buttons.
  const isCovered = useOpenSheets(hasSheet);
  const toast = useToast(({ toast }) =>
    (isCovered && !toast?.action) === overSheet ? toast : null,
  );
  const { top, bottom } = useSafeAreaInsets();
  // In the other scheme, it never passes for a row of the page beneath.
  const scheme = useTheme().scheme === 'dark' ? 'light' : 'dark';
  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeToRead = SHOWN_MS.least + SHOWN_MS.perLetter * toast.message.length;
    const timer = setTimeout(
      dismissToast,
      Math.max(timeToRead, toast.action ? SHOWN_MS.withAction : 0),
    );
    return () => clearTimeout(timer);
  }, [toast]);

  const act = (): void => {
    dismissToast();
    toast?.action?.onPress();
  };
  return (
    <View
      role="status"
      style={[
        styles.dock,
        overSheet ? { top: top + space.sm } : { bottom: bottom + CLEAR_OF_BARS },
      ]}
    >
      {toast && (
        <ForcedScheme scheme={scheme}>
          <FadeIn
            style={[
              styles.toast,
              { backgroundColor: schemes[scheme].inset },
              !toast.action && styles.untouchable,
            ]}
          >
            <Text fill style={styles.message}>
              {toast.message}
            </Text>
            {toast.action && (
              <Button label={toast.action.label} variant="quiet" compact onPress={act} />
            )}
          </FadeIn>
        </ForcedScheme>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  dock: {
    position: 'absolute',
    left: space.gutter,
    right: space.gutter,
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.control,
  },
  untouchable: { pointerEvents: 'none' },
  message: { padding: space.md },
});
