import type { ReactNode } from 'react';

import { Text } from '@/components/ui/Text';
import { formatDate } from '@/engine/dates';
import { localTimeAt } from '@/engine/routine/localTime';
import { useRoutine } from '@/state/routine/routine';

/** The date, above the first question of each day. */
export function DayMark({
  createdAt,
  previous,
}: {
  createdAt: string;
  previous?: string;
}): ReactNode {
  const today = useRoutine((routine) => routine.today);
  const timeZone = useRoutine((routine) => routine.timeZone);
  const dayOf = (moment: string): string => localTimeAt(Date.parse(moment), timeZone).date;
  const day = dayOf(createdAt);
  if (previous && dayOf(previous) === day) return null;
  return (
    <Text variant="eyebrow" color="muted" align="center">
      {day === today ? 'Today' : formatDate(createdAt)}
    </Text>
  );
}
