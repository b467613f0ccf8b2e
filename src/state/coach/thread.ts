import { useEffect } from 'react';

import { describeFailure } from '@/engine/failure';
import { deleteExchanges, listExchanges } from '@/services/database/coachMessages';
import { query } from '@/services/database/connection';
import { deleteForGood } from '@/services/photos/owners';
import type { Exchange } from '@/types/coachMessage';

import { createStore } from '../createStore';
import type { Loaded } from '../useLoaded';
import { dropCoachWork, threadWork } from './inFlight';

interface Thread {
  /** The pages read so far, newest first. */
  exchanges: Loaded<Exchange[]>;
  hasEarlier: boolean;
  isLoading: boolean;
  loadFault: string | null;
}

const PAGE_SIZE = 20;

export const useThread = createStore<Thread>({
  exchanges: undefined,
  hasEarlier: true,
  isLoading: false,
  loadFault: null,
});

export async function loadNextPage(): Promise<void> {
  const { exchanges, hasEarlier, isLoading } = useThread.getState();
  if (isLoading || !hasEarlier) return;
  const work = threadWork.signal();
  useThread.setState({ isLoading: true, loadFault: null });
  try {
    const page = await query((db) => listExchanges(db, PAGE_SIZE, exchanges?.at(-1)));
    if (work.aborted) return;
    useThread.setState(({ exchanges: shown = [] }) => ({
      exchanges: [...shown, ...page],
      hasEarlier: page.length === PAGE_SIZE,
    }));
  } catch (error) {
    useThread.setState({
      loadFault: `Your messages could not be opened. ${describeFailure(error)}`,
    });
  } finally {
    useThread.setState({ isLoading: false });
  }
}

/** Reads the newest page when a screen first needs it. */
export function useExchanges(): Loaded<Exchange[]> {
  const exchanges = useThread((thread) => thread.exchanges);
  const isUnread = exchanges === undefined;
  useEffect(() => {
    if (isUnread) void loadNextPage();
  }, [isUnread]);
  return exchanges;
}

export function onNewAnswer(listener: (text: string) => void): () => void {
  return useThread.subscribe(({ exchanges }, { exchanges: before }) => {
    const answer = exchanges?.[0]?.answer;
    if (before && answer?.status === 'sent' && answer !== before[0]?.answer) listener(answer.text);
  });
}

export async function deleteConversation(): Promise<void> {
  await deleteForGood(async (db) => {
    await deleteExchanges(db);
    dropCoachWork();
  });
  useThread.setState({ exchanges: [], hasEarlier: false });
}
