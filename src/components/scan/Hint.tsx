import type { ReactNode } from 'react';

import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { VIEW_TITLES } from '@/data/scanWords';
import { ONWARD_TURN, wordFault } from '@/engine/result/faultWords';
import { useSession } from '@/state/scan/session';
import type { ViewName } from '@/types/scan';

export function Hint({ view }: { view: ViewName }): ReactNode {
  // Before a side view's first frame, the turn is what he needs to hear.
  const hint = useSession(({ hold, stubbornFault }) =>
    hold ? (stubbornFault ?? hold.hint) : (ONWARD_TURN[view] ?? 'noFace'),
  );
  const words = hint ? wordFault(hint, view).hint : 'Hold still';
  useAnnouncement(`${VIEW_TITLES[view]} view. ${words}`);

  // The preview is a mirror, so his left is the screen's left.
  return (
    <Row role="status" gap="sm" justify="center">
      {hint === 'turnLeft' && <Icon name="arrow-back-circle" size={36} />}
      <Text role="heading" variant="title" align="center" color={hint ? 'text' : 'good'}>
        {words}
      </Text>
      {hint === 'turnRight' && <Icon name="arrow-forward-circle" size={36} />}
    </Row>
  );
}
