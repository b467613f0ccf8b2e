import type { Tone } from '@/components/ui/tone';
import { isPastEnd } from '@/engine/access/entitlement';
import { planStatus, type PlanStatus } from '@/engine/access/planStatus';
import { formatDate } from '@/engine/dates';
import type { BillingSettings, ProductId } from '@/types/billing';

export const PLAN_NAMES: Record<ProductId, string> = {
  monthly: 'Monthly',
  yearly: 'Yearly',
  lifetime: 'Lifetime',
};

export const STATUS_WORDS: Record<PlanStatus, { title: string; badge: string; tone: Tone }> = {
  free: { title: 'You are on the free plan', badge: 'Free', tone: 'accent' },
  lifetime: { title: 'You have Pro for life', badge: 'Active', tone: 'good' },
  renewing: { title: 'You have Pro', badge: 'Active', tone: 'good' },
  ending: { title: 'You have Pro', badge: 'Canceled', tone: 'accent' },
  grace: { title: 'Your payment needs attention', badge: 'Payment due', tone: 'caution' },
  onHold: { title: 'Pro is on hold', badge: 'On hold', tone: 'caution' },
  paused: { title: 'Pro is paused', badge: 'Paused', tone: 'accent' },
  expired: { title: 'Pro has ended', badge: 'Ended', tone: 'accent' },
  refunded: { title: 'Pro has ended', badge: 'Refunded', tone: 'accent' },
  unconfirmed: { title: 'Your plan needs a check', badge: 'Not confirmed', tone: 'caution' },
};

/** Where his plan stands, in a sentence or two. */
export function describePlan(record: BillingSettings): string {
  const { plan, entitlementSource: source } = record;
  const status = planStatus(record);
  if (!plan || !source || status === 'free') return 'One scan and your styling family.';
  const name = PLAN_NAMES[source];
  const dated = (word: string, otherwise = ''): string =>
    plan.endsAt ? ` ${word} ${formatDate(plan.endsAt)}` : otherwise;
  const isOverdue = isPastEnd(record);
  const thenQueued = plan.queued
    ? ` ${PLAN_NAMES[plan.queued]} starts with your next payment.`
    : '';

  switch (status) {
    case 'lifetime':
      return 'Paid once, with no end date.';
    case 'renewing':
      if (isOverdue)
        return `Renewal was due${dated('on')}, and has yet to be confirmed.${thenQueued}`;
      return plan.queued
        ? `Changes to ${PLAN_NAMES[plan.queued]}${dated('on', ' at your next renewal')}.`
        : `Renews${dated('on', ' automatically')}.`;
    case 'ending':
      return `Ends${dated('on', ' with the period you paid for')}. You keep Pro until then.`;
    case 'grace':
      return `The store could not renew your plan. Update your payment method${isOverdue ? ' now' : dated('before', ' soon')} to keep Pro.${thenQueued}`;
    case 'onHold':
      return `The store could not collect your payment. Update your payment method and Pro comes back.${thenQueued}`;
    case 'paused':
      return `You paused your plan in the store. Resume it there and Pro comes back.${thenQueued}`;
    case 'expired':
      return `Your ${name} plan ${plan.endsAt ? `ended${dated('on')}` : 'is no longer active on this store account'}.`;
    case 'refunded':
      return `Your ${name} plan was refunded.`;
    case 'unconfirmed':
      return 'The store could not be reached. Connect to the internet, and Pro comes back if your plan is still running.';
  }
}
