import { useDeferredValue, useLayoutEffect, useRef, useState, type ReactNode } from 'react';
import { Animated, StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { useAnimatedNumber, useReducedMotion } from '@/components/ui/motion';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/components/ui/theme';
import { CARD_SHADOW, motion, radius } from '@/constants/theme';
import { countOf } from '@/engine/routine/agenda';
import { dropPosition, limitDrag, stepAside } from '@/engine/routine/drag';
import { describeCount } from '@/engine/routine/wording';
import { haptics } from '@/services/haptics/haptics';
import { reorderSteps } from '@/state/routine/steps';
import { useRoutine } from '@/state/routine/routine';
import { reportFailure } from '@/state/toast';
import type { RoutineStep, TimeOfDay } from '@/types/routine';

import { MoveHandle } from './MoveHandle';
import { StepRow } from './StepRow';
import { timeOfDayLooks } from './timesOfDay';

/** The rest of a long routine is below the fold, and is drawn after the first frame. */
const FIRST_STEPS = 7;

interface Drag {
  id: string;
  from: number;
  to: number;
  height: number;
}

interface SlidingRowProps {
  position: number;
  drag: Drag | null;
  onHeight: (height: number) => void;
  children: (offset: Animated.Value) => ReactNode;
}

function SlidingRow({ position, drag, onHeight, children }: SlidingRowProps): ReactNode {
  const { colors } = useTheme();
  const duration = useReducedMotion() ? 0 : motion.quick;
  const offset = useAnimatedNumber(0);
  const isLifted = drag?.from === position;
  const aside = drag && stepAside(position, drag.from, drag.to) * drag.height;

  // Driven from JavaScript, so that the offsets clear in the very frame that shows the new order.
  useLayoutEffect(() => {
    if (aside === null) offset.setValue(0);
    else if (!isLifted)
      Animated.timing(offset, { toValue: aside, duration, useNativeDriver: false }).start();
  }, [aside, duration, isLifted, offset]);

  return (
    <Animated.View
      onLayout={({ nativeEvent }) => onHeight(nativeEvent.layout.height)}
      style={[
        position > 0 && { borderTopWidth: 1, borderColor: drag ? 'transparent' : colors.hairline },
        isLifted && [styles.lifted, { backgroundColor: colors.accentWash }],
        { transform: [{ translateY: offset }] },
      ]}
    >
      {children(offset)}
    </Animated.View>
  );
}

/** Apart from the card, so that a tick redraws its own row and not every row. */
function DoneCount({ steps }: { steps: RoutineStep[] }): ReactNode {
  const dueIds = steps.map(({ id }) => id);
  return (
    <Text variant="caption" color="muted">
      {useRoutine(({ marks, today }) =>
        describeCount({ dueIds, ...countOf(dueIds, today, marks) }),
      )}
    </Text>
  );
}

/** One time of day's steps, which he can drag into order. */
export function StepCard({ timeOfDay }: { timeOfDay: TimeOfDay }): ReactNode {
  const due = useRoutine(({ agenda }) => agenda.steps).filter((step) => step.active);
  const drawnCount = useDeferredValue(Infinity, FIRST_STEPS);
  const heights = useRef(new Map<string, number>());
  const [lastDrag, setDrag] = useState<Drag | null>(null);

  const steps = due.filter((step) => step.timeOfDay === timeOfDay);
  const drawn = steps.filter((step) => due.indexOf(step) < drawnCount);
  if (drawn.length === 0) return null;
  // A dropped row stays where it was let go until the new order is saved.
  const drag = lastDrag && steps[lastDrag.from]?.id === lastDrag.id ? lastDrag : null;

  const heightOf = (id: string): number => heights.current.get(id) ?? 0;
  const rowHeights = (): number[] => steps.map(({ id }) => heightOf(id));
  const landing = (from: number, distance: number): number =>
    dropPosition(rowHeights(), from, distance);
  const hover = (id: string, from: number, to: number): void => {
    if (drag?.to === to) return;
    haptics.tap();
    setDrag({ id, from, to, height: heightOf(id) });
  };
  const move = (id: string, to: number): void =>
    reportFailure(
      reorderSteps(
        steps
          .map((step) => step.id)
          .filter((other) => other !== id)
          .toSpliced(to, 0, id),
      ).finally(() => setDrag(null)),
      'The new order could not be saved.',
    );

  return (
    <Section title={timeOfDayLooks[timeOfDay].name} accessory={<DoneCount steps={steps} />}>
      <Card style={styles.card}>
        {drawn.map((step, position) => (
          <SlidingRow
            key={step.id}
            position={position}
            drag={drag}
            onHeight={(height) => heights.current.set(step.id, height)}
          >
            {(offset) => (
              <StepRow
                step={step}
                handle={
                  <MoveHandle
                    title={step.title}
                    position={position}
                    count={steps.length}
                    onMove={(to) => move(step.id, to)}
                    onDrag={(distance) => {
                      offset.setValue(limitDrag(rowHeights(), position, distance));
                      hover(step.id, position, landing(position, distance));
                    }}
                    onDrop={(distance) => move(step.id, landing(position, distance))}
                  />
                }
              />
            )}
          </SlidingRow>
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  lifted: { zIndex: 1, borderRadius: radius.row, boxShadow: CARD_SHADOW },
});
