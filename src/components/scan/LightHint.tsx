import type { ReactNode } from 'react';

import { Badge } from '@/components/ui/Badge';
import { Row } from '@/components/ui/Layout';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { LIGHT_HINTS } from '@/data/scanWords';
import { useSession } from '@/state/scan/session';

/** Light that lets the capture go ahead, but would cost him a High result. */
export function LightHint(): ReactNode {
  const words = useSession(({ lightHint }) => lightHint && LIGHT_HINTS[lightHint.weakness]);
  useAnnouncement(words);
  return (
    <Row role="status" justify="center">
      {words !== null && <Badge tone="caution" icon="sunny-outline" label={words} />}
    </Row>
  );
}
