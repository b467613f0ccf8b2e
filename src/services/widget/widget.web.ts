import type { Widget } from './types';

export const widget: Widget | null = null;
