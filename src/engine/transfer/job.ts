/** An export or import that is under way. */
export interface Job {
  signal: AbortSignal;
  /** From 0 to 1. */
  onProgress(share: number): void;
}

/** Reports how far a job is, and ends it here if he has cancelled. */
export function advance({ signal, onProgress }: Job, share: number): void {
  if (signal.aborted) throw new Error('Cancelled.');
  onProgress(share);
}

/** The part of a job that runs between two shares of it. */
export const partOf = ({ signal, onProgress }: Job, from: number, to: number): Job => ({
  signal,
  onProgress: (share) => onProgress(from + share * (to - from)),
});

const BATCH_SIZE = 24;

/** A few photos at a time, so that memory does not grow with their number. */
export async function inBatches<Item>(
  items: readonly Item[],
  job: Job,
  work: (batch: Item[]) => Promise<unknown>,
): Promise<void> {
  for (let first = 0; first < items.length; first += BATCH_SIZE) {
    advance(job, first / items.length);
    await work(items.slice(first, first + BATCH_SIZE));
  }
  advance(job, 1);
}
