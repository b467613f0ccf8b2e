import { useState, type ReactNode } from 'react';

import { openOwnCard } from '@/components/notebook/links';
import { IconButton } from '@/components/ui/Button';
import { TopBar } from '@/components/ui/TopBar';
import { formatDate } from '@/engine/dates';
import { useAccess } from '@/state/access';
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
  const mayOpenCard = useAccess('readNotebook');
  return (
    <>
      <TopBar
        title={formatDate(scan.createdAt)}
        secondAction={
          mayOpenCard && (
            <IconButton
              icon="bookmark-outline"
              label="Your card"
              color="accent"
              onPress={openOwnCard}
            />
          )
        }
        action={
          <IconButton
            icon="trash-outline"
            label="Delete"
            color="secondary"
            onPress={() => setConfirming(true)}
          />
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
