/** A refusal whose message is written for the user. */
export class Refusal extends Error {}

// As SQLite, Android, iOS and browsers each word it. To SQLite, a write cut short is an I/O error.
const STORAGE_FULL =
  /disk is full|SQLITE_FULL|ENOSPC|no space left|enough space|out of (space|storage)|quota|disk I\/O error/i;

export const isStorageFull = (error: unknown): boolean => STORAGE_FULL.test(String(error));

/** A browser lets one tab hold the database. */
export const isHeldByAnotherTab = (error: unknown): boolean =>
  /NoModificationAllowedError|Access Handle|Invalid VFS state/i.test(String(error));

/** The cause and the next step, to follow a sentence that says what failed. */
export function describeFailure(error: unknown): string {
  if (error instanceof Refusal) return error.message;
  return isStorageFull(error)
    ? 'This device is out of storage. Free some space, then try again.'
    : 'Please try again.';
}
