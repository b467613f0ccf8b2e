import type { AnsweredIntent, CoachLink, CoachMemory, OfferedStep } from '@/types/coach';
import type { Aspect } from '@/types/coachKnowledge';
import type { StyleId } from '@/types/styleIds';

/** An answer, with what it shows and what it leaves for the next question. */
export interface Draft {
  intent: AnsweredIntent;
  text: string;
  link?: CoachLink;
  styleIds?: readonly StyleId[];
  step?: OfferedStep;
  followUps?: readonly string[];
  subject?: CoachMemory['subject'];
  topic?: string;
  aspect?: Aspect;
  /** Set when it gives a new list to count in. */
  listed?: readonly StyleId[];
  /** It comes from his own records or from the thread, which Cloud never has. */
  isPrivate?: boolean;
  /** The nearest that the Coach has, which may not be what he asked. */
  isGuess?: boolean;
  /** It answers one clause of a message, and makes nothing of the others. */
  isOfOneClause?: boolean;
  /** How many of the question's loose terms its topic's phrasings take in. */
  termsRead?: number;
  /** His wording could mean nothing else. */
  isCertain?: boolean;
}
