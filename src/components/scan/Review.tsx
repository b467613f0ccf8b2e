import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { TopBar } from '@/components/ui/TopBar';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { VIEW_TITLES } from '@/data/scanWords';
import { finishScan } from '@/state/scan/session';

import { ViewSlots } from './ViewSlots';

const TITLE = 'All three views are in';

/** The pause that lets the last view be retaken too. */
export function Review(): ReactNode {
  useAnnouncement(TITLE);
  return (
    <Screen
      header={<TopBar leave="Cancel" />}
      footer={<Button label="See my result" onPress={() => void finishScan()} />}
    >
      <EmptyState
        drawing={<Icon name="checkmark-circle" size={56} color="good" />}
        title={TITLE}
        message="If hair or glasses hide the edge of your face in one of them, take that view again."
      >
        <Row aria-hidden gap="md">
          {Object.values(VIEW_TITLES).map((title) => (
            <Text key={title} variant="eyebrow" color="secondary" align="center" fill>
              {title}
            </Text>
          ))}
        </Row>
        <ViewSlots />
      </EmptyState>
    </Screen>
  );
}
