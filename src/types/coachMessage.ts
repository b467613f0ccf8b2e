import type { CoachReply } from './coach';

export type CoachMode = 'local' | 'cloud';

export interface CoachMessage extends Pick<CoachReply, 'urgency' | 'link' | 'followUps'> {
  id: string;
  role: 'user' | 'coach';
  /** Where a question was sent, or where an answer came from. */
  mode: CoachMode;
  text: string;
  createdAt: string;
  status: 'sent' | 'pending' | 'failed';
}

/**
 * A question is always saved together with its local answer. While Cloud is asked, both are
 * pending and that answer is held back, so there is one to give whatever happens next.
 */
export interface Exchange {
  question: CoachMessage;
  answer: CoachMessage;
}
