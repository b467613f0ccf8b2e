import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from '@/components/ui/Text';
import { useTheme } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';
import { space } from '@/constants/theme';
import { useLaunch } from '@/state/launch';

import { seed } from '../seed';
import { StoreSheet } from '../store/StoreSheet';
import { ControlPanel } from './ControlPanel';

export function PracticeOverlay(): ReactNode {
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  const [isOpen, setOpen] = useState(false);
  const isReady = useLaunch(({ phase }) => phase === 'ready');
  // Browser tests, screenshots and benchmarks set their scenes through this.
  useEffect(
    () => void Object.assign(globalThis, { chairnoteSeed: isReady ? seed : undefined }),
    [isReady],
  );

  return (
    <>
      <Touchable
        label="Practice controls"
        onPress={() => setOpen(true)}
        style={[styles.handle, { top }]}
      >
        <View style={[styles.tab, { backgroundColor: colors.accent }]}>
          <Text variant="tiny" color="onAccent" allowFontScaling={false}>
            Practice
          </Text>
        </View>
      </Touchable>
      {isOpen && <ControlPanel onClose={() => setOpen(false)} />}
      <StoreSheet />
    </>
  );
}

const styles = StyleSheet.create({
  handle: { position: 'absolute', alignSelf: 'center' },
  tab: {
    paddingHorizontal: space.md,
    paddingBottom: 1,
    borderBottomLeftRadius: space.sm,
    borderBottomRightRadius: space.sm,
  },
});
