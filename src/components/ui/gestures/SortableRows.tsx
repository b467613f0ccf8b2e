import { useIsFocused } from 'expo-router';
import { use, useCallback, useLayoutEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';
import Animated, { useAnimatedRef, useAnimatedStyle } from 'react-native-reanimated';
import Sortable, { useItemContext, type SortableGridRenderItem } from 'react-native-sortables';

import { CARD_SHADOW, motion, radius } from '@/constants/theme';
import { haptics } from '@/state/haptics';
import { reportFailure } from '@/state/toast';

import { ScrollingPage } from '../Screen';
import { useTheme } from '../theme';
import { MoveHandle } from './MoveHandle';
import type { ReorderableListProps, Titled } from './types';
import { useDragGuard } from './useDragGuard';

function LiftableRow({ isFirst, children }: { isFirst: boolean; children: ReactNode }): ReactNode {
  const { colors } = useTheme();
  const { activationAnimationProgress: lift } = useItemContext();
  const lifted = useAnimatedStyle(() => ({ opacity: lift.get() }));
  return (
    <View>
      {!isFirst && <View style={[styles.rule, { backgroundColor: colors.hairline }]} />}
      <Animated.View style={[styles.lifted, { backgroundColor: colors.accentWash }, lifted]} />
      {children}
    </View>
  );
}

export function SortableRows<Item extends Titled>({
  items,
  renderRow,
  onMove,
}: ReorderableListProps<Item>): ReactNode {
  const page = use(ScrollingPage);
  const pageRef = useAnimatedRef<ScrollView>();
  useLayoutEffect(() => void (page && pageRef(page)), [page, pageRef]);
  const isInView = useIsFocused();
  const guard = useDragGuard();

  // The grid keeps the order that it was dragged into, so after a failed save it starts afresh.
  const [failures, setFailures] = useState(0);
  const move = useCallback(
    (id: string, to: number): void => {
      const saving = onMove(id, to);
      saving.catch(() => setFailures((count) => count + 1));
      reportFailure(saving, 'The new order could not be saved.');
    },
    [onMove],
  );

  const count = items.length;
  const renderItem = useCallback<SortableGridRenderItem<Item>>(
    ({ item, index }) => (
      <LiftableRow isFirst={index === 0}>
        {renderRow(
          item,
          <MoveHandle
            title={item.title}
            position={index}
            count={count}
            isDragging={guard.isDragging}
            onMove={(to) => move(item.id, to)}
          />,
        )}
      </LiftableRow>
    ),
    [count, guard, move, renderRow],
  );

  // The page is known one render after it is mounted, which is still before it is painted.
  if (!page) return null;
  return (
    <Sortable.Grid
      key={failures}
      data={items}
      renderItem={renderItem}
      scrollableRef={pageRef}
      // The scroller wakes on every frame, even with no drag, and a tab stays mounted.
      autoScrollEnabled={isInView}
      customHandle
      dragActivationDelay={0}
      dragActivationFailOffset={Infinity}
      enableActiveItemSnap={false}
      overDrag="none"
      activeItemScale={1}
      activeItemShadowOpacity={0}
      inactiveItemOpacity={1}
      activationAnimationDuration={motion.quick}
      dropAnimationDuration={motion.quick}
      onOrderChange={() => {
        guard.start();
        haptics.tap();
      }}
      onDragEnd={({ key, fromIndex, toIndex }) => {
        guard.end();
        if (toIndex !== fromIndex) move(key, toIndex);
      }}
    />
  );
}

const styles = StyleSheet.create({
  rule: { position: 'absolute', top: 0, left: 0, right: 0, height: 1 },
  lifted: { position: 'absolute', inset: 0, borderRadius: radius.row, boxShadow: CARD_SHADOW },
});
