import type { Widget } from '@/services/widget/types';

export const widget: Widget | null = null;
