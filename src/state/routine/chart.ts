import { shiftDate } from '@/engine/routine/calendar';
import { fillDays } from '@/engine/routine/days';
import { query } from '@/services/database/connection';
import { readDays } from '@/services/database/routineDays';
import type { DateKey, RoutineDay } from '@/types/routine';

import { useLoaded } from '../useLoaded';
import { useRoutine } from './store';

const CHART_DAYS = 14;

interface ChartPage {
  first: DateKey;
  last: DateKey;
  days: RoutineDay[];
  hasEarlier: boolean;
}

export function blankChartPage(last: DateKey): ChartPage {
  const first = shiftDate(last, 1 - CHART_DAYS);
  return { first, last, days: fillDays([], first, last), hasEarlier: false };
}

async function readChartPage(last: DateKey): Promise<ChartPage> {
  const { first } = blankChartPage(last);
  const recorded = await query((db) => readDays(db, first, last));
  const hasEarlier = recorded.some((day) => day.date < first);
  return { first, last, days: fillDays(recorded, first, last), hasEarlier };
}

/** Two weeks of the streak chart, blank until they are read. Page 0 ends today. */
export function useChartPage(pagesBack: number): ChartPage {
  const { today, revision } = useRoutine();
  const last = shiftDate(today, -pagesBack * CHART_DAYS);
  return useLoaded(readChartPage, last, revision) ?? blankChartPage(last);
}
