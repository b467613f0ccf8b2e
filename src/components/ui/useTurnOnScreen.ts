import { useId, useLayoutEffect } from 'react';

import { createStore } from '@/state/createStore';

// iOS refuses a modal while another is shown or leaving, and the unseen one then blocks every touch.
const LEAVING_MS = 100;

const useModals = createStore({ open: [] as string[], isOneLeaving: false });

function changeOpen(change: (open: string[]) => string[]): void {
  const before = useModals.getState();
  const open = change(before.open);
  const shown = before.isOneLeaving ? undefined : before.open.at(-1);
  const startsLeaving = shown !== undefined && shown !== open.at(-1);
  useModals.setState({ open, isOneLeaving: before.isOneLeaving || startsLeaving });
  if (startsLeaving) setTimeout(() => useModals.setState({ isOneLeaving: false }), LEAVING_MS);
}

/** Whether this modal may be shown: it is the newest, and the one before it has gone. */
export function useTurnOnScreen(): boolean {
  const id = useId();
  useLayoutEffect(() => {
    changeOpen((open) => [...open, id]);
    return () => changeOpen((open) => open.filter((other) => other !== id));
  }, [id]);
  return useModals(({ open, isOneLeaving }) => !isOneLeaving && open.at(-1) === id);
}
