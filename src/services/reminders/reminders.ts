import type { Reminders } from '@/services/reminders/types';

export const reminders: Reminders | null = null;
