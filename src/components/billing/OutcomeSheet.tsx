import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';

import type { Words } from './outcomeWords';
import type { PlanAction } from './planActions';

interface OutcomeSheetProps extends Words {
  nextStep?: PlanAction;
  onClose: () => void;
}

export function OutcomeSheet({ title, message, nextStep, onClose }: OutcomeSheetProps): ReactNode {
  const goOn = (): void => {
    onClose();
    nextStep?.onPress();
  };
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button label={nextStep?.label ?? 'Continue'} onPress={goOn} />}
    >
      <Text color="secondary">{message}</Text>
    </Sheet>
  );
}
