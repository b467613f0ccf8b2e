import { runActivity } from '@/engine/widget/runActivity';
import { lockedSnapshot, routineSnapshot } from '@/engine/widget/snapshot';
import { services } from '@/services/chosen';

import { currentTier, hasAccess, proEndsAt } from '../access';
import { useRoutine } from '../routine/routine';
import { useSettings } from '../settings';
import { reportFailure } from '../toast';

/** Passes a value on unless it is the last one again. One that failed is sent again next time. */
function whenChanged<Value>(
  send: (value: Value) => Promise<void>,
  whatFailed: string,
): (value: Value) => void {
  let last: string | undefined;
  return (value) => {
    const text = JSON.stringify(value);
    if (text === last) return;
    last = text;
    const sending = send(value);
    sending.catch(() => (last = undefined));
    reportFailure(sending, whatFailed);
  };
}

/** Keeps the widget and the live activity in step with the routine and the plan. */
export function startWidget(): () => void {
  const { widget } = services;
  if (!widget) return () => {};
  const show = whenChanged(widget.show, 'The widget could not be updated.');
  const showRun = whenChanged(widget.showRun, 'The Lock Screen could not be updated.');

  const update = (): void => {
    const routine = useRoutine.getState();
    if (!routine.loaded || routine.isSaving) return;
    const isOn = hasAccess('widget');
    show(isOn ? routineSnapshot(routine, proEndsAt()) : lockedSnapshot(currentTier()));
    showRun(isOn ? runActivity(routine, routine.run) : null);
  };

  // The routine reloads itself on foreground, when the day turns and when a run is out of time.
  const stops = [useRoutine.subscribe(update), useSettings.subscribe(update)];
  update();
  return () => stops.forEach((stop) => stop());
}
