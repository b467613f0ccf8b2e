import { faceOf } from '@/engine/guidance/face';
import { explainFamily } from '@/engine/result/why';
import { nextStep, upcomingSteps } from '@/engine/routine/agenda';
import { markOf } from '@/engine/routine/schedule';
import { describeSchedule, nameLaterDay } from '@/engine/routine/wording';
import { readGuidance, readLatestGuidance } from '@/services/database/guidance';
import { listScans, readScan } from '@/services/database/scans';
import { readRegion } from '@/services/region/region';
import type { CoachFacts, RoutineFacts, StepFact } from '@/types/coach';
import type { RoutineStep } from '@/types/routine';

import { readUnits } from '../guidance/units';
import { readNotebookFacts } from '../notebook/coachFacts';
import { useRoutine } from '../routine/routine';
import { useScans } from '../scan/library';
import { useSettings } from '../settings';

function readRoutineFacts(): RoutineFacts {
  const routine = useRoutine.getState();
  const { agenda, marks, today, streak } = routine;
  const toFact = (
    { title, schedule }: RoutineStep,
    state: StepFact['today'],
    nextDay: string | null = null,
  ): StepFact => ({
    title,
    today: state,
    schedule: describeSchedule(schedule),
    nextDay,
  });
  return {
    steps: [
      ...agenda.steps
        .filter(({ active }) => active)
        .map((step) => toFact(step, markOf(marks, step.id, today) ?? 'left')),
      ...upcomingSteps(routine, agenda).map(({ step, date }) =>
        toFact(step, 'notDue', nameLaterDay(date, today)),
      ),
      ...routine.steps.filter(({ active }) => !active).map((step) => toFact(step, 'paused')),
    ],
    nextStep: nextStep(agenda, routine.isEvening)?.title ?? null,
    streak: streak.current,
    bestStreak: streak.best,
    completionRate7d: routine.completionRate7d,
  };
}

/** The same as his latest result and Home show. */
async function readScanFacts(): Promise<CoachFacts> {
  const { latest } = useScans.getState();
  if (!latest) return {};
  const [record, own, best] = await Promise.all([
    readScan(latest.id),
    readGuidance(latest.id),
    readLatestGuidance(),
  ]);
  const face = record && faceOf(record);
  return {
    face,
    whyFamily: face && explainFamily(face.familyId, record.measurement),
    nearFamilyId: latest.nearFamilyId,
    confidenceBand: latest.confidenceBand,
    gaps: own && {
      skin: own.skin.gatePassed ? undefined : own.skin.gap,
      color: own.color.gatePassed ? undefined : own.color.gap,
    },
    skin: best?.skin.gatePassed ? best.skin : null,
    coloring: best?.color.gatePassed ? best.color : null,
  };
}

/** For the local Coach alone. */
export async function readCoachFacts(): Promise<CoachFacts> {
  const [scan, [lastScan]] = await Promise.all([readScanFacts(), listScans(1)]);
  return {
    ...scan,
    abstained: lastScan?.status === 'abstained' ? { weakness: lastScan.weakness } : null,
    hairProfile: useSettings.getState().hairProfile,
    routine: readRoutineFacts(),
    notebook: readNotebookFacts(),
    units: readUnits(),
    region: readRegion(),
  };
}
