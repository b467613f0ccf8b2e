import type { ReactNode } from 'react';

import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { progressOf, type Progress } from '@/engine/routine/progress';
import { describeStreak } from '@/engine/routine/wording';
import { useRoutine } from '@/state/routine/store';

import { ProgressRing } from './ProgressRing';

export const describeNext = ({ next }: Progress): string =>
  next ? `Next: ${next.title}` : 'All done for today';

/** Today's count, next step and streak. */
export function TodaySummary({ accessory }: { accessory?: ReactNode }): ReactNode {
  const { steps, doneIds, streak } = useRoutine();
  const progress = progressOf(steps, doneIds);
  return (
    <Row gap="lg">
      <ProgressRing done={progress.done} total={progress.total} size={74} />
      <Column fill gap="xs">
        <Text variant="heading" numberOfLines={2}>
          {describeNext(progress)}
        </Text>
        <Row gap="xs">
          {streak.current > 0 && <Icon name="flame" size={15} />}
          <Text variant="caption" color="secondary">
            {describeStreak(streak.current)}
          </Text>
        </Row>
      </Column>
      {accessory}
    </Row>
  );
}
