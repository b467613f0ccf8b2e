import type { ReactNode } from 'react';

import { ListGroup, ListRow, SwitchRow } from '@/components/ui/List';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { formatTime } from '@/engine/routine/clockTime';
import { monthAndDay } from '@/engine/routine/wording';
import { DEVICE_CAN_REMIND } from '@/state/routine/reminders';
import { useRoutine } from '@/state/routine/routine';

import { usePracticeReminders } from './practiceReminders';

export function RemindersPanel(): ReactNode {
  const { scheduled, isAllowed } = usePracticeReminders();
  const uses24Hours = useRoutine((routine) => routine.uses24Hours);
  const verb = DEVICE_CAN_REMIND ? 'scheduled' : 'would be scheduled';
  return (
    <>
      <Section minor title={`${scheduled.length} ${verb}`}>
        {scheduled.length === 0 ? (
          <Text color="secondary">
            Reminders need Pro, a step that is not paused, and their switch in Settings.
          </Text>
        ) : (
          <ListGroup>
            {scheduled.map(({ id, date, time, title, body }) => (
              <ListRow
                key={id}
                icon="notifications-outline"
                title={`${date ? monthAndDay(date) : 'Every day'} at ${formatTime(time, uses24Hours)}`}
                detail={`${title}: ${body}`}
              />
            ))}
          </ListGroup>
        )}
      </Section>
      {!DEVICE_CAN_REMIND && (
        <ListGroup>
          <SwitchRow
            title="Allow notifications"
            detail="What a phone would answer when next asked"
            value={isAllowed}
            onChange={(value) => usePracticeReminders.setState({ isAllowed: value })}
          />
        </ListGroup>
      )}
    </>
  );
}
