import { router } from 'expo-router';

export const NEW_STEP = 'new';

export function openStepEditor(stepId: string): void {
  router.navigate({ pathname: '/step/[stepId]', params: { stepId } });
}

export const writeStep = (): void => openStepEditor(NEW_STEP);

/** Back, or to Routine when the screen was opened directly. */
export function backToRoutine(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/routine');
}
