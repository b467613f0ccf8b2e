import type { ComponentProps, ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { useAccess } from '@/state/access';

import { openNewVisit } from './links';

export function LogButton(look: Partial<ComponentProps<typeof Button>>): ReactNode {
  const icon = useAccess('editNotebook') ? 'cut-outline' : 'lock-closed-outline';
  return <Button label="Log a haircut" icon={icon} onPress={openNewVisit} {...look} />;
}
