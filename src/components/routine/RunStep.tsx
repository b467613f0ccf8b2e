import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SceneDrawing } from '@/components/drawings/SceneDrawing';
import { useScreenAwake } from '@/components/guidance/useScreenAwake';
import { Button } from '@/components/ui/Button';
import { FadeIn } from '@/components/ui/FadeIn';
import { Column, Row } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/components/ui/theme';
import { TopBar } from '@/components/ui/TopBar';
import { radius, space } from '@/constants/theme';
import { runProgress } from '@/engine/routine/run';
import { tipFor } from '@/engine/routine/steps';
import { markStep } from '@/state/routine/marks';
import { useRoutine } from '@/state/routine/routine';
import { endRun, passStep, returnToStep } from '@/state/routine/run';
import { reportFailure } from '@/state/toast';
import type { GuidedRun, Mark, RoutineStep } from '@/types/routine';

import { backToRoutine } from './links';
import { timeOfDayLooks } from './timesOfDay';

const MOST_SPACED_SEGMENTS = 20;
const LONG_TITLE = 30;

function Segments({ count, position }: { count: number; position: number }): ReactNode {
  const { colors } = useTheme();
  const inkOf = (index: number): string =>
    index < position ? colors.accent : index === position ? colors.brass : colors.hairline;
  return (
    <Row aria-hidden gap={count > MOST_SPACED_SEGMENTS ? undefined : 'xs'}>
      {Array.from({ length: count }, (_, index) => (
        <View key={index} style={[styles.segment, { backgroundColor: inkOf(index) }]} />
      ))}
    </Row>
  );
}

const save = (change: Promise<void>): void =>
  reportFailure(change, 'That step could not be saved.');

function close(): void {
  backToRoutine();
  reportFailure(endRun(), 'The routine could not be ended.');
}

/** The step that a guided run is on. */
export function RunStep({ run, step }: { run: GuidedRun; step: RoutineStep }): ReactNode {
  // His hands are busy.
  useScreenAwake();
  const { steps, ahead } = runProgress(useRoutine(), run);
  const position = steps.findIndex(({ id }) => id === step.id);
  const previous = steps[position - 1];
  const following = ahead[1];
  const mark = (as: Mark): void => save(markStep({ stepId: step.id, date: run.date, mark: as }));
  const tip = tipFor(step);
  return (
    <Screen
      header={
        <>
          <TopBar title={`Step ${position + 1} of ${steps.length}`} leave="Close" onLeave={close} />
          <Segments count={steps.length} position={position} />
        </>
      }
      footer={
        <>
          <Text
            variant="caption"
            color="muted"
            align="center"
            numberOfLines={1}
            style={styles.then}
          >
            {following ? `Then: ${following.title}` : 'Last step'}
          </Text>
          <Button
            label="Done"
            accessibilityHint={step.title}
            icon="checkmark"
            onPress={() => mark('done')}
          />
          <Row wrap justify="space-between">
            <Button
              label="Previous"
              variant="quiet"
              compact
              disabled={!previous}
              onPress={() => previous && save(returnToStep(run, previous.id))}
            />
            <Button label="Later" variant="quiet" compact onPress={() => save(passStep(step.id))} />
            <Button label="Skip today" variant="quiet" compact onPress={() => mark('skipped')} />
          </Row>
        </>
      }
    >
      <Column gap="xl" align="center" justify="center" aria-live="polite" style={styles.stage}>
        <View style={styles.drawing}>
          <SceneDrawing scene="routine" />
        </View>
        <FadeIn key={step.id} style={styles.words}>
          <Text variant="eyebrow" color="accent" align="center">
            {timeOfDayLooks[step.timeOfDay].name}
          </Text>
          <Text
            role="heading"
            variant={step.title.length > LONG_TITLE ? 'title' : 'display'}
            align="center"
          >
            {step.title}
          </Text>
          {tip !== undefined && (
            <Text color="secondary" align="center">
              {tip}
            </Text>
          )}
        </FadeIn>
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  segment: { flex: 1, height: space.xs, borderRadius: radius.pill },
  stage: { flexGrow: 1, paddingTop: space.lg },
  drawing: { width: '54%' },
  words: { alignSelf: 'stretch', gap: space.sm },
  then: { marginBottom: space.sm },
});
