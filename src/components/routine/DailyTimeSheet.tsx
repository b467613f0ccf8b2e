import { useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { describeFailure } from '@/engine/failure';
import { formatTime, parseTime } from '@/engine/routine/clockTime';
import { setDailyReminderTime } from '@/state/routine/reminders';
import { useRoutine } from '@/state/routine/routine';

import { TimeField, UNREADABLE_TIME } from './TimeField';
import { timeOfDayLooks } from './timesOfDay';

interface DailyTimeSheetProps {
  current: string;
  onClose: () => void;
}

export function DailyTimeSheet({ current, onClose }: DailyTimeSheetProps): ReactNode {
  const uses24Hours = useRoutine((routine) => routine.uses24Hours);
  const [typed, setTyped] = useState(current);
  const [error, setError] = useState<string | null>(null);
  const time = parseTime(typed);

  const save = (): void => {
    if (!time) return setError(UNREADABLE_TIME);
    setDailyReminderTime(time).then(onClose, (failure: unknown) =>
      setError(`The time was not saved. ${describeFailure(failure)}`),
    );
  };
  return (
    <Sheet
      title="Daily reminder"
      onClose={onClose}
      footer={<Button label="Save time" onPress={save} />}
    >
      <TimeField
        label="Time"
        suggestions={timeOfDayLooks.morning.usualTimes}
        value={typed}
        hint={time ? `Every day at ${formatTime(time, uses24Hours)}.` : 'Such as 7:30 am or 19:30.'}
        error={error}
        onChangeText={(text) => {
          setTyped(text);
          setError(null);
        }}
        onSubmitEditing={save}
      />
    </Sheet>
  );
}
