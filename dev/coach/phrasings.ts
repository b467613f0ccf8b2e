import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { isCare } from '@/data/coach/care';
import { NO_MEMORY } from '@/engine/coach/memory';
import { unsaidIn } from '@/engine/coach/routing/thread';
import { TOPICS_BY_QUESTION } from '@/engine/coach/topicIndex';
import { NO_TOPIC } from '@/engine/coach/topicOdds';
import { isStyle } from '@/engine/guidance/catalog';
import { readLines } from './labelled';

const FOLDER = 'dev/coach/phrasings';

export interface TopicExample {
  q: string;
  /** The question of the topic that answers it. */
  topic: string;
  /** What the thread was about, if it is a follow-up. */
  before: string;
}

function wordsFor(subject: string): string {
  const kind = isStyle(subject) ? 'style' : isCare(subject) ? 'care' : null;
  if (kind) return unsaidIn({ ...NO_MEMORY, subject: { kind, ids: [subject] } });
  if (!TOPICS_BY_QUESTION.has(subject)) throw new Error(`Nothing is called "${subject}".`);
  return unsaidIn({ ...NO_MEMORY, topic: subject });
}

/** "# " and a topic's question head its phrasings. "[quiff] ..." follows a style, product or topic. */
export function readPhrasings(): TopicExample[] {
  let topic = NO_TOPIC;
  return readdirSync(FOLDER)
    .sort()
    .flatMap((file) => readLines(join(FOLDER, file)))
    .flatMap((line) => {
      if (line.startsWith('# ')) {
        topic = line.slice(2);
        if (topic !== NO_TOPIC && !TOPICS_BY_QUESTION.has(topic))
          throw new Error(`No topic asks "${topic}".`);
        return [];
      }
      const [, subject, q = line] = /^\[(.+?)\] (.*)/.exec(line) ?? [];
      return { q, topic, before: subject ? wordsFor(subject) : '' };
    });
}
