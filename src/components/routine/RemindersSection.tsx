import { useState, type ReactNode } from 'react';

import { openPaywall } from '@/components/billing/paywallLink';
import { ListGroup, ListRow, SwitchRow } from '@/components/ui/List';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { isAllPaused } from '@/engine/routine/agenda';
import { formatTime } from '@/engine/routine/clockTime';
import { useAccess } from '@/state/access';
import {
  DEVICE_CAN_REMIND,
  hasScheduler,
  openNotificationSettings,
  turnRemindersOff,
  turnRemindersOn,
} from '@/state/routine/reminders';
import { useRoutine } from '@/state/routine/routine';
import { useSettings } from '@/state/settings';
import { reportFailure } from '@/state/toast';
import type { RoutineStep } from '@/types/routine';

import { DailyTimeSheet } from './DailyTimeSheet';

const IN_A_BROWSER = 'They need the phone app, as does the widget.';

const reminderRow = (detail: string) =>
  ({
    icon: 'notifications-outline',
    title: 'Reminders',
    detail: DEVICE_CAN_REMIND ? detail : IN_A_BROWSER,
  }) as const;

const setReminders = (isOn: boolean): void =>
  reportFailure(isOn ? turnRemindersOn() : turnRemindersOff(), 'Reminders could not be changed.');

function caveatFor(steps: readonly RoutineStep[]): string {
  if (isAllPaused(steps)) return '. Paused with your steps';
  return steps.length > 0 ? '' : ', once your routine has a step';
}

function ReminderControls(): ReactNode {
  const { remindersEnabled, remindersOffReason, dailyReminderTime } = useSettings();
  const caveat = useRoutine(({ steps }) => caveatFor(steps));
  const time = useRoutine(({ uses24Hours }) => formatTime(dailyReminderTime, uses24Hours));
  const [isEditingTime, setIsEditingTime] = useState(false);
  return (
    <>
      <ListGroup>
        <SwitchRow
          {...reminderRow('Daily, at each step’s time, and for your next cut')}
          value={remindersEnabled}
          disabled={!hasScheduler()}
          onChange={setReminders}
        />
        {hasScheduler() && (
          <ListRow
            icon="time-outline"
            title="Daily reminder time"
            detail={time + caveat}
            onPress={() => setIsEditingTime(true)}
          />
        )}
      </ListGroup>
      {remindersOffReason === 'denied' && (
        <Notice
          tone="caution"
          message="Notifications are not allowed for Chairnote, so reminders are off. Allow them in your phone’s settings."
          action={openNotificationSettings}
        />
      )}
      {isEditingTime && (
        <DailyTimeSheet current={dailyReminderTime} onClose={() => setIsEditingTime(false)} />
      )}
    </>
  );
}

export function RemindersSection(): ReactNode {
  const isAllowed = useAccess('reminders');
  const wereOn = useSettings((settings) => settings.remindersEnabled);
  return (
    <Section minor title="Your routine">
      {isAllowed ? (
        <ReminderControls />
      ) : (
        <ListGroup>
          <ListRow
            {...reminderRow(
              wereOn ? 'Stopped until you renew' : 'For your routine and your next cut',
            )}
            locked
            onPress={() => openPaywall('reminders')}
          />
        </ListGroup>
      )}
    </Section>
  );
}
