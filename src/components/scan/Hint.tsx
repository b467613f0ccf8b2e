import type { ReactNode } from 'react';

import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { GATE_WORDS, VIEW_TITLES } from '@/data/scanWords';
import { useSession } from '@/state/scan/session';
import type { GateFault, ViewName } from '@/types/scan';

const ONWARD_TURN: Record<ViewName, GateFault | null> = {
  front: null,
  left: 'turnLeft',
  right: 'turnRight',
};

function wordHint(hint: GateFault | null, view: ViewName): string {
  if (hint === null) return 'Hold still';
  const hasTurnedTooFar =
    (hint === 'turnLeft' || hint === 'turnRight') && hint !== ONWARD_TURN[view];
  if (hasTurnedTooFar) return view === 'front' ? 'Look straight ahead' : 'Turn back a little';
  return GATE_WORDS[hint].hint;
}

export function Hint({ view }: { view: ViewName }): ReactNode {
  // Before a side view's first frame, the turn is what he needs to hear.
  const hint = useSession(({ hold }) => (hold ? hold.hint : (ONWARD_TURN[view] ?? 'noFace')));
  const words = wordHint(hint, view);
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
