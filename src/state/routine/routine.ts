import { agendaOn } from '@/engine/routine/agenda';
import { completionRate, currentStreak, fillDays, weekStartOf } from '@/engine/routine/days';
import type { Agenda, GuidedRun, Routine, RoutineDay } from '@/types/routine';

import { createStore } from '../createStore';

/** The routine as one turn at the database left it. */
export interface SavedRoutine extends Routine {
  /** Rises with each turn. */
  turn: number;
  /** Null once it is finished, ended or out of time. */
  run: GuidedRun | null;
  /** The best streak before this week. */
  earlierBest: number;
  isEvening: boolean;
  timeZone: string;
  uses24Hours: boolean;
}

interface RoutineState extends SavedRoutine {
  /** Nothing else here means anything until this is true. */
  loaded: boolean;
  loadError: unknown;
  /** A mark is on screen and not yet saved. Reminders and the widget wait for it. */
  isSaving: boolean;
  /** Today's. */
  agenda: Agenda;
  /** The seven days that end today. */
  week: RoutineDay[];
  streak: { current: number; best: number };
  /** Steps done over steps due and not skipped in those seven days, from 0 to 1. */
  completionRate7d: number;
}

export const useRoutine = createStore<RoutineState>({
  loaded: false,
  loadError: null,
  isSaving: false,
  turn: 0,
  today: '',
  steps: [],
  marks: {},
  days: [],
  run: null,
  earlierBest: 0,
  isEvening: false,
  timeZone: 'UTC',
  uses24Hours: false,
  agenda: { date: '', dueIds: [], steps: [], left: [], done: 0, total: 0 },
  week: [],
  streak: { current: 0, best: 0 },
  completionRate7d: 0,
});

export function showRoutine(next: SavedRoutine, isSaving: boolean): void {
  // Steps that are as they were stay the same objects, so that they are not drawn again.
  const { steps: shown } = useRoutine.getState();
  const isSame = JSON.stringify(next.steps) === JSON.stringify(shown);
  const routine = { ...next, steps: isSame ? shown : next.steps };
  const { today, days, earlierBest } = routine;
  const week = fillDays(days, weekStartOf(today), today);
  const best = Math.max(earlierBest, ...days.map(({ streak }) => streak));
  useRoutine.setState({
    ...routine,
    loaded: true,
    loadError: null,
    isSaving,
    agenda: agendaOn(routine, today),
    week,
    streak: { current: currentStreak(week), best },
    completionRate7d: completionRate(week),
  });
}

/** A failure goes to the error screen, which offers to try again. */
export function useRoutineLoaded(): boolean {
  const loadError = useRoutine((routine) => routine.loadError);
  if (loadError) throw loadError;
  return useRoutine((routine) => routine.loaded);
}
