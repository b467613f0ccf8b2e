import { useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { describeFailure } from '@/engine/failure';
import { setDailyReminderTime } from '@/state/routine/reminders';
import type { ClockTime } from '@/types/routine';

import { TimeField, UNFINISHED_TIME } from './TimeField';

interface DailyTimeSheetProps {
  current: ClockTime;
  onClose: () => void;
}

export function DailyTimeSheet({ current, onClose }: DailyTimeSheetProps): ReactNode {
  const [time, setTime] = useState<ClockTime | null>(current);
  const [error, setError] = useState<string | null>(null);

  const save = (): void => {
    if (!time) return setError(UNFINISHED_TIME);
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
        timeOfDay="morning"
        value={time}
        error={error}
        onChange={(picked) => {
          setTime(picked);
          setError(null);
        }}
      />
    </Sheet>
  );
}
