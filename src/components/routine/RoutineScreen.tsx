import { useScrollToTop } from 'expo-router';
import { useRef, useState, type ReactNode } from 'react';
import type { ScrollView } from 'react-native';

import { ReadOnlyNotice } from '@/components/billing/ReadOnlyNotice';
import { SceneDrawing } from '@/components/drawings/SceneDrawing';
import { IconButton } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Loading } from '@/components/ui/Loading';
import { Screen } from '@/components/ui/Screen';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { useOnLeave } from '@/components/ui/useOnLeave';
import { dayName } from '@/engine/routine/wording';
import { useAccess } from '@/state/access';
import { useRoutine, useRoutineLoaded } from '@/state/routine/routine';

import { writeStep } from './links';
import { PausedSteps } from './PausedSteps';
import { ProgressCard } from './ProgressCard';
import { RoutineLocked } from './RoutineLocked';
import { StarterSteps } from './StarterSteps';
import { StepCard } from './StepCard';
import { TIMES_OF_DAY } from './timesOfDay';
import { UpcomingSteps } from './UpcomingSteps';

const SUGGEST_BELOW = 4;

function Overview(): ReactNode {
  if (useRoutine(({ steps }) => steps.length > 0)) return <ProgressCard />;
  return (
    <EmptyState
      drawing={<SceneDrawing scene="routine" size={136} />}
      title="No steps yet"
      message="Two or three steps are enough to begin."
    />
  );
}

function Checklist(): ReactNode {
  const canRead = useAccess('readRoutine');
  const canEdit = useAccess('editRoutine');
  const stepCount = useRoutine(({ steps }) => steps.length);
  // The starters stay while he is picking from them, or he would never reach the evening ones.
  const [isPicking, setIsPicking] = useState(false);
  useOnLeave(() => setIsPicking(false));
  if (!canRead || (!canEdit && stepCount === 0)) return <RoutineLocked />;
  return (
    <>
      {!canEdit && (
        <ReadOnlyNotice
          reason="routine"
          message="Your routine is kept. Checking off steps, edits and reminders need Pro."
        />
      )}
      <Overview />
      {TIMES_OF_DAY.map((timeOfDay) => (
        <StepCard key={timeOfDay} timeOfDay={timeOfDay} />
      ))}
      <UpcomingSteps />
      <PausedSteps />
      {canEdit && (isPicking || stepCount < SUGGEST_BELOW) && (
        <StarterSteps onPick={() => setIsPicking(true)} />
      )}
    </>
  );
}

export function RoutineScreen(): ReactNode {
  const canEdit = useAccess('editRoutine');
  const isLoaded = useRoutineLoaded();
  const today = useRoutine((routine) => routine.today);
  const page = useRef<ScrollView>(null);
  useScrollToTop(page);
  return (
    <Screen scrollRef={page}>
      <ScreenTitle
        eyebrow={isLoaded ? dayName(today) : 'Today'}
        title="Routine"
        accessory={
          canEdit && (
            <IconButton
              icon="add"
              label="Add step"
              color="onAccent"
              fill="accent"
              onPress={writeStep}
            />
          )
        }
      />
      {isLoaded ? <Checklist /> : <Loading />}
    </Screen>
  );
}
