import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';

import { ScanCard } from '@/components/result/ScanCard';
import { IconButton } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { SwipeRow } from '@/components/ui/SwipeRow';
import { scanTitle } from '@/data/families';
import { scanMoment } from '@/state/result/moment';
import type { ScanSummary } from '@/types/scanRecord';

interface ScanRowProps {
  scan: ScanSummary;
  showsDelete: boolean;
  onDelete: (scanId: string) => void;
}

export const ScanRow = memo(function ScanRow({
  scan,
  showsDelete,
  onDelete,
}: ScanRowProps): ReactNode {
  const name = `${scanTitle(scan)}, ${scanMoment(scan)}`;
  return (
    <Row gap="sm">
      <Column fill>
        <SwipeRow
          label={`${name}, ${scan.confidenceBand} confidence`}
          onPress={() => router.navigate(`/result/${scan.id}`)}
          onDelete={() => onDelete(scan.id)}
        >
          <ScanCard
            scan={scan}
            accessory={!showsDelete && <Icon name="chevron-forward" size={18} color="muted" />}
          />
        </SwipeRow>
      </Column>
      {showsDelete && (
        <IconButton
          icon="trash-outline"
          color="bad"
          fill="badWash"
          label={`Delete ${name}`}
          onPress={() => onDelete(scan.id)}
        />
      )}
    </Row>
  );
});
