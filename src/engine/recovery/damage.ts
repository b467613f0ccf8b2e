import { Refusal } from '../failure';

/** The database cannot be read, and no good copy can take its place. */
export class BeyondRepair extends Refusal {
  override message = 'The file that holds your notes is damaged.';
}

/** Launch stops at this until he has read that the spare copy took the database's place. */
export class RestoredFromCopy extends Error {
  constructor(readonly copyTime: string) {
    super();
  }
}

export const isDamage = (error: unknown): boolean =>
  /disk image is malformed|malformed database|not a database|unsupported file format/i.test(
    String(error),
  );
