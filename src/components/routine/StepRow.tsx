import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radius, space } from '@/constants/theme';
import { formatTime } from '@/engine/routine/clockTime';
import { useAccess } from '@/state/access';
import { toggleStep } from '@/state/routine/marks';
import { useRoutine } from '@/state/routine/routine';
import { reportFailure } from '@/state/toast';
import type { RoutineStep } from '@/types/routine';

import { CheckRing } from './CheckRing';
import { openStepEditor } from './links';

export function StepRow({ step, handle }: { step: RoutineStep; handle: ReactNode }): ReactNode {
  const canEdit = useAccess('editRoutine');
  const isDone = useRoutine(({ marks, today }) => marks[step.id]?.[today] === 'done');
  const uses24Hours = useRoutine((routine) => routine.uses24Hours);
  const time = step.reminderTime ? formatTime(step.reminderTime, uses24Hours) : undefined;
  return (
    <Row>
      <Touchable
        role="checkbox"
        aria-checked={isDone}
        label={step.title}
        accessibilityHint={time}
        disabled={!canEdit}
        onPress={() => reportFailure(toggleStep(step.id), 'That check could not be saved.')}
        style={styles.check}
      >
        <CheckRing isDone={isDone} />
        <Column fill>
          <Text variant="strong" color={isDone ? 'muted' : 'text'} style={isDone && styles.done}>
            {step.title}
          </Text>
          {time !== undefined && (
            <Row gap="xs">
              <Icon name="time-outline" size={14} color="muted" />
              <Text variant="caption" color="muted">
                {time}
              </Text>
            </Row>
          )}
        </Column>
      </Touchable>
      {canEdit && (
        <>
          <IconButton
            icon="ellipsis-horizontal"
            color="muted"
            label={`Edit ${step.title}`}
            onPress={() => openStepEditor(step.id)}
          />
          {handle}
        </>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  check: {
    flex: 1,
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingLeft: space.lg,
    paddingRight: space.xs,
    paddingVertical: space.sm,
    borderRadius: radius.card,
  },
  done: { textDecorationLine: 'line-through' },
});
