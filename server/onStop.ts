import { clearInterval, setInterval } from 'node:timers';

const PARENT_CHECK_MS = 500;

/** Calls back when this process is told to stop, or when the npm command that runs it is. */
export function onStop(stop: () => void): void {
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, stop);
  if (!process.env.npm_lifecycle_event) return;

  // npm passes a signal to its shell, which ends without passing it on.
  const shell = process.ppid;
  const watch = setInterval(() => {
    if (process.ppid === shell) return;
    clearInterval(watch);
    stop();
  }, PARENT_CHECK_MS);
  watch.unref();
}
