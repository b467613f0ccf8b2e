import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Loading } from '@/components/ui/Loading';
import { Screen } from '@/components/ui/Screen';
import { TopBar } from '@/components/ui/TopBar';
import { progressOf } from '@/engine/routine/progress';
import { runProgress } from '@/engine/routine/run';
import { countDays } from '@/engine/routine/wording';
import { useAccess } from '@/state/access';
import { startRun } from '@/state/routine/run';
import { useRoutine, useRoutineLoaded } from '@/state/routine/store';
import { reportFailure } from '@/state/toast';

import { backToRoutine } from './links';
import { ProgressRing } from './ProgressRing';
import { LockedRoute } from './RoutineLocked';
import { RunStep } from './RunStep';
import { WeekStrip } from './WeekStrip';

/** Where today stands, once a run is over or when none is open. */
function RunSummary(): ReactNode {
  const { steps, doneIds, streak } = useRoutine();
  const { done, total, next } = progressOf(steps, doneIds);
  const later = next?.timeOfDay === 'evening' ? 'this evening' : 'today';
  const words = next
    ? {
        title: done > 0 ? 'Done for now' : 'Ready when you are',
        message: `Next ${later}: ${next.title}`,
      }
    : {
        title: total > 0 ? 'All done for today' : 'Nothing is due',
        message:
          total > 0
            ? `That makes a streak of ${countDays(streak.current)}.`
            : 'Add or resume a step first.',
      };
  return (
    <Screen
      header={<TopBar leave="Close" onLeave={backToRoutine} />}
      footer={
        <>
          <Button label="Back to Routine" onPress={backToRoutine} />
          {next && (
            <Button
              label={done > 0 ? 'Do the rest now' : 'Start routine'}
              variant="quiet"
              onPress={() => reportFailure(startRun(), 'The routine could not be started.')}
            />
          )}
        </>
      }
    >
      <EmptyState drawing={<ProgressRing done={done} total={total} size={136} />} {...words}>
        <Card>
          <WeekStrip />
        </Card>
      </EmptyState>
    </Screen>
  );
}

export function GuidedRunScreen(): ReactNode {
  const canEdit = useAccess('editRoutine');
  const isLoaded = useRoutineLoaded();
  const { steps, run } = useRoutine();
  if (!isLoaded) return <Loading />;
  if (!canEdit) return <LockedRoute />;
  const step = run && runProgress(steps, run).next;
  return run && step ? <RunStep run={run} step={step} /> : <RunSummary />;
}
