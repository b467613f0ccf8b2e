import type { ReactNode } from 'react';

import { openPaywall } from '@/components/billing/paywallLink';
import { ListRow } from '@/components/ui/List';
import { useAccess } from '@/state/access';

import { openOwnCard } from '../links';

export function CardInvitation(): ReactNode {
  const canEdit = useAccess('editNotebook');
  return (
    <ListRow
      icon="bookmark-outline"
      title="Make your barber card"
      detail="What to ask for, every time"
      locked={!canEdit}
      onPress={canEdit ? openOwnCard : () => openPaywall('notebook', '/card')}
    />
  );
}
