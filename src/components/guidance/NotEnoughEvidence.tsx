import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { SceneDrawing } from '@/components/drawings/SceneDrawing';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { GAP_WORDS } from '@/data/evidenceWords';
import { WEAKNESS_WORDS } from '@/data/scanWords';
import type { EvidenceGap } from '@/types/guidance';
import type { ScanWeakness } from '@/types/scan';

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
        message={[GAP_WORDS[gap], ...changes].join(' ')}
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
