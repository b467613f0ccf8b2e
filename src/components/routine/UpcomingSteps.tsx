import { memo, type ReactNode } from 'react';

import { ListGroup } from '@/components/ui/List';
import { Section } from '@/components/ui/Section';
import { upcomingSteps } from '@/engine/routine/agenda';
import { describeSchedule, nameLaterDay } from '@/engine/routine/wording';
import { useRoutine } from '@/state/routine/routine';

import { StepRow } from './StepRow';

const UpcomingRow = memo(StepRow);

/** Each can still be ticked, which counts an interval afresh from today. */
export function UpcomingSteps(): ReactNode {
  const routine = useRoutine();
  const upcoming = upcomingSteps(routine, routine.agenda);
  if (upcoming.length === 0) return null;
  return (
    <Section minor title="Not due today">
      <ListGroup>
        {upcoming.map(({ step, date }) => (
          <UpcomingRow
            key={step.id}
            isQuiet
            step={step}
            detail={`Due ${nameLaterDay(date, routine.today)} · ${describeSchedule(step.schedule)}`}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
