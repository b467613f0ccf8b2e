import type { CloudCoach } from '@/services/cloud/types';

export const cloudCoach: CloudCoach | null = null;
