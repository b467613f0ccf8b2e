import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { NotFound } from '@/components/shell/NotFound';
import { Loading } from '@/components/ui/Loading';
import { useAccess } from '@/state/access';
import { useRoutine, useRoutineLoaded } from '@/state/routine/routine';

import { NEW_STEP } from './links';
import { LockedRoute } from './RoutineLocked';
import { StepForm } from './StepForm';

function StepEditor({ stepId }: { stepId: string }): ReactNode {
  const canRead = useAccess('readRoutine');
  // Held as it was when opened, so that deleting it does not blank the screen on the way out.
  const [step] = useState(() => useRoutine.getState().steps.find(({ id }) => id === stepId));
  if (!canRead) return <LockedRoute />;
  if (step || stepId === NEW_STEP) return <StepForm step={step} />;
  return <NotFound title="No such step" message="It is no longer in your routine." />;
}

export function StepEditorScreen(): ReactNode {
  const { stepId } = useLocalSearchParams<{ stepId: string }>();
  return useRoutineLoaded() ? <StepEditor key={stepId} stepId={stepId} /> : <Loading />;
}
