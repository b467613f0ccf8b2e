import { STARTER_QUESTIONS } from '@/data/coach/starters';
import type { CoachFacts, CoachReply } from '@/types/coach';
import { findRefusal } from './refusal';

export function answerLocally(question: string, facts: CoachFacts): CoachReply {
  const refusal = findRefusal(question);
  if (refusal) return { ...refusal, followUps: [], link: null };
  const followUps = STARTER_QUESTIONS.slice(0, 3);
  if (/hair/i.test(question)) {
    const answer = `Start with: ${facts.haircuts?.[0] ?? 'Crew cut'}.`;
    return { intent: 'haircut', urgency: null, answer, followUps, link: 'haircut' };
  }
  const answer = 'I don’t have an answer for that. Try one of these.';
  return { intent: 'out_of_scope', urgency: null, answer, followUps, link: null };
}
