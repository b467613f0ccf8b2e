import { useState, type ReactNode } from 'react';

import { OwnCardButton } from '@/components/notebook/OwnCardButton';
import { IconButton } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { TopBar } from '@/components/ui/TopBar';
import { formatDate } from '@/engine/dates';
import type { Scan } from '@/types/scan';

import { DeleteScanSheet } from './DeleteScanSheet';

export function ResultBar({
  scan,
  onDelete,
}: {
  scan: Scan;
  onDelete: () => Promise<void>;
}): ReactNode {
  const [isConfirming, setConfirming] = useState(false);
  return (
    <>
      <TopBar
        title={formatDate(scan.createdAt)}
        action={
          <Row>
            <OwnCardButton />
            <IconButton
              icon="trash-outline"
              label="Delete"
              color="secondary"
              onPress={() => setConfirming(true)}
            />
          </Row>
        }
      />
      {isConfirming && (
        <DeleteScanSheet
          scanId={scan.id}
          onClose={() => setConfirming(false)}
          onDelete={onDelete}
        />
      )}
    </>
  );
}
