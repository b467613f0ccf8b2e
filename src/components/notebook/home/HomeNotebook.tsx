import { useDeferredValue, type ReactNode } from 'react';

import { Card } from '@/components/ui/Card';
import { ListGroup } from '@/components/ui/List';
import { useAccess } from '@/state/access';
import { useNotebook } from '@/state/notebook/notebook';
import { useSettings } from '@/state/settings';

import { CardInvitation } from './CardInvitation';
import { NotebookSummary } from './NotebookSummary';

/** Held while it loads, so that the rest of Home does not jump. */
const USUAL_HEIGHT = { withCard: 246, empty: 120 };

export function HomeNotebook(): ReactNode {
  // The catalog and its drawings wait until Home is on screen.
  const isReady = useDeferredValue(
    useNotebook(({ revision, hasFailed }) => revision > 0 || hasFailed),
    false,
  );
  const height = useSettings(({ card }) => USUAL_HEIGHT[card ? 'withCard' : 'empty']);
  if (useAccess('readNotebook')) return isReady ? <NotebookSummary /> : <Card style={{ height }} />;
  return (
    <ListGroup>
      <CardInvitation />
    </ListGroup>
  );
}
