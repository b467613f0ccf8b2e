import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { describeInterval, remindOfCut, type NextCut } from '@/engine/notebook/nextCut';
import { dayName } from '@/engine/routine/wording';
import { useNotebook, usualIntervalOf } from '@/state/notebook/notebook';
import { setDaysBetweenCuts } from '@/state/notebook/visits';
import { hasScheduler, openNotificationSettings, turnRemindersOn } from '@/state/routine/reminders';
import { useSettings } from '@/state/settings';
import { reportFailure } from '@/state/toast';

import { ChipGroup } from '../ChipGroup';

const OFFERED_DAYS = [7, 10, 14, 21, 28, 35, 42, 56, 84];

export const BASIS_WORDS: Record<NextCut['basis'], string> = {
  style: 'the usual upkeep',
  rhythm: 'your own rhythm',
  chosen: 'as you set',
};

function ReminderNotice({ nextCut }: { nextCut: NextCut }): ReactNode {
  const { remindersEnabled, remindersOffReason } = useSettings();
  const today = useNotebook((notebook) => notebook.today);
  const { date } = remindOfCut(nextCut);
  if (!hasScheduler() || date <= today) return null;
  if (remindersEnabled)
    return <Notice icon="notifications-outline" message={`One reminder, on ${dayName(date)}.`} />;
  const turnOn = {
    label: 'Turn reminders on',
    onPress: () => reportFailure(turnRemindersOn(), 'Reminders could not be turned on.'),
  };
  return (
    <Notice
      icon="notifications-off-outline"
      message="Reminders are off."
      action={remindersOffReason === 'denied' ? openNotificationSettings : turnOn}
    />
  );
}

export function IntervalSheet({
  nextCut,
  onClose,
}: {
  nextCut: NextCut;
  onClose: () => void;
}): ReactNode {
  const usual = usualIntervalOf(useNotebook());
  return (
    <Sheet title="Next cut" onClose={onClose} footer={<Button label="Done" onPress={onClose} />}>
      <Text color="secondary">
        Due {dayName(nextCut.dueOn)}. Automatic follows your cut’s usual upkeep. After three
        haircuts, it follows your own rhythm.
      </Text>
      <ChipGroup
        label="Time between cuts"
        value={nextCut.basis === 'chosen' ? nextCut.days : null}
        options={[null, ...OFFERED_DAYS]}
        labelOf={(days) =>
          days ? describeInterval(days) : `Automatic: ${describeInterval(usual.days)}`
        }
        shareOf={(days) => (days ? '33.3%' : '100%')}
        onChange={(days) => reportFailure(setDaysBetweenCuts(days), 'That could not be saved.')}
      />
      <ReminderNotice nextCut={nextCut} />
    </Sheet>
  );
}
