import { useDeferredValue, type ReactNode } from 'react';

import { ListGroup } from '@/components/ui/List';
import { useAccess } from '@/state/access';
import { useNotebook } from '@/state/notebook/notebook';

import { CardInvitation } from './CardInvitation';
import { NotebookSummary } from './NotebookSummary';

export function HomeNotebook(): ReactNode {
  // The catalog and its drawings wait until Home is on screen.
  const isReady = useDeferredValue(
    useNotebook(({ revision, hasFailed }) => revision > 0 || hasFailed),
    false,
  );
  if (useAccess('readNotebook')) return isReady && <NotebookSummary />;
  return (
    <ListGroup>
      <CardInvitation />
    </ListGroup>
  );
}
