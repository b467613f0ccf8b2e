import { useState, type ReactNode } from 'react';

import { Icon } from '@/components/ui/Icon';
import { ListGroup, ListRow } from '@/components/ui/List';
import { Section } from '@/components/ui/Section';
import { starterSteps, type StarterStep } from '@/data/starterSteps';
import { EVERY_DAY } from '@/engine/routine/schedule';
import { hasStepTitled } from '@/engine/routine/steps';
import { describeSchedule } from '@/engine/routine/wording';
import { useRoutine } from '@/state/routine/routine';
import { addStep } from '@/state/routine/steps';
import { reportFailure } from '@/state/toast';

import { writeStep } from './links';
import { timeOfDayLooks } from './timesOfDay';

export function StarterSteps({ onPick }: { onPick: () => void }): ReactNode {
  const steps = useRoutine((routine) => routine.steps);
  const [isAdding, setIsAdding] = useState(false);

  const add = ({ title, timeOfDay, schedule }: StarterStep): void => {
    onPick();
    setIsAdding(true);
    reportFailure(
      addStep({ title, timeOfDay, schedule, reminderTime: null }).finally(() => setIsAdding(false)),
      'The step could not be added.',
    );
  };
  return (
    <Section minor title="Add a step">
      <ListGroup>
        <ListRow icon="create-outline" title="Write your own" onPress={writeStep} />
        {starterSteps
          .filter(({ title }) => !hasStepTitled(steps, title))
          .map((starter) => (
            <ListRow
              key={starter.title}
              icon={timeOfDayLooks[starter.timeOfDay].icon}
              title={starter.title}
              detail={`${timeOfDayLooks[starter.timeOfDay].name} · ${describeSchedule(starter.schedule ?? EVERY_DAY)}`}
              accessory={<Icon name="add-circle-outline" size={26} />}
              disabled={isAdding}
              onPress={() => add(starter)}
            />
          ))}
      </ListGroup>
    </Section>
  );
}
