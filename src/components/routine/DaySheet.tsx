import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { ListGroup } from '@/components/ui/List';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { activeSteps, agendaOn } from '@/engine/routine/agenda';
import { dayOn } from '@/engine/routine/days';
import { dayName, describeOutcome } from '@/engine/routine/wording';
import { useAccess } from '@/state/access';
import { toggleStep, useMark } from '@/state/routine/marks';
import { useRoutine } from '@/state/routine/routine';
import { reportFailure } from '@/state/toast';
import type { DateKey } from '@/types/routine';

import { StepCheck } from './StepCheck';

function DueRow({ id, date }: { id: string; date: DateKey }): ReactNode {
  const canEdit = useAccess('editRoutine');
  const mark = useMark(id, date);
  const title =
    useRoutine(({ steps }) => steps.find((step) => step.id === id)?.title) ?? 'A deleted step';
  const label = mark === 'skipped' ? 'Unskip' : 'Skip';
  return (
    <Row>
      <StepCheck step={{ id, title }} date={date} />
      {canEdit && mark !== 'done' && (
        <Button
          compact
          variant="quiet"
          style={{ marginRight: space.xs }}
          label={label}
          aria-label={`${label} ${title}`}
          onPress={() =>
            reportFailure(toggleStep(id, 'skipped', date), 'That skip could not be saved.')
          }
        />
      )}
    </Row>
  );
}

/** One of the last seven days, which he can put right. */
export function DaySheet({ date, onClose }: { date: DateKey; onClose: () => void }): ReactNode {
  const routine = useRoutine();
  const { dueIds } = agendaOn(routine, date);
  // Only for these does a tick on another day change anything.
  const movable = activeSteps(routine.steps).filter(
    ({ id, schedule }) => schedule.kind === 'interval' && !dueIds.includes(id),
  );
  return (
    <Sheet title={dayName(date)} onClose={onClose}>
      <Text color="secondary" aria-live="polite">
        {describeOutcome(dayOn(routine.days, date))}
      </Text>
      {dueIds.length > 0 && (
        <ListGroup>
          {dueIds.map((id) => (
            <DueRow key={id} id={id} date={date} />
          ))}
        </ListGroup>
      )}
      {movable.length > 0 && (
        <Section minor title="Not due">
          <ListGroup>
            {movable.map((step) => (
              <Row key={step.id}>
                <StepCheck isQuiet step={step} date={date} />
              </Row>
            ))}
          </ListGroup>
        </Section>
      )}
    </Sheet>
  );
}
