import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { ListGroup, ListRow } from '@/components/ui/List';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { eraseEverything } from '@/state/erase';

import { resetClock, resumeApp } from '../clock';
import { AccountControls } from './AccountControls';
import { ClockControls } from './ClockControls';
import { NO_FAULTS } from './conditions';
import { ConditionChoice, ConditionSwitch } from './controls';
import { deliverLateAnswers, useCounter } from './counter';
import { resetLedger, setConditions } from './ledger';
import { killAndRelaunch } from './relaunch';

async function startOver(): Promise<void> {
  resetClock();
  await resetLedger();
  await eraseEverything();
}

function AppControls(): ReactNode {
  return (
    <Section title="The app">
      <ListGroup>
        <ListRow icon="enter-outline" title="Return to the foreground" onPress={resumeApp} />
        <ListRow icon="power-outline" title="Kill and relaunch" onPress={killAndRelaunch} />
        <ListRow
          icon="download-outline"
          tone="bad"
          title="Reinstall"
          detail="Wipes the app’s data. The store keeps its ledger."
          onPress={() => void eraseEverything()}
        />
        <ListRow
          icon="trash-outline"
          tone="bad"
          title="Start over"
          detail="Wipes the ledger and resets the clock too."
          onPress={() => void startOver()}
        />
      </ListGroup>
    </Section>
  );
}

export function StorePanel(): ReactNode {
  const waiting = useCounter(({ held }) => held.length);
  return (
    <Column gap="xl">
      {waiting > 0 && (
        <Notice
          icon="hourglass-outline"
          message={`Calls left hanging: ${waiting}`}
          action={{ label: 'Deliver late answers', onPress: deliverLateAnswers }}
        />
      )}
      <AccountControls />
      <ClockControls />
      <Section
        title="Faults"
        accessory={
          <Button
            label="Clear faults"
            variant="quiet"
            compact
            onPress={() => void setConditions(NO_FAULTS)}
          />
        }
      >
        <ConditionChoice name="connection" title="Connection" />
        <ConditionChoice name="catalog" title="Products" />
        <ConditionChoice name="purchase" title="A confirmed purchase" />
        <ConditionChoice name="restore" title="A restore" />
        <ConditionChoice name="nextCheck" title="The next check only" />
      </Section>
      <Section title="Kind of store">
        <ListGroup>
          <ConditionSwitch
            name="givesDates"
            title="Gives dates"
            detail="Off, as on Play: no end dates, and no word of ended plans"
          />
          <ConditionSwitch
            name="reportsPending"
            title="Reports what is pending"
            detail="Off, as on the App Store: a decline is never heard of"
          />
          <ConditionSwitch
            name="syncsByItself"
            title="Syncs by itself"
            detail="A new install gets Pro without Restore"
          />
        </ListGroup>
      </Section>
      <AppControls />
    </Column>
  );
}
