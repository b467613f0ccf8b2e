import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radius, schemes, space } from '@/constants/theme';
import { dismissToast, useToast } from '@/state/toast';

import { Button } from './Button';
import { FadeIn } from './FadeIn';
import { Text } from './Text';
import { ForcedScheme } from './theme';

const SHOWN_MS = 7000;
const CLEAR_OF_BARS = 84;

export function Toast(): ReactNode {
  const { toast } = useToast();
  const { bottom } = useSafeAreaInsets();
  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(dismissToast, SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  const act = (): void => {
    dismissToast();
    toast?.action?.onPress();
  };
  return (
    <View role="status" style={[styles.dock, { bottom: bottom + CLEAR_OF_BARS }]}>
      {toast && (
        <ForcedScheme scheme="dark">
          <FadeIn style={styles.toast}>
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
    borderWidth: 1,
    borderColor: schemes.dark.edge,
    backgroundColor: schemes.dark.inset,
  },
  message: { padding: space.md },
});
