import type { ReactNode } from 'react';

import { ListGroup, ListRow } from '@/components/ui/List';
import { Sheet } from '@/components/ui/Sheet';
import { toggleStep, useMark } from '@/state/routine/marks';
import { useRoutine } from '@/state/routine/routine';
import { deleteStep, editStep } from '@/state/routine/steps';
import { reportFailure, showToast } from '@/state/toast';
import type { RoutineStep } from '@/types/routine';

import { openStepEditor } from './links';

async function deleteWithUndo(step: RoutineStep): Promise<void> {
  const undo = await deleteStep(step);
  showToast(`Deleted “${step.title}”`, {
    label: 'Undo',
    onPress: () => reportFailure(undo(), 'The step could not be restored.'),
  });
}

export function StepSheet({
  step,
  onClose,
}: {
  step: RoutineStep;
  onClose: () => void;
}): ReactNode {
  const { id, title, active } = step;
  const mark = useMark(id);
  const isDue = useRoutine(({ agenda }) => active && agenda.dueIds.includes(id));
  const act = (change: Promise<void>, whatFailed = 'That change could not be saved.'): void => {
    onClose();
    reportFailure(change, whatFailed);
  };
  return (
    <Sheet title={title} onClose={onClose}>
      <ListGroup>
        {isDue && mark !== 'done' && (
          <ListRow
            icon={mark ? 'arrow-undo-outline' : 'play-skip-forward-outline'}
            title={mark ? 'Don’t skip today' : 'Skip today'}
            detail={mark ? 'It is due again' : 'Your streak goes on without it'}
            accessory={false}
            onPress={() => act(toggleStep(id, 'skipped'))}
          />
        )}
        <ListRow
          icon="create-outline"
          title="Edit step"
          detail="Title, days and time"
          onPress={() => {
            onClose();
            openStepEditor(id);
          }}
        />
        <ListRow
          icon={active ? 'pause' : 'play'}
          title={active ? 'Pause this step' : 'Resume this step'}
          detail={active ? 'Not due, and no reminder' : 'Back on its schedule'}
          accessory={false}
          onPress={() => act(editStep(id, { active: !active }))}
        />
        <ListRow
          icon="trash-outline"
          tone="bad"
          title="Delete step"
          accessory={false}
          onPress={() => act(deleteWithUndo(step), 'This step was not deleted.')}
        />
      </ListGroup>
    </Sheet>
  );
}
