// Reads one question a line and prints the local Coach's reply as one line of JSON.
import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { createInterface } from 'node:readline';
import { parseArgs } from 'node:util';
import { answerLocally } from '@/engine/coach/answer';
import { checkQuestion } from '@/engine/coach/question';
import type { CoachFacts, CoachMemory, CoachReply } from '@/types/coach';
import { deriveFacts } from '../coach/facts';

const USAGE = 'Usage: npm run -s coach -- [--thread] [--facts FILE] < questions';

function readFacts(file: string): CoachFacts {
  try {
    // npm runs a script from the project's folder, and says in INIT_CWD where it was called.
    const text = readFileSync(resolve(process.env.INIT_CWD ?? '', file), 'utf8');
    return deriveFacts(JSON.parse(text.trim()));
  } catch (error) {
    throw new Error(`${file}: ${(error as Error).message}`);
  }
}

function main(): void {
  const { values } = parseArgs({
    options: { thread: { type: 'boolean' }, facts: { type: 'string' } },
  });
  const facts = values.facts === undefined ? {} : readFacts(values.facts);
  let thread: CoachMemory | undefined;

  function replyTo(line: string): Pick<CoachReply, 'intent' | 'urgency' | 'answer'> {
    const check = checkQuestion(line);
    if (!check.ok) return { intent: 'out_of_scope', urgency: null, answer: check.message };
    const { intent, urgency, answer, memory } = answerLocally(check.question, facts, thread);
    if (values.thread) thread = memory;
    return { intent, urgency, answer };
  }

  createInterface({ input: process.stdin, crlfDelay: Infinity }).on('line', (line) => {
    console.log(JSON.stringify(replyTo(line)));
  });
}

try {
  main();
} catch (error) {
  console.error(`${(error as Error).message}\n${USAGE}`);
  process.exitCode = 2;
}
