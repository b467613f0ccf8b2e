import { router } from 'expo-router';

import { goBackOr } from '@/components/ui/navigation';

export const NEW_STEP = 'new';

export function openStepEditor(stepId: string): void {
  router.navigate({ pathname: '/step/[stepId]', params: { stepId } });
}

export const writeStep = (): void => openStepEditor(NEW_STEP);

/** Back, or to Routine when the screen was opened directly. */
export const backToRoutine = (): void => goBackOr('/routine');
