import type { ReactNode } from 'react';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { spendsFreeScan } from '@/engine/scan/freeScan';
import { useAccess } from '@/state/access';
import { useScanSummary } from '@/state/result/summary';
import { deleteScan } from '@/state/scan/library';
import { reportFailure } from '@/state/toast';

import { ScanCard } from './ScanCard';

interface DeleteScanSheetProps {
  scanId: string;
  onClose: () => void;
  onDelete?: (scanId: string) => Promise<void>;
}

export function DeleteScanSheet({
  scanId,
  onClose,
  onDelete = deleteScan,
}: DeleteScanSheetProps): ReactNode {
  const scan = useScanSummary(scanId);
  const mayScan = useAccess('scan');
  if (!scan) return null;
  const warning =
    spendsFreeScan(scan) && !mayScan ? ' Deleting it does not bring back your free scan.' : '';
  return (
    <ConfirmSheet
      title="Delete this scan?"
      message={`Its photos, measurements and guidance are removed from this device for good.${warning}`}
      confirmLabel="Delete scan"
      cancelLabel="Keep it"
      onConfirm={() => reportFailure(onDelete(scanId), 'The scan could not be deleted.')}
      onClose={onClose}
    >
      <ScanCard scan={scan} />
    </ConfirmSheet>
  );
}
