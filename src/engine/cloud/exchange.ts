import type { CoachReply } from '@/types/coach';
import type { CoachMessage, CoachMode, Exchange } from '@/types/coachMessage';

interface Asking {
  question: string;
  localReply: CoachReply;
  mode: CoachMode;
  now: Date;
  newId: () => string;
}

const UNADORNED = {
  urgency: null,
  link: null,
  followUps: [],
  styleIds: [],
  step: null,
  memory: null,
};

/** Pending when the question is for Cloud. */
export function beginExchange({ question, localReply, mode, now, newId }: Asking): Exchange {
  const { intent, answer, staysLocal, ...shown } = localReply;
  const goesToCloud = mode === 'cloud' && !staysLocal;
  const both = { createdAt: now.toISOString(), status: goesToCloud ? 'pending' : 'sent' } as const;
  return {
    question: {
      ...both,
      ...UNADORNED,
      id: newId(),
      role: 'user',
      mode: goesToCloud ? 'cloud' : 'local',
      text: question,
    },
    answer: { ...both, ...shown, id: newId(), role: 'coach', mode: 'local', text: answer },
  };
}

/** The local answer stands. The question has not failed when he turned Cloud off himself. */
export const settleLocally = (
  { question, answer }: Exchange,
  status: 'failed' | 'sent',
): Exchange => ({
  question: { ...question, status },
  answer: { ...answer, status: 'sent' },
});

/** Nothing that the local answer would have shown stays on Cloud's. */
export const settleFromCloud = (
  { question, answer }: Exchange,
  text: string,
  memory: CoachMessage['memory'],
): Exchange => ({
  question: { ...question, status: 'sent' },
  answer: { ...answer, ...UNADORNED, status: 'sent', mode: 'cloud', text, memory },
});
