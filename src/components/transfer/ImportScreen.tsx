import { useEffect, type ReactNode } from 'react';

import { leaveImport, useImported } from '@/state/transfer/importData';

import { ImportDone } from './ImportDone';
import { ImportSteps } from './ImportSteps';

export function ImportScreen({ onLeave }: { onLeave?: () => void }): ReactNode {
  const { added } = useImported();
  useEffect(() => leaveImport, []);
  return added ? <ImportDone added={added} /> : <ImportSteps onLeave={onLeave} />;
}
