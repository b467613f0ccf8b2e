import type { ReactNode } from 'react';

import { RequestBody } from '@/components/coach/RequestBody';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Layout';
import { ListGroup, ListRow, SwitchRow } from '@/components/ui/List';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { COACH_PATH, ID_HEADER } from '@/engine/cloud/contract';

import { usePracticeCloud } from './practiceCloudCoach';

export function CloudPanel(): ReactNode {
  const { serverUrl, isOffline, requests } = usePracticeCloud();
  return (
    <>
      <ListGroup>
        <SwitchRow
          icon="airplane-outline"
          title="Offline"
          detail="Requests fail, as in airplane mode."
          value={isOffline}
          onChange={(value) => usePracticeCloud.setState({ isOffline: value })}
        />
        <ListRow icon="server-outline" title="Coach server" detail={serverUrl ?? 'None'} />
      </ListGroup>
      <Section minor title="Outgoing requests">
        {requests.length === 0 && <Text color="muted">No request since the app was loaded.</Text>}
        {requests.map(({ number, anonymousId, body, outcome }) => (
          <Card key={number}>
            <Column>
              <Text variant="strong">{`${number}. POST ${COACH_PATH} · ${outcome}`}</Text>
              <Text variant="caption" color="muted">{`${ID_HEADER}: ${anonymousId}`}</Text>
            </Column>
            <RequestBody body={body} />
          </Card>
        ))}
      </Section>
    </>
  );
}
