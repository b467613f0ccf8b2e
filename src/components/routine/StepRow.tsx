import { useState, type ComponentProps, type ReactNode } from 'react';

import { IconButton } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { space } from '@/constants/theme';
import { useAccess } from '@/state/access';
import type { RoutineStep } from '@/types/routine';

import { StepCheck } from './StepCheck';
import { StepSheet } from './StepSheet';

interface StepRowProps extends ComponentProps<typeof StepCheck> {
  step: RoutineStep;
  handle?: ReactNode;
}

export function StepRow({ handle, ...check }: StepRowProps): ReactNode {
  const canEdit = useAccess('editRoutine');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <Row>
      <StepCheck {...check} />
      {canEdit && (
        <>
          <IconButton
            icon="ellipsis-horizontal"
            color="muted"
            label={`Edit ${check.step.title}`}
            accessibilityHint="Skip, change, pause or delete it"
            onPress={() => setIsOpen(true)}
            style={!handle && { marginRight: space.xs }}
          />
          {handle}
          {isOpen && <StepSheet step={check.step} onClose={() => setIsOpen(false)} />}
        </>
      )}
    </Row>
  );
}
