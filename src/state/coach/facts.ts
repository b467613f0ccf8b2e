import { nextStep } from '@/engine/routine/agenda';
import { listScans } from '@/services/database/scans';
import type { CoachFacts, RoutineFacts } from '@/types/coach';

import { readGuidanceFacts } from '../guidance/coachFacts';
import { useRoutine } from '../routine/routine';
import { useScans } from '../scan/library';

function routineFacts(): RoutineFacts {
  const { agenda, isEvening, streak } = useRoutine.getState();
  return {
    steps: agenda.steps.map(({ title }) => title),
    doneToday: agenda.done,
    nextStep: nextStep(agenda, isEvening)?.title ?? null,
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
