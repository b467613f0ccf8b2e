import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';

import { CloudTerms } from './CloudTerms';

interface ConsentSheetProps {
  onAgree: () => void;
  onClose: () => void;
}

export function ConsentSheet({ onAgree, onClose }: ConsentSheetProps): ReactNode {
  return (
    <Sheet
      title="Use Cloud Coach?"
      onClose={onClose}
      footer={
        <>
          <Button label="Agree and turn on" onPress={onAgree} />
          <Button label="Not now" variant="quiet" compact onPress={onClose} />
        </>
      }
    >
      <CloudTerms />
    </Sheet>
  );
}
