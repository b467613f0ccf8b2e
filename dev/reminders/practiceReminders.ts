import type { Reminders } from '@/services/reminders/types';

export const practiceReminders: Reminders | null = null;
