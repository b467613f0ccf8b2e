import type { Reminders } from './types';

/** A browser cannot show a notification once its page is closed. */
export const reminders: Reminders | null = null;
