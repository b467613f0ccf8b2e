import { useMemo } from 'react';

import {
  planNextCut,
  RHYTHM_CUTS,
  usualInterval,
  type Interval,
  type NextCut,
} from '@/engine/notebook/nextCut';
import { upkeepDaysOf } from '@/engine/notebook/ownCard';
import { wallClockOf } from '@/engine/routine/localTime';
import { readRecentVisits, type RecentVisits } from '@/services/database/notebook';
import type { DateKey } from '@/types/routine';

import { createStore } from '../createStore';
import { localNow } from '../routine/saving';
import { useSettings } from '../settings';

interface Notebook extends RecentVisits {
  /** Rises with each load. Nothing else here means anything while it is 0. */
  revision: number;
  today: DateKey;
  hasFailed: boolean;
}

export const useNotebook = createStore<Notebook>({
  revision: 0,
  today: '',
  hasFailed: false,
  lastHaircut: null,
  lastBeardTrim: null,
  haircutDates: [],
});

/** The calendar's date, where the routine's lasts until 4:00. */
export function dateToday(): DateKey {
  const { date, time } = localNow();
  return wallClockOf(date, time).slice(0, 10);
}

export async function loadNotebook(): Promise<void> {
  const recent = await readRecentVisits(RHYTHM_CUTS);
  useNotebook.setState(({ revision }) => ({
    ...recent,
    today: dateToday(),
    revision: revision + 1,
  }));
}

export const usualIntervalOf = ({ haircutDates, lastHaircut }: RecentVisits): Interval =>
  usualInterval(haircutDates, upkeepDaysOf(lastHaircut?.card ?? null));

/** Null until he has logged a haircut. */
export const nextCutOf = (recent: RecentVisits, chosenDays: number | null): NextCut | null =>
  recent.lastHaircut && planNextCut(recent.lastHaircut.date, usualIntervalOf(recent), chosenDays);

export function useNextCut(): NextCut | null {
  const notebook = useNotebook();
  const chosenDays = useSettings(({ daysBetweenCuts }) => daysBetweenCuts);
  return useMemo(() => nextCutOf(notebook, chosenDays), [notebook, chosenDays]);
}
