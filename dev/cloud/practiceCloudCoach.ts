import type { CloudCoach } from '@/services/cloud/types';

export const practiceCloudCoach: CloudCoach | null = null;
