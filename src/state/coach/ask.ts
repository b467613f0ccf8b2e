import { randomUUID } from 'expo-crypto';

import { beginExchange, settleFromCloud, settleLocally } from '@/engine/cloud/exchange';
import { answerLocally } from '@/engine/coach/answer';
import { recall, rememberCloud } from '@/engine/coach/memory';
import { checkQuestion } from '@/engine/coach/question';
import { describeFailure, Refusal } from '@/engine/failure';
import { services } from '@/services/chosen';
import { saveExchange } from '@/services/database/coachMessages';
import { transaction } from '@/services/database/connection';
import type { Exchange } from '@/types/coachMessage';

import { requireAccess } from '../access';
import { createStore } from '../createStore';
import { useSettings } from '../settings';
import { askCloud, modeOf } from './cloud';
import { readCoachFacts } from './facts';
import { cloudRequests, threadWork } from './inFlight';
import { useThread } from './thread';

interface Composer {
  draft: string;
  fault: string | null;
  /** From the tap until the question is in the thread, so that a double tap asks once. */
  isAsking: boolean;
}

export const useComposer = createStore<Composer>({ draft: '', fault: null, isAsking: false });

export const editDraft = (draft: string): void => useComposer.setState({ draft, fault: null });

/** A full disk never keeps an answer from him: it may be the one that says to call for help. */
async function save(exchange: Exchange, work: AbortSignal): Promise<void> {
  try {
    await transaction(async (db) => {
      // He may have deleted the conversation while this waited for its turn.
      if (!work.aborted) await saveExchange(db, exchange);
    });
  } catch (error) {
    useComposer.setState({ fault: `This answer could not be saved. ${describeFailure(error)}` });
  }
}

async function converse(exchange: Exchange, work: AbortSignal): Promise<void> {
  const request = cloudRequests.signal();
  useThread.setState(({ exchanges = [] }) => ({ exchanges: [exchange, ...exchanges] }));
  await save(exchange, work);
  if (exchange.question.status !== 'pending') return;

  const text = await askCloud(exchange.question.text, request);
  const settled =
    text === null
      ? settleLocally(exchange, request.aborted ? 'sent' : 'failed')
      : settleFromCloud(exchange, text, rememberCloud(exchange.answer.memory, text));
  if (work.aborted) return;
  useThread.setState(({ exchanges = [] }) => ({
    exchanges: exchanges.map((shown) => (shown === exchange ? settled : shown)),
  }));
  await save(settled, work);
}

async function prepare(text: string): Promise<Exchange> {
  requireAccess('askCoach');
  const check = checkQuestion(text);
  if (!check.ok) throw new Refusal(check.message);
  const { question } = check;
  const facts = await readCoachFacts();
  const now = services.clock.now();
  const localReply = answerLocally(
    question,
    facts,
    recall(useThread.getState().exchanges?.[0]?.answer, now),
  );
  const mode = modeOf(useSettings.getState());
  return beginExchange({ question, localReply, mode, now, newId: randomUUID });
}

/** Asks the draft or a suggestion. Whatever goes wrong is shown beside the composer. */
export async function askCoach(text: string): Promise<void> {
  if (useComposer.getState().isAsking) return;
  const work = threadWork.signal();
  const wasTyped = useComposer.getState().draft === text;
  useComposer.setState({ isAsking: true, fault: null });
  try {
    const exchange = await prepare(text).finally(() => useComposer.setState({ isAsking: false }));
    if (work.aborted) return;
    // What he has typed since the tap stays.
    if (wasTyped) useComposer.setState(({ draft }) => ({ draft: draft.replace(text, '') }));
    await converse(exchange, work);
  } catch (error) {
    const whatFailed = error instanceof Refusal ? '' : 'The Coach could not answer. ';
    useComposer.setState({ fault: whatFailed + describeFailure(error) });
  }
}
