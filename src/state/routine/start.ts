import { momentOf, shiftDate } from '@/engine/routine/calendar';
import { runEndsAt } from '@/engine/routine/run';
import { services } from '@/services/chosen';

import { startReminders } from './reminders';
import { loadRoutine, useRoutine } from './store';

const reload = (): void => void loadRoutine();

/** Loads the routine, and again on foreground, at midnight and when a run is out of time. */
export function startRoutine(): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const stops = [
    useRoutine.subscribe(({ loaded, loadError, today, run }) => {
      clearTimeout(timer);
      if (!loaded || loadError) return;
      const midnight = momentOf(shiftDate(today, 1)).getTime();
      const due = Math.min(midnight, run ? runEndsAt(run).getTime() : Infinity);
      timer = setTimeout(reload, due - services.clock.now().getTime());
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
