import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { space } from '@/constants/theme';
import { putOnCard, useIsOnCard } from '@/state/notebook/card';
import { reportFailure } from '@/state/toast';
import type { FamilyId } from '@/types/family';
import type { StyleId } from '@/types/styleIds';

import { openOwnCard } from '../links';

interface MakeCardButtonProps {
  styleIds: readonly StyleId[];
  familyId: FamilyId | null;
}

export function MakeCardButton({ styleIds, familyId }: MakeCardButtonProps): ReactNode {
  const isOnCard = useIsOnCard(...styleIds);
  const put = (): void =>
    reportFailure(putOnCard(styleIds, familyId), 'Your card could not be saved.');
  return (
    <Button
      label={isOnCard ? 'Open my card' : 'Make it my card'}
      icon={isOnCard ? 'bookmark' : 'bookmark-outline'}
      style={{ flexGrow: 1, paddingHorizontal: space.sm }}
      onPress={isOnCard ? openOwnCard : put}
    />
  );
}
