import type { ReactNode } from 'react';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useAccess } from '@/state/access';
import { deleteScan } from '@/state/scan/library';
import { reportFailure } from '@/state/toast';

interface DeleteScanSheetProps {
  scanId: string;
  onClose: () => void;
  onDeleted?: () => void;
}

export function DeleteScanSheet({ scanId, onClose, onDeleted }: DeleteScanSheetProps): ReactNode {
  const warning = useAccess('scan') ? '' : ' Deleting it does not bring back your free scan.';
  return (
    <ConfirmSheet
      title="Delete this scan?"
      message={`Its three photos, measurements and guidance are removed from this device for good.${warning}`}
      confirmLabel="Delete scan"
      cancelLabel="Keep it"
      onConfirm={() =>
        reportFailure(deleteScan(scanId).then(onDeleted), 'The scan could not be deleted.')
      }
      onClose={onClose}
    />
  );
}
