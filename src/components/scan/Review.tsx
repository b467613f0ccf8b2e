import type { ReactNode } from 'react';

import { ReadOnlyNotice } from '@/components/billing/ReadOnlyNotice';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { TopBar } from '@/components/ui/TopBar';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { VIEW_TITLES, WEAKNESS_WORDS } from '@/data/scanWords';
import { useAccess } from '@/state/access';
import { finishScan } from '@/state/scan/capturing';
import { retake, useSession } from '@/state/scan/session';
import { VIEW_NAMES, type ScanWeakness } from '@/types/scan';

import { ViewSlots } from './ViewSlots';

const ALL_IN = 'All three views are in';

function wordReview(
  weakFront: ScanWeakness | null,
  weakness: ScanWeakness | undefined,
): { title: string; message: string } {
  if (weakFront) {
    const { cause, changes } = WEAKNESS_WORDS[weakFront];
    return { title: 'Take the front view again', message: `${cause} ${changes[0]}` };
  }
  return {
    title: ALL_IN,
    message: weakness
      ? `For a surer result, retake what is marked. ${WEAKNESS_WORDS[weakness].changes[0]}`
      : 'If hair or glasses hide the edge of your face in one of them, take that view again.',
  };
}

/** The pause that lets the last view be retaken too. */
export function Review(): ReactNode {
  const mayScan = useAccess('scan');
  const { views, weakFront } = useSession();
  const [weakness] = VIEW_NAMES.flatMap((view) => views[view]?.measured?.weakness ?? []);
  const words = wordReview(weakFront, weakness);
  useAnnouncement(words.title);

  const footer = weakFront ? (
    <Button label="Retake the front view" icon="refresh" onPress={() => retake('front')} />
  ) : (
    <Button label="See my result" disabled={!mayScan} onPress={() => void finishScan()} />
  );
  const sign =
    weakFront || weakness ? (
      <Icon name="alert-circle" size={56} color="caution" />
    ) : (
      <Icon name="checkmark-circle" size={56} color="good" />
    );
  return (
    <Screen header={<TopBar leave="Cancel" />} footer={footer}>
      {!mayScan && <ReadOnlyNotice reason="scan" message="Your three views are kept." />}
      <EmptyState drawing={sign} {...words}>
        <Row aria-hidden gap="md">
          {Object.values(VIEW_TITLES).map((title) => (
            <Text key={title} variant="eyebrow" color="secondary" align="center" fill>
              {title}
            </Text>
          ))}
        </Row>
        <ViewSlots namesWeakness />
      </EmptyState>
    </Screen>
  );
}
