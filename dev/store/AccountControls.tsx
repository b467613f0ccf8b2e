import type { ReactNode } from 'react';

import { PLAN_NAMES } from '@/components/billing/planWords';
import { Chip } from '@/components/ui/Chip';
import { ListGroup, ListRow } from '@/components/ui/List';
import { Section } from '@/components/ui/Section';
import { formatDate } from '@/engine/dates';
import type { PlanState } from '@/types/billing';

import { givenStoreEvent } from '../seed/billing';
import type { Account, Subscription } from './account';
import { ChipGroup, ConditionChoice } from './controls';
import { storeEvents, type StoreEventName } from './events';
import { signedIn, useLedger } from './ledger';

const CHARGES_SHOWN = 3;
const STATE_WORDS: Record<PlanState, string> = {
  active: 'paid until',
  grace: 'in grace until',
  onHold: 'on hold since',
  paused: 'paused since',
  expired: 'expired on',
  refunded: 'refunded on',
};

function describeSubscription({ productId, state, endsAt, renews, queued }: Subscription): string {
  const renewal = renews ? `renews as ${PLAN_NAMES[queued ?? productId]}` : 'does not renew';
  return `${PLAN_NAMES[productId]}, ${STATE_WORDS[state]} ${formatDate(endsAt)}, ${renewal}`;
}

function describeHoldings({ lifetime, subscription, pending }: Account): string {
  const lines = [
    lifetime && `Lifetime, ${lifetime}`,
    subscription && describeSubscription(subscription),
    pending && `${PLAN_NAMES[pending]}, awaiting approval`,
  ];
  return lines.filter(Boolean).join('\n') || 'Nothing';
}

function describeCharges({ charges }: Account): string {
  const lines = charges
    .slice(-CHARGES_SHOWN)
    .map(({ productId, at }) => `${PLAN_NAMES[productId]}, ${formatDate(at)}`);
  return lines.reverse().join('\n') || 'None yet';
}

export function AccountControls(): ReactNode {
  const account = useLedger(signedIn);
  const possible = (Object.keys(storeEvents) as StoreEventName[]).filter((name) =>
    storeEvents[name].canHappen(account),
  );
  return (
    <Section title="At the store">
      <ListGroup>
        <ListRow icon="ribbon-outline" title="Owns" detail={describeHoldings(account)} />
        <ListRow
          icon="receipt-outline"
          title={`Charges: ${account.charges.length}`}
          detail={describeCharges(account)}
        />
      </ListGroup>
      <ChipGroup title="Make it happen">
        {possible.map((name) => (
          <Chip
            key={name}
            label={storeEvents[name].label}
            onPress={() => void givenStoreEvent(name)}
          />
        ))}
      </ChipGroup>
      <ConditionChoice name="account" title="Signed in as" />
      <ConditionChoice name="storefront" title="Storefront" />
    </Section>
  );
}
