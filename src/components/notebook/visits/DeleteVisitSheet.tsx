import type { ReactNode } from 'react';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { describeOccasion, nameVisit } from '@/engine/notebook/ownCard';
import { deleteVisit } from '@/state/notebook/visits';
import { reportFailure } from '@/state/toast';
import type { Visit } from '@/types/notebook';

interface DeleteVisitSheetProps {
  visit: Visit;
  onConfirm?: () => void;
  onClose: () => void;
}

export function DeleteVisitSheet({ visit, onConfirm, onClose }: DeleteVisitSheetProps): ReactNode {
  return (
    <ConfirmSheet
      title="Delete this visit?"
      message={`${nameVisit(visit)}, ${describeOccasion(visit)}. Its photos and notes go with it, for good.`}
      confirmLabel="Delete visit"
      cancelLabel="Keep it"
      onConfirm={() => {
        onConfirm?.();
        reportFailure(deleteVisit(visit.id), 'This visit could not be deleted.');
      }}
      onClose={onClose}
    />
  );
}
