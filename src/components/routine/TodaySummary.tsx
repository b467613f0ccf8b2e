import type { ReactNode } from 'react';

import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { isAllPaused, nextStep } from '@/engine/routine/agenda';
import { describeSettledToday } from '@/engine/routine/wording';
import { useRoutine } from '@/state/routine/routine';

import { ProgressRing } from './ProgressRing';

export function useTodayWords(): { headline: string; streakLine: string } {
  const { steps, agenda, isEvening, streak } = useRoutine();
  const next = nextStep(agenda, isEvening);
  const settled = isAllPaused(steps) ? 'Paused' : describeSettledToday(agenda);
  const noStreak = next ? 'Finish today to start a streak' : 'Finish a day to start a streak';
  return {
    headline: next ? `Next: ${next.title}` : settled,
    streakLine: streak.current > 0 ? `${streak.current}-day streak` : noStreak,
  };
}

/** Today's count, next step and streak. */
export function TodaySummary({ accessory }: { accessory?: ReactNode }): ReactNode {
  const { steps, agenda, streak } = useRoutine();
  const { headline, streakLine } = useTodayWords();
  return (
    <Row gap="lg">
      <ProgressRing {...agenda} isPaused={isAllPaused(steps)} size={74} />
      <Column fill gap="xs">
        <Text variant="heading" numberOfLines={3}>
          {headline}
        </Text>
        <Row gap="xs">
          {streak.current > 0 && <Icon name="flame" size={15} />}
          <Text variant="caption" color="secondary">
            {streakLine}
          </Text>
        </Row>
      </Column>
      {accessory}
    </Row>
  );
}
