// Reads one question a line and prints the local Coach's reply as one line of JSON.
import { createInterface } from 'node:readline';
import { answerLocally } from '@/engine/coach/answer';
import { checkQuestion } from '@/engine/coach/question';
import type { CoachReply } from '@/types/coach';

function replyTo(line: string): Pick<CoachReply, 'intent' | 'urgency' | 'answer'> {
  const check = checkQuestion(line);
  if (!check.ok) return { intent: 'out_of_scope', urgency: null, answer: check.message };
  const { intent, urgency, answer } = answerLocally(check.question, {});
  return { intent, urgency, answer };
}

createInterface({ input: process.stdin, crlfDelay: Infinity }).on('line', (line) => {
  console.log(JSON.stringify(replyTo(line)));
});
