import { launch } from '@/state/launch';

/** Android also runs the entry file to draw its widget, so nothing starts before a screen does. */
export async function beforeFirstScreen(): Promise<void> {}

export const withFirstScreen = (): void => void launch();
