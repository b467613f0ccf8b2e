import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { toggleKept, useIsKept } from '@/state/guidance/look';
import { reportFailure } from '@/state/toast';
import type { StyleId } from '@/types/styleIds';

export function KeepButton({ id, brief }: { id: StyleId; brief?: boolean }): ReactNode {
  const isKept = useIsKept(id);
  const word = isKept ? 'Kept' : 'Keep';
  const label = `${word} as my look`;
  return (
    <Button
      label={brief ? word : label}
      aria-label={label}
      icon={isKept ? 'bookmark' : 'bookmark-outline'}
      variant="secondary"
      style={{ flexGrow: 1 }}
      onPress={() => reportFailure(toggleKept(id), 'Your look could not be saved.')}
    />
  );
}
