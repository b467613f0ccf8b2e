import type { ReactNode } from 'react';

import { ReadOnlyNotice } from '@/components/billing/ReadOnlyNotice';
import { useAccess } from '@/state/access';

/** Says why a form that is open after a lapse cannot be saved. */
export function FormLock(): ReactNode {
  return (
    !useAccess('editNotebook') && (
      <ReadOnlyNotice reason="notebook" message="Saving needs Pro. What you typed stays here." />
    )
  );
}
