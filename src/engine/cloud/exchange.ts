import type { CoachReply } from '@/types/coach';
import type { CoachMode, Exchange } from '@/types/coachMessage';

interface Asking {
  question: string;
  localReply: CoachReply;
  mode: CoachMode;
  now: Date;
  newId: () => string;
}

const isRefused = ({ intent }: CoachReply): boolean =>
  intent === 'medical' || intent === 'attractiveness';

/** Pending when the question is for Cloud. One that the device refuses never is. */
export function beginExchange({ question, localReply, mode, now, newId }: Asking): Exchange {
  const { answer, urgency, link, followUps } = localReply;
  const goesToCloud = mode === 'cloud' && !isRefused(localReply);
  const both = { createdAt: now.toISOString(), status: goesToCloud ? 'pending' : 'sent' } as const;
  return {
    question: {
      ...both,
      id: newId(),
      role: 'user',
      mode: goesToCloud ? 'cloud' : 'local',
      text: question,
      urgency: null,
      link: null,
      followUps: [],
    },
    answer: {
      ...both,
      id: newId(),
      role: 'coach',
      mode: 'local',
      text: answer,
      urgency,
      link,
      followUps,
    },
  };
}

/** Without an answer from Cloud, the question has failed and the local answer stands. */
export function settleExchange(
  { question, answer }: Exchange,
  cloudAnswer: string | null,
): Exchange {
  if (cloudAnswer === null)
    return { question: { ...question, status: 'failed' }, answer: { ...answer, status: 'sent' } };
  return {
    question: { ...question, status: 'sent' },
    answer: { ...answer, status: 'sent', mode: 'cloud', text: cloudAnswer },
  };
}
