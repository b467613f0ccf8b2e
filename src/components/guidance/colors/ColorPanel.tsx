import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { keyboard } from '@/components/ui/hardwareKeyboard/keyboard';
import { Column, Row } from '@/components/ui/Layout';
import { goBack } from '@/components/ui/navigation';
import { isStrayTap } from '@/components/ui/strayTap';
import { Text } from '@/components/ui/Text';
import { radius, space } from '@/constants/theme';
import type { Palette } from '@/types/guidance';

import { useScreenAwake } from '../useScreenAwake';

const SHORTEST_SWIPE = 32;

/** Pure color to hold by his face. A swipe changes it, and a tap hides or shows the controls. */
export function ColorPanel({
  palette,
  firstName,
}: {
  palette: Palette;
  firstName: string;
}): ReactNode {
  useScreenAwake();
  useEffect(() => keyboard.restoreFocus, []);
  const insets = useSafeAreaInsets();
  const swatches = [...palette.best, ...palette.caution];
  const [index, setIndex] = useState(
    Math.max(
      0,
      swatches.findIndex(({ name }) => name === firstName),
    ),
  );
  const [isBare, setBare] = useState(false);
  const touchStart = useRef(0);
  const swatch = swatches[index];

  const step = (by: number): void => setIndex((index + by + swatches.length) % swatches.length);
  const release = (event: GestureResponderEvent): void => {
    if (isStrayTap('color panel', event)) return;
    const leftward = touchStart.current - event.nativeEvent.pageX;
    if (Math.abs(leftward) < SHORTEST_SWIPE) setBare(!isBare);
    else step(Math.sign(leftward));
  };

  return (
    <View
      testID="color-panel"
      onStartShouldSetResponder={() => true}
      onResponderGrant={({ nativeEvent }) => void (touchStart.current = nativeEvent.pageX)}
      onResponderRelease={release}
      style={[
        styles.panel,
        {
          backgroundColor: swatch?.hex,
          paddingTop: insets.top + space.md,
          paddingBottom: insets.bottom + space.md,
        },
      ]}
    >
      {/* A swipe to the right must change the color, not leave the screen. */}
      <Stack.Screen options={{ gestureEnabled: false }} />
      <StatusBar hidden />
      {isBare ? (
        <View
          accessible
          role="button"
          aria-label="Show the controls"
          onAccessibilityTap={() => setBare(false)}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <>
          <IconButton
            icon="close"
            label="Close"
            fill="card"
            style={styles.close}
            onPress={goBack}
          />
          <Card style={styles.caption}>
            <Row>
              <IconButton
                icon="chevron-back"
                label="Previous color"
                repeats
                onPress={() => step(-1)}
              />
              <Column fill accessible aria-live="polite">
                <Text
                  variant="label"
                  color={index < palette.best.length ? 'good' : 'caution'}
                  align="center"
                >
                  {index < palette.best.length ? 'Best color' : 'Use with care'} · {index + 1} of{' '}
                  {swatches.length}
                </Text>
                <Text role="heading" variant="title" align="center">
                  {swatch?.name}
                </Text>
                <Text color="secondary" align="center">
                  {swatch?.wearAs}
                </Text>
              </Column>
              <IconButton
                icon="chevron-forward"
                label="Next color"
                repeats
                onPress={() => step(1)}
              />
            </Row>
            <Text variant="caption" color="muted" align="center">
              Swipe to compare. Tap for color alone.
            </Text>
          </Card>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flex: 1,
    justifyContent: 'space-between',
    paddingHorizontal: space.md,
    userSelect: 'none',
  },
  close: { alignSelf: 'flex-start' },
  caption: {
    gap: space.sm,
    paddingHorizontal: space.xs,
    paddingVertical: space.md,
    borderRadius: radius.feature,
  },
});
