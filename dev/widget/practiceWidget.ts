import type { Widget } from '@/services/widget/types';

export const practiceWidget: Widget | null = null;
