import { useState, type ReactNode } from 'react';

import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { EVERY_DAY } from '@/engine/routine/schedule';
import { hasStepTitled } from '@/engine/routine/steps';
import { useAccess } from '@/state/access';
import { useRoutine } from '@/state/routine/routine';
import { addStep } from '@/state/routine/steps';
import { reportFailure } from '@/state/toast';
import type { OfferedStep } from '@/types/coach';

export function AddStep({ title, timeOfDay, everyDays }: OfferedStep): ReactNode {
  const isAdded = useRoutine(({ steps }) => hasStepTitled(steps, title));
  const canEdit = useAccess('editRoutine');
  const [isAdding, setAdding] = useState(false);

  function add(): void {
    const schedule = everyDays > 1 ? ({ kind: 'interval', days: everyDays } as const) : EVERY_DAY;
    setAdding(true);
    reportFailure(
      addStep({ title, timeOfDay, schedule, reminderTime: null }).finally(() => setAdding(false)),
      'The step could not be added.',
    );
  }

  if (isAdded)
    return (
      <Row>
        <Badge tone="good" icon="checkmark-circle" label="In your routine" />
      </Row>
    );
  return (
    canEdit && (
      <Button
        compact
        variant="secondary"
        icon="add"
        label={`Add step: ${title}`}
        busy={isAdding}
        onPress={add}
      />
    )
  );
}
