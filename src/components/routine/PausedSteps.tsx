import { useState, type ReactNode } from 'react';

import { ListGroup, ListRow } from '@/components/ui/List';
import { Section } from '@/components/ui/Section';
import { useAccess } from '@/state/access';
import { useRoutine } from '@/state/routine/routine';

import { StepSheet } from './StepSheet';
import { timeOfDayLooks } from './timesOfDay';

export function PausedSteps(): ReactNode {
  const canEdit = useAccess('editRoutine');
  const paused = useRoutine(({ steps }) => steps).filter((step) => !step.active);
  const [openId, setOpenId] = useState<string | null>(null);
  const opened = paused.find(({ id }) => id === openId);
  if (paused.length === 0) return null;
  return (
    <Section minor title="Paused">
      <ListGroup>
        {paused.map(({ id, title, timeOfDay }) => (
          <ListRow
            key={id}
            icon="pause"
            title={title}
            detail={timeOfDayLooks[timeOfDay].name}
            onPress={canEdit ? () => setOpenId(id) : undefined}
          />
        ))}
      </ListGroup>
      {canEdit && opened && <StepSheet step={opened} onClose={() => setOpenId(null)} />}
    </Section>
  );
}
