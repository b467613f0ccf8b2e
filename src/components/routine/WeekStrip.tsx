import type { ReactNode } from 'react';

import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { isComplete } from '@/engine/routine/days';
import { dayName, describeDay } from '@/engine/routine/wording';
import { useRoutine } from '@/state/routine/routine';

import { CHECK_RING_SIZE, CheckRing } from './CheckRing';
import { Ring } from './ProgressRing';

export function WeekStrip(): ReactNode {
  const { week, today } = useRoutine();
  return (
    <Row justify="space-between">
      {week.map((day) => (
        <Column
          key={day.date}
          gap="xs"
          align="center"
          accessible
          role="img"
          aria-label={describeDay(day)}
        >
          {isComplete(day) ? (
            <CheckRing isDone />
          ) : (
            <Ring done={day.done} total={day.total} size={CHECK_RING_SIZE} />
          )}
          <Text variant="tiny" color={day.date === today ? 'text' : 'muted'}>
            {dayName(day.date).slice(0, 2)}
          </Text>
        </Column>
      ))}
    </Row>
  );
}
