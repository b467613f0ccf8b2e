import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { useAccess } from '@/state/access';

import { openOwnCard } from './links';

/** The way to his card from Result. */
export function OwnCardButton(): ReactNode {
  return (
    useAccess('readNotebook') && (
      <Button label="Your card" variant="quiet" compact onPress={openOwnCard} />
    )
  );
}
