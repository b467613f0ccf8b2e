import { useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Loading } from '@/components/ui/Loading';
import { Screen } from '@/components/ui/Screen';
import { TopBar } from '@/components/ui/TopBar';
import { counting } from '@/data/phrases';
import { agendaOn, isAllPaused, nextStep } from '@/engine/routine/agenda';
import { runProgress } from '@/engine/routine/run';
import { describeSettled, describeSettledToday, weekdayName } from '@/engine/routine/wording';
import { useAccess } from '@/state/access';
import { startRun } from '@/state/routine/run';
import { useRoutine, useRoutineLoaded } from '@/state/routine/routine';
import { reportFailure } from '@/state/toast';
import type { Agenda, DateKey } from '@/types/routine';

import { backToRoutine } from './links';
import { ProgressRing } from './ProgressRing';
import { LockedRoute } from './RoutineLocked';
import { RunStep } from './RunStep';
import { WeekStrip } from './WeekStrip';

function useSummaryWords(agenda: Agenda): { title: string; message: string } {
  const { today, steps, streak, isEvening } = useRoutine();
  const next = nextStep(agenda, isEvening);
  if (agenda.date !== today) {
    return {
      title: next ? 'Done for now' : describeSettled(agenda),
      message: `A new day has begun. These steps count for ${weekdayName(agenda.date)}.`,
    };
  }
  if (next) {
    const when = next.timeOfDay === 'evening' ? 'this evening' : 'today';
    const title = agenda.done > 0 ? 'Done for now' : 'Ready when you are';
    return { title, message: `Next ${when}: ${next.title}` };
  }
  if (isAllPaused(steps)) return { title: 'Paused', message: 'Resume a step when you are ready.' };
  const title = describeSettledToday(agenda);
  if (steps.length === 0) return { title, message: 'Add a step first.' };
  if (agenda.total === 0) return { title, message: 'A day off leaves your streak as it is.' };
  return { title, message: `That makes a streak of ${counting(streak.current, 'day')}.` };
}

/** Where a day stands, once its run is over or when none is open. */
function RunSummary({ date }: { date: DateKey }): ReactNode {
  const routine = useRoutine();
  const agenda = agendaOn(routine, date);
  const words = useSummaryWords(agenda);
  const ring = <ProgressRing {...agenda} isPaused={isAllPaused(routine.steps)} size={136} />;
  return (
    <Screen
      header={<TopBar leave="Close" onLeave={backToRoutine} />}
      footer={
        <>
          <Button label="Back to Routine" onPress={backToRoutine} />
          {date === routine.today && agenda.left.length > 0 && (
            <Button
              label={agenda.done > 0 ? 'Do the rest now' : 'Start routine'}
              variant="quiet"
              onPress={() => reportFailure(startRun(), 'The routine could not be started.')}
            />
          )}
        </>
      }
    >
      <EmptyState drawing={ring} {...words}>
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
  const routine = useRoutine();
  const { run, today } = routine;
  // The day may turn during a run, whose summary is still that of the day it began.
  const [runDate, setRunDate] = useState(run?.date);
  if (run && run.date !== runDate) setRunDate(run.date);
  if (!isLoaded) return <Loading />;
  if (!canEdit) return <LockedRoute />;
  const step = run && runProgress(routine, run).ahead[0];
  return run && step ? <RunStep run={run} step={step} /> : <RunSummary date={runDate ?? today} />;
}
