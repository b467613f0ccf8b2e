import { runInThisContext } from 'node:vm';

// A test's own process.env is a copy, and only the real one moves the time zone.
const { env } = runInThisContext('process');
const homeZone = env.TZ;

/** Moves the phone to another time zone, until the test ends. */
export function setTimeZone(zone) {
  env.TZ = zone;
}

afterEach(() => {
  if (homeZone === undefined) delete env.TZ;
  else env.TZ = homeZone;
});
