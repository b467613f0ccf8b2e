import * as billing from './billing';
import * as coach from './coach';
import * as guidance from './guidance';
import * as notebook from './notebook';
import * as routine from './routine';
import * as scans from './scans';
import * as scanSession from './scanSession';

export type Seeds = typeof billing &
  typeof coach &
  typeof guidance &
  typeof notebook &
  typeof routine &
  typeof scans &
  typeof scanSession;

/** Puts the running app into a known state, through its own stores. */
export async function seed(name: keyof Seeds, args: unknown[]): Promise<unknown> {
  const seeds: Seeds = {
    ...billing,
    ...coach,
    ...guidance,
    ...notebook,
    ...routine,
    ...scans,
    ...scanSession,
  };
  return Reflect.apply(seeds[name], undefined, args);
}
