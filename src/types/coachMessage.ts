import type { coachMessagesTable } from './stored/coach';
import type { RowOf } from './stored/declare';

export type CoachMessage = Omit<RowOf<typeof coachMessagesTable>, 'position'>;
export type CoachMode = CoachMessage['mode'];

/**
 * A question is always saved together with its local answer. While Cloud is asked, both are
 * pending and that answer is held back, so there is one to give whatever happens next.
 */
export interface Exchange {
  question: CoachMessage;
  answer: CoachMessage;
}
