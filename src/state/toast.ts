import { describeFailure } from '@/engine/failure';

import { createStore } from './createStore';

interface ToastContent {
  message: string;
  action?: { label: string; onPress: () => void };
}

export const useToast = createStore<{ toast: ToastContent | null }>({ toast: null });

export function showToast(message: string, action?: ToastContent['action']): void {
  useToast.setState({ toast: { message, action } });
}

export function dismissToast(): void {
  useToast.setState({ toast: null });
}

/** Runs an action that no form waits for, and tells the user if it fails. */
export function reportFailure(action: Promise<unknown>, whatFailed: string): void {
  action.catch((error: unknown) => showToast(`${whatFailed} ${describeFailure(error)}`));
}
