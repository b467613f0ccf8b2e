import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Tick } from '@/components/ui/Tick';
import { Touchable } from '@/components/ui/Touchable';
import { radius, space } from '@/constants/theme';
import { useAccess } from '@/state/access';
import { toggleStep, useMark } from '@/state/routine/marks';
import { reportFailure } from '@/state/toast';
import type { DateKey, RoutineStep } from '@/types/routine';

import { RestMark } from './RestMark';

interface StepCheckProps {
  step: Pick<RoutineStep, 'id' | 'title'>;
  /** Today, when left out. */
  date?: DateKey;
  detail?: string;
  /** For a step that is not due. */
  isQuiet?: boolean;
}

export function StepCheck({ step, date, detail, isQuiet }: StepCheckProps): ReactNode {
  const canEdit = useAccess('editRoutine');
  const mark = useMark(step.id, date);
  const isDone = mark === 'done';
  const note = mark === 'skipped' && !isQuiet ? 'Skipped' : detail;
  return (
    <Touchable
      role="checkbox"
      aria-checked={isDone}
      label={mark === 'skipped' ? `${step.title}: skipped` : step.title}
      accessibilityHint={detail}
      disabled={!canEdit}
      onPress={() =>
        reportFailure(toggleStep(step.id, 'done', date), 'That check could not be saved.')
      }
      style={styles.check}
    >
      {mark === 'skipped' ? <RestMark /> : <Tick isDone={isDone} />}
      <Column fill>
        <Text
          variant={isQuiet ? 'body' : 'strong'}
          color={mark ? 'muted' : isQuiet ? 'secondary' : 'text'}
          style={isDone && styles.done}
        >
          {step.title}
        </Text>
        {!!note && (
          <Text variant="caption" color="muted">
            {note}
          </Text>
        )}
      </Column>
    </Touchable>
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
