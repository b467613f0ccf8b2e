import { dueSteps, progressOf } from '@/engine/routine/progress';
import { listScans } from '@/services/database/scans';
import type { CoachFacts, RoutineFacts } from '@/types/coach';

import { readGuidanceFacts } from '../guidance/coachFacts';
import { useRoutine } from '../routine/store';
import { useScans } from '../scan/library';

function routineFacts(): RoutineFacts {
  const { steps, doneIds, streak } = useRoutine.getState();
  const { done, next } = progressOf(steps, doneIds);
  return {
    steps: dueSteps(steps).map(({ title }) => title),
    doneToday: done,
    nextStep: next?.title ?? null,
    streak: streak.current,
  };
}

/** For the local Coach alone. */
export async function readCoachFacts(): Promise<CoachFacts> {
  const [guidance, [lastScan]] = await Promise.all([readGuidanceFacts(), listScans(1)]);
  const { latest } = useScans.getState();
  return {
    ...guidance,
    familyId: latest?.familyId,
    nearFamilyId: latest?.nearFamilyId,
    confidenceBand: latest?.confidenceBand,
    abstained: lastScan?.status === 'abstained' ? { weakness: lastScan.weakness } : null,
    routine: routineFacts(),
  };
}
