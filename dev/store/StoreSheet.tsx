import { useEffect, type ReactNode } from 'react';

import { PLAN_NAMES } from '@/components/billing/planWords';
import { Button } from '@/components/ui/Button';
import { ListGroup, ListRow } from '@/components/ui/List';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { stopBackgroundWork } from '@/state/launch';

import { choices } from './conditions';
import { useCounter } from './counter';
import { useLedger } from './ledger';
import { killAndRelaunch } from './relaunch';

function KilledSheet(): ReactNode {
  useEffect(() => stopBackgroundWork(), []);
  return (
    <Sheet
      outlastsScreen
      title="The app was killed"
      onClose={killAndRelaunch}
      footer={<Button label="Launch again" onPress={killAndRelaunch} />}
    >
      <Text color="secondary">The practice store made the charge, and Chairnote never heard.</Text>
    </Sheet>
  );
}

export function StoreSheet(): ReactNode {
  const { request, hasKilledApp } = useCounter();
  const account = useLedger(({ conditions }) => conditions.account);
  const behavior = useLedger(({ conditions }) => conditions.purchase);
  if (hasKilledApp) return <KilledSheet />;
  if (!request) return null;

  const { product, answer } = request;
  return (
    <Sheet
      outlastsScreen
      title="Practice store"
      onClose={() => answer(false)}
      footer={
        <>
          <Button label="Confirm purchase" onPress={() => answer(true)} />
          <Button label="Cancel" variant="quiet" onPress={() => answer(false)} />
        </>
      }
    >
      <Notice icon="flask-outline" message="This is practice. No money moves." />
      <ListGroup>
        <ListRow
          icon="pricetag-outline"
          title={`Pro ${PLAN_NAMES[product.id]}, ${product.priceText}`}
          detail={choices.account[account]}
        />
        {behavior !== 'succeeds' && (
          <ListRow
            icon="options-outline"
            title={choices.purchase[behavior]}
            detail="As set in the practice controls"
          />
        )}
      </ListGroup>
    </Sheet>
  );
}
