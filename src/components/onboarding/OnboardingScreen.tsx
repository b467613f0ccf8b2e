import { router } from 'expo-router';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { RestoreButton } from '@/components/billing/RestoreButton';
import { Button } from '@/components/ui/Button';
import { FixedSchemeRoute } from '@/components/ui/FixedSchemeRoute';
import { Row } from '@/components/ui/Layout';
import { useReducedMotion } from '@/components/ui/motion';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useSize } from '@/components/ui/useSize';
import { radius, schemes, space } from '@/constants/theme';
import { raiseFlag } from '@/state/flags';
import { reportFailure } from '@/state/toast';

import { Panel, PANELS } from './Panel';

const finish = (): void =>
  reportFailure(raiseFlag('onboardingDone'), 'Your progress could not be saved.');

function startScan(): void {
  router.navigate('/scan');
  finish();
}

export function OnboardingScreen(): ReactNode {
  const pager = useRef<ScrollView>(null);
  const [size, onLayout] = useSize();
  const [page, setPage] = useState(0);
  const isStill = useReducedMotion();
  useEffect(
    () => pager.current?.scrollTo({ x: page * size.width, animated: !isStill }),
    [page, size.width, isStill],
  );

  // Pages that pass by on the way to one he asked for are not swipes.
  const heading = useRef<number | null>(null);
  const goOn = (): void => {
    heading.current = page + 1;
    setPage(page + 1);
  };

  const header = (
    <Row justify="space-between" style={styles.header}>
      <Text variant="heading">Chairnote</Text>
      <Button label="Not now" variant="quiet" compact onPress={finish} />
    </Row>
  );
  const footer = (
    <>
      <Row
        accessible
        role="img"
        aria-label={`Page ${page + 1} of ${PANELS.length}`}
        gap="sm"
        style={styles.dots}
      >
        {PANELS.map(({ id }, index) => (
          <View key={id} style={[styles.dot, index === page && styles.currentDot]} />
        ))}
      </Row>
      {page === PANELS.length - 1 ? (
        <Button label="Start scan" icon="scan-outline" onPress={startScan} />
      ) : (
        <Button label="Continue" onPress={goOn} />
      )}
      <Row wrap justify="space-evenly" style={styles.links}>
        <RestoreButton />
        <Button
          label="Import data"
          variant="quiet"
          compact
          onPress={() => router.push('/import')}
        />
      </Row>
    </>
  );
  return (
    <FixedSchemeRoute scheme="dark">
      <Screen scroll={false} header={header} footer={footer}>
        <ScrollView
          ref={pager}
          horizontal
          pagingEnabled
          tabIndex={0}
          showsHorizontalScrollIndicator={false}
          scrollEventThrottle={50}
          onLayout={onLayout}
          onTouchStart={() => (heading.current = null)}
          onScroll={({ nativeEvent: { contentOffset, layoutMeasurement } }) => {
            const nearest = Math.round(contentOffset.x / layoutMeasurement.width);
            const hasSettled = Math.abs(contentOffset.x - nearest * layoutMeasurement.width) < 1;
            if (!hasSettled || (heading.current ?? nearest) !== nearest) return;
            heading.current = null;
            setPage(nearest);
          }}
        >
          {PANELS.map((panel, index) => (
            <Panel key={panel.id} panel={panel} size={size} isShown={index === page} />
          ))}
        </ScrollView>
      </Screen>
    </FixedSchemeRoute>
  );
}

const styles = StyleSheet.create({
  // The button's word, not its touch target, lines up with the gutter.
  header: { paddingTop: space.xs, marginRight: -space.md },
  // Their padding may use the gutter, so both fit one line of a small phone.
  links: { marginHorizontal: -space.md },
  dots: { marginTop: -space.xs, marginBottom: space.md },
  dot: { width: 6, height: 6, borderRadius: radius.pill, backgroundColor: schemes.dark.edge },
  currentDot: { width: 22, backgroundColor: schemes.dark.accent },
});
