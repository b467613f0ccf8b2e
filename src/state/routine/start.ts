import { nextTurnAfter } from '@/engine/routine/localTime';
import { runEndsAt } from '@/engine/routine/run';
import { services } from '@/services/chosen';

import { useSettings } from '../settings';
import { useRoutine } from './routine';
import { loadRoutine } from './saving';
import { startReminders } from './scheduler';

const reload = (): void => void loadRoutine();

/**
 * Loads the routine, and again on foreground, when Pro comes or goes, when the evening or a new
 * day begins, and when a run is out of time.
 */
export function startRoutine(): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const stops = [
    useRoutine.subscribe(({ loaded, loadError, today, isEvening, timeZone, run }) => {
      clearTimeout(timer);
      if (!loaded || loadError) return;
      const turn = nextTurnAfter(today, isEvening, timeZone);
      const due = Math.min(turn, run ? runEndsAt(run) : Infinity);
      timer = setTimeout(reload, due - services.clock.now().getTime());
    }),
    useSettings.subscribe((now, before) => {
      if (now.entitlement !== before.entitlement) void loadRoutine(before.planConfirmedAt);
    }),
    services.clock.onResume(reload),
    startReminders(),
  ];
  reload();
  return () => {
    stops.forEach((stop) => stop());
    clearTimeout(timer);
    useRoutine.setState({ loadError: null });
  };
}
