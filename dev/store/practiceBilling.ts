import type { Billing } from '@/services/billing/types';

export const practiceBilling: Billing | null = null;
