interface Work {
  /** For work that starts now. */
  signal(): AbortSignal;
  /** Aborts what has started. Later work is not affected. */
  drop(): void;
}

function droppableWork(): Work {
  let controller = new AbortController();
  return {
    signal: () => controller.signal,
    drop() {
      controller.abort();
      controller = new AbortController();
    },
  };
}

/** A dropped request is answered locally. */
export const cloudRequests = droppableWork();

/** Dropped work shows and saves nothing more. */
export const threadWork = droppableWork();

export function dropCoachWork(): void {
  threadWork.drop();
  cloudRequests.drop();
}
