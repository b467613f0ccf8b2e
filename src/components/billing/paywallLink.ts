import { router, type Href } from 'expo-router';

import type { GuidanceKind } from '@/types/guidance';

export type PaywallReason =
  GuidanceKind | 'scan' | 'routine' | 'history' | 'coach' | 'reminders' | 'plan';

/** Success goes on to `next`, or back to the screen beneath when there is none. */
export function paywallHref(reason: PaywallReason, next?: string): Href {
  return { pathname: '/paywall', params: next ? { reason, next } : { reason } };
}

export function openPaywall(reason: PaywallReason, next?: string): void {
  router.navigate(paywallHref(reason, next));
}
