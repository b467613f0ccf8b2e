import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';

import { useRestore } from './useRestore';

export function RestoreButton(): ReactNode {
  const { control, sheet } = useRestore();
  return (
    <>
      <Button {...control} variant="quiet" compact />
      {sheet}
    </>
  );
}
