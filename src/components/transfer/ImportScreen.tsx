import { useEffect, type ReactNode } from 'react';

import { leaveImport, useImported } from '@/state/transfer/importData';

import { ImportDone } from './ImportDone';
import { ImportSteps } from './ImportSteps';

export function ImportScreen({ onLeave }: { onLeave?: () => void }): ReactNode {
  const { last } = useImported();
  useEffect(() => leaveImport, []);
  return last ? <ImportDone {...last} /> : <ImportSteps onLeave={onLeave} />;
}
