import { useMemo } from 'react';

import { shiftDate } from '@/engine/routine/calendar';
import { fillDays, joinDays } from '@/engine/routine/days';
import { query } from '@/services/database/connection';
import { readDays } from '@/services/database/routineDays';
import type { DateKey, RoutineDay } from '@/types/routine';

import { useLoaded } from '../useLoaded';
import { useRoutine } from './routine';

const CHART_DAYS = 14;

interface ChartPage {
  first: DateKey;
  last: DateKey;
  days: RoutineDay[];
  hasEarlier: boolean;
}

interface ChartRequest {
  last: DateKey;
  /** These include the days since his last change, which are not stored yet. */
  recent: RoutineDay[];
}

export function blankChartPage(last: DateKey): ChartPage {
  const first = shiftDate(last, 1 - CHART_DAYS);
  return { first, last, days: fillDays([], first, last), hasEarlier: false };
}

async function readChartPage({ last, recent }: ChartRequest): Promise<ChartPage> {
  const { first } = blankChartPage(last);
  const known = joinDays(await query((db) => readDays(db, first, last)), recent);
  const hasEarlier = known.some((day) => day.date < first);
  return { first, last, days: fillDays(known, first, last), hasEarlier };
}

/** Two weeks of the streak chart, blank until they are read. Page 0 ends today. */
export function useChartPage(pagesBack: number): ChartPage {
  const { today, days } = useRoutine();
  const last = shiftDate(today, -pagesBack * CHART_DAYS);
  const request = useMemo(() => ({ last, recent: days }), [last, days]);
  return useLoaded(readChartPage, request) ?? blankChartPage(last);
}
