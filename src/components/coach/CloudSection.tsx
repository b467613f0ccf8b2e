import { useState, type ReactNode } from 'react';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { ListGroup, ListRow, SwitchRow } from '@/components/ui/List';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { useAccess } from '@/state/access';
import { isCloudInBuild, NOT_IN_BUILD } from '@/state/coach/cloud';
import { deleteConversation, useExchanges } from '@/state/coach/thread';
import { useSettings } from '@/state/settings';
import { reportFailure } from '@/state/toast';

import { CloudTerms } from './CloudTerms';
import { useCloudSwitch } from './useCloudSwitch';

function describeCloud(isOn: boolean, canAsk: boolean): string {
  if (!isCloudInBuild()) return NOT_IN_BUILD;
  if (!canAsk) return isOn ? 'Paused until you renew Pro.' : 'Part of Pro, and only if you agree.';
  return isOn
    ? 'Your questions go to Chairnote’s server.'
    : 'Off. Your questions stay on this device.';
}

export function CloudSection(): ReactNode {
  const isOn = useSettings(({ cloudEnabled }) => cloudEnabled);
  const canAsk = useAccess('askCoach');
  const hasMessages = Boolean(useExchanges()?.length);
  const { switchCloud, consentSheet } = useCloudSwitch();
  const [sheet, setSheet] = useState<'terms' | 'delete' | null>(null);
  const close = (): void => setSheet(null);
  return (
    <Section minor title="Coach">
      <ListGroup>
        <SwitchRow
          icon="cloud-outline"
          title="Cloud Coach"
          detail={describeCloud(isOn, canAsk)}
          value={isOn}
          disabled={!isOn && !isCloudInBuild()}
          onChange={switchCloud}
        />
        {isCloudInBuild() && (
          <ListRow icon="eye-outline" title="What Cloud sends" onPress={() => setSheet('terms')} />
        )}
        {hasMessages && (
          <ListRow
            icon="chatbubbles-outline"
            title="Delete conversation"
            onPress={() => setSheet('delete')}
          />
        )}
      </ListGroup>
      {consentSheet}
      {sheet === 'terms' && (
        <Sheet title="What Cloud sends" onClose={close}>
          <CloudTerms />
        </Sheet>
      )}
      {sheet === 'delete' && (
        <ConfirmSheet
          title="Delete the conversation?"
          message="Every question and answer is removed from this device. There is no other copy."
          confirmLabel="Delete"
          cancelLabel="Keep it"
          onConfirm={() =>
            reportFailure(deleteConversation(), 'The conversation could not be deleted.')
          }
          onClose={close}
        />
      )}
    </Section>
  );
}
