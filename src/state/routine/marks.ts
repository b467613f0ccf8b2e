import { Refusal } from '@/engine/failure';
import { weekStartOf } from '@/engine/routine/days';
import { withMark } from '@/engine/routine/record';
import { markOf } from '@/engine/routine/schedule';
import { writeMarks } from '@/services/database/routineLogs';
import type { DateKey, Mark, StepMark } from '@/types/routine';

import { useRoutine } from './routine';
import { changeRoutine, localNow } from './saving';

/** Today's, when no date is given. */
export const useMark = (stepId: string, date?: DateKey): Mark | null =>
  useRoutine(({ marks, today }) => markOf(marks, stepId, date ?? today));

export function markStep(mark: StepMark): Promise<void> {
  return changeRoutine(
    async (routine, _now, db) => {
      if (mark.date < weekStartOf(routine.today) || mark.date > routine.today)
        throw new Refusal('Only the last seven days can be changed.');
      await writeMarks(db, [mark]);
      return withMark(routine, mark);
    },
    { shownAtOnce: mark },
  );
}

/** Gives a step this mark, or takes it back if it has it. */
export function toggleStep(
  stepId: string,
  mark: Mark = 'done',
  date: DateKey = localNow().date,
): Promise<void> {
  const hasIt = markOf(useRoutine.getState().marks, stepId, date) === mark;
  return markStep({ stepId, date, mark: hasIt ? null : mark });
}
