import type { Answered } from '@/services/billing/types';
import type { Entitlement, Plan } from '@/types/billing';

import { isRunning, isSubscribed, type Account } from './account';
import type { Conditions } from './conditions';

const APP_STORE_PAGE = 'https://apps.apple.com/account/subscriptions';
const PLAY_PAGE = 'https://play.google.com/store/account/subscriptions';

function holdingOf(account: Account, givesDates: boolean): Omit<Entitlement, 'pending'> {
  const { lifetime, subscription, charges } = account;
  const manageUrl = givesDates ? APP_STORE_PAGE : PLAY_PAGE;
  // Like Play, the store without dates does not list what has ended.
  const listsEnded = givesDates && !isSubscribed(account);

  const wasLifetimeLast = listsEnded && charges.at(-1)?.productId === 'lifetime';
  if (lifetime === 'active' || (lifetime && wasLifetimeLast)) {
    const stillRenewing = subscription?.renews ? subscription.productId : null;
    const plan: Plan = {
      state: lifetime,
      renews: false,
      endsAt: null,
      queued: null,
      stillRenewing,
      manageUrl: stillRenewing && manageUrl,
    };
    return { entitlement: lifetime === 'active' ? 'pro' : 'none', source: 'lifetime', plan };
  }

  if (subscription && (isSubscribed(account) || listsEnded)) {
    const { productId, state, renews, queued } = subscription;
    const endsAt = givesDates ? new Date(subscription.endsAt).toISOString() : null;
    const plan: Plan = { state, renews, endsAt, queued, stillRenewing: null, manageUrl };
    return { entitlement: isRunning(account) ? 'pro' : 'none', source: productId, plan };
  }
  return { entitlement: 'none', source: null, plan: null };
}

/** What the store tells the app about an account. */
export function statementOf(account: Account, conditions: Conditions): Answered {
  return {
    status: 'answered',
    ...holdingOf(account, conditions.givesDates),
    pending: conditions.reportsPending ? account.pending : 'unknown',
  };
}
