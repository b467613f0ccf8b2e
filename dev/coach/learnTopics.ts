import { sentencesOf } from '@/engine/coach/answers/lookUp';
import { pictureHim } from '@/engine/coach/him';
import { TOPICS_BY_QUESTION } from '@/engine/coach/topicIndex';
import { readTopicFeatures } from '@/engine/coach/topicOdds';
import type { Weights } from '@/types/coachKnowledge';
import { everyNth, shuffled } from './labelled';
import type { TopicExample } from './phrasings';
import { learnChoice } from './softmax';

/** Every thousand add 5 KB to the app. */
const SIZE = 15_000;

/** "trim/tidy beard" gives "trim beard" and "tidy beard". */
function spellOut(keyWords: string): string[] {
  const slots = keyWords
    .trim()
    .split(/\s+/)
    .map((slot) => slot.split('/'));
  const count = Math.max(...slots.map(({ length }) => length));
  return Array.from({ length: count }, (_, at) =>
    slots.map((choices) => choices[at % choices.length]).join(' '),
  );
}

/** A topic's own question, key words and sentences hold words that no phrasing may have. */
function ownWords(): TopicExample[] {
  const anyone = pictureHim({});
  return [...TOPICS_BY_QUESTION.values()].flatMap(({ topic: { question, asks, answer } }) =>
    [question, ...asks.split(',').flatMap(spellOut), ...sentencesOf(answer, anyone)]
      .filter(Boolean)
      .map((q) => ({ q, topic: question, before: '' })),
  );
}

export function learnTopics(phrasings: readonly TopicExample[]): Weights<string> {
  const threads = shuffled(phrasings).flatMap(({ before }) => before || []);
  // A question that stands alone may come after anything.
  const openers = phrasings.filter(({ before }) => !before);
  const afterAnything = everyNth(openers, 2).map((one, at) => ({
    ...one,
    before: threads[at % threads.length] ?? '',
  }));
  const examples = shuffled([...phrasings, ...ownWords(), ...afterAnything]).map(
    ({ q, before, topic }) => ({ features: readTopicFeatures(q, before), label: topic }),
  );
  return learnChoice(examples, SIZE);
}
