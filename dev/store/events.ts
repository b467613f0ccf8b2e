import { addDays } from 'date-fns/addDays';

import {
  amend,
  isRunning,
  isSubscribed,
  sell,
  startPeriod,
  type Account,
  type AccountChange,
  type Subscription,
} from './account';

interface StoreEvent {
  label: string;
  canHappen: (account: Account) => boolean;
  change: AccountChange;
}

const DAYS_OF_GRACE = 16;
const STOPPED = { renews: false, queued: null };

const isRenewing = ({ subscription }: Account): boolean =>
  subscription?.state === 'active' && subscription.renews;

function closeCharges(account: Account, ofLifetime: boolean, now: number): Account {
  const charges = account.charges.map((charge) =>
    (charge.productId === 'lifetime') === ofLifetime
      ? { ...charge, until: Math.min(charge.until ?? now, now) }
      : charge,
  );
  return { ...account, charges };
}

/** Ends the paid period now, so that nobody has to wait for its date. */
const endPeriod = (account: Account, now: number, changes: Partial<Subscription>): Account =>
  amend(closeCharges(account, false, now), { endsAt: now, ...changes });

/** What can happen at the store without the app taking part. */
export const storeEvents = {
  approve: {
    label: 'Approve the purchase',
    canHappen: ({ pending }) => pending !== null,
    change: (account, now) => (account.pending ? sell(account, account.pending, now) : account),
  },
  decline: {
    label: 'Decline the purchase',
    canHappen: ({ pending }) => pending !== null,
    change: (account) => ({ ...account, pending: null }),
  },
  cancel: {
    label: 'Cancel renewal',
    canHappen: ({ subscription }) => !!subscription?.renews,
    change: (account) => amend(account, STOPPED),
  },
  grace: {
    label: 'Start a grace period',
    canHappen: isRenewing,
    change: (account, now) =>
      endPeriod(account, now, { state: 'grace', endsAt: addDays(now, DAYS_OF_GRACE).getTime() }),
  },
  hold: {
    label: 'Put on hold',
    canHappen: (account) => isRunning(account) && !!account.subscription?.renews,
    change: (account, now) => endPeriod(account, now, { state: 'onHold' }),
  },
  pause: {
    label: 'Pause',
    canHappen: isRenewing,
    change: (account, now) => endPeriod(account, now, { state: 'paused' }),
  },
  recover: {
    label: 'Pay and resume',
    canHappen: (account) => isSubscribed(account) && account.subscription?.state !== 'active',
    change(account, now) {
      const productId = account.subscription?.queued ?? account.subscription?.productId;
      return productId ? startPeriod(account, productId, now) : account;
    },
  },
  expire: {
    label: 'Expire now',
    canHappen: isSubscribed,
    change: (account, now) => endPeriod(account, now, { state: 'expired', ...STOPPED }),
  },
  refund: {
    label: 'Refund',
    canHappen: (account) => account.lifetime === 'active' || isRunning(account),
    change: (account, now) =>
      account.lifetime === 'active'
        ? { ...closeCharges(account, true, now), lifetime: 'refunded' }
        : endPeriod(account, now, { state: 'refunded', ...STOPPED }),
  },
  buyElsewhere: {
    label: 'Buy Yearly on another device',
    canHappen: (account) => account.lifetime !== 'active' && !isSubscribed(account),
    change: (account, now) => sell(account, 'yearly', now),
  },
} satisfies Record<string, StoreEvent>;

export type StoreEventName = keyof typeof storeEvents;
