import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { SceneDrawing } from '@/components/drawings/SceneDrawing';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { WEAKNESS_WORDS } from '@/data/scanWords';
import type { EvidenceGap } from '@/types/guidance';
import type { ScanWeakness } from '@/types/scan';

const REMEDIES: Record<EvidenceGap, string> = {
  confidence: 'This needs a scan with High confidence.',
  dim: 'The front photo was too dim to show shine or tone. Face a window, or turn on the main light.',
  bright:
    'The front photo was too bright to show shine or tone. Step back from the lamp or the sun.',
  skinHidden:
    'Too little skin could be read. Push your hair back, take glasses off, and face a soft, even light.',
  tintedLight:
    'The light looked tinted, which would shift your undertone. Turn off lamps, face a window by day, and wear a white or gray top.',
};

export function NotEnoughEvidence({
  gap,
  weakness,
}: {
  gap: EvidenceGap;
  weakness: ScanWeakness | null;
}): ReactNode {
  const changes = weakness ? WEAKNESS_WORDS[weakness].changes : [];
  return (
    <Card>
      <EmptyState
        drawing={<SceneDrawing scene="light" size={120} />}
        title="Not enough evidence in this scan."
        message={[REMEDIES[gap], ...changes].join(' ')}
      >
        <Button
          label="Scan again"
          icon="scan-outline"
          variant="secondary"
          onPress={() => router.navigate('/scan')}
        />
      </EmptyState>
    </Card>
  );
}
