import { router, type Href } from 'expo-router';

import { goBack } from '@/components/ui/navigation';
import type { GuidanceKind } from '@/types/guidance';

export type PaywallReason =
  GuidanceKind | 'scan' | 'notebook' | 'routine' | 'history' | 'coach' | 'reminders' | 'plan';

const IN_APP_PATH = /^(?!\/paywall)(\/[\w-]+)+(\?[\w=&-]*)?$/;

/** Success goes on to `next`, or back to the screen beneath when there is none. */
export function paywallHref(reason: PaywallReason, next?: string): Href {
  return { pathname: '/paywall', params: next ? { reason, next } : { reason } };
}

export function openPaywall(reason: PaywallReason, next?: string): void {
  router.navigate(paywallHref(reason, next));
}

/** `next` comes from the URL, which anyone can write, so it may lead only within the app. */
export function continueFromPaywall(next: unknown): void {
  // Unlike replace, this goes back to a screen that is already beneath, such as the tabs.
  if (typeof next === 'string' && IN_APP_PATH.test(next)) router.dismissTo(next);
  else goBack();
}
