import { useDeferredValue, useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { Card } from '@/components/ui/Card';
import { ReorderableList } from '@/components/ui/ReorderableList';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { countOf } from '@/engine/routine/agenda';
import { stepsInCard } from '@/engine/routine/steps';
import { describeCount, describeTiming } from '@/engine/routine/wording';
import { useRoutine } from '@/state/routine/routine';
import { moveStep } from '@/state/routine/steps';
import type { RoutineStep, TimeOfDay } from '@/types/routine';

import { StepRow } from './StepRow';
import { timeOfDayLooks } from './timesOfDay';

/** The rest of a long card is below the fold, and is drawn after the first frame. */
const FIRST_STEPS = 7;

/** Apart from the card, so that a tick redraws its own row and not every row. */
function DoneCount({ steps }: { steps: RoutineStep[] }): ReactNode {
  const dueIds = steps.map(({ id }) => id);
  const count = useRoutine(({ marks, today }) =>
    describeCount({ dueIds, ...countOf(dueIds, today, marks) }),
  );
  return (
    <Text variant="caption" color="muted">
      {count}
    </Text>
  );
}

function DueStep({ step, handle }: { step: RoutineStep; handle: ReactNode }): ReactNode {
  const uses24Hours = useRoutine((routine) => routine.uses24Hours);
  return <StepRow step={step} detail={describeTiming(step, uses24Hours)} handle={handle} />;
}

const renderRow = (step: RoutineStep, handle: ReactNode): ReactNode => (
  <DueStep step={step} handle={handle} />
);

/** The steps that are due in one part of today, which he can drag into order. */
export function StepCard({ timeOfDay }: { timeOfDay: TimeOfDay }): ReactNode {
  const steps = useRoutine(useShallow(({ agenda }) => stepsInCard(agenda, timeOfDay)));
  const drawnCount = useDeferredValue(Infinity, FIRST_STEPS);
  const isCut = steps.length > drawnCount;
  const drawn = useMemo(() => (isCut ? steps.slice(0, FIRST_STEPS) : steps), [isCut, steps]);
  if (steps.length === 0) return null;
  return (
    <Section title={timeOfDayLooks[timeOfDay].name} accessory={<DoneCount steps={steps} />}>
      <Card style={styles.card}>
        <ReorderableList items={drawn} renderRow={renderRow} onMove={moveStep} />
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({ card: { padding: 0, gap: 0 } });
