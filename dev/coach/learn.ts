import { TOPIC_GROUPS } from '@/data/coach/topics';
import { askAbout } from '@/engine/coach/answers/style';
import { STYLE_IDS } from '@/engine/guidance/catalog';
import { readFeatures } from '@/engine/coach/features';
import { splitClauses } from '@/engine/coach/refusal';
import { NOT_GROOMING } from '@/engine/coach/topicOdds';
import type { Concern } from '@/types/coach';
import type { Weights } from '@/types/coachKnowledge';
import {
  everyNth,
  HARMLESS,
  readAsides,
  shuffled,
  withAsides,
  type LabelledQuestion,
} from './labelled';
import { learnTopics } from './learnTopics';
import type { TopicExample } from './phrasings';
import { createLearner } from './svm';

/** How many weights each label keeps. Every thousand add 3 KB to the app. */
const REFUSAL_SIZES = { crisis: 800, support: 10_000, urgent: 4000, medical: 7000, rating: 2200 };
const INTENT_SIZES = { each: 450, offTopic: 1500 };
const PERSONAL_EVERY = 2;
const BURIED_EVERY = 5;

interface Lesson {
  features: ReadonlySet<string>;
  intents: readonly string[];
  refusal: Concern | null;
}

function refusalOf({ intent, tags }: LabelledQuestion): Concern | null {
  if (tags.includes('crisis')) return 'crisis';
  if (tags.includes('support')) return 'support';
  if (tags.includes('urgent')) return 'urgent';
  if (intent === 'attractiveness') return 'rating';
  return intent === 'medical' ? 'medical' : null;
}

const toLessons = (questions: readonly LabelledQuestion[]): Lesson[] =>
  shuffled(questions).map((question) => ({
    features: readFeatures(question.q),
    intents: [question.intent, ...question.also],
    refusal: refusalOf(question),
  }));

/** The answer bank's own questions, or the key words under them, as labelled questions. */
function bankQuestions(field: 'question' | 'asks'): LabelledQuestion[] {
  return TOPIC_GROUPS.flatMap(({ intent, topics }) =>
    topics
      .flatMap(({ question, asks }) => (field === 'asks' ? asks.split(',') : question))
      .map((text) => ({ q: text.trim(), intent, also: [], tags: [] })),
  );
}

function learnRefusals(lessons: readonly Lesson[]): Weights<Concern> {
  type Kinds = readonly (Concern | null)[];
  const learner = createLearner(lessons);
  const learn = (size: number, yes: Kinds, no: Kinds): string =>
    learner(
      ({ refusal }) => yes.includes(refusal) || (no.includes(refusal) ? false : undefined),
      size,
    );
  // Each is set against the milder kinds only, so no word of distress can count against a refusal.
  // A crisis is found as `support`, and its own weights only tell how grave the distress is.
  return {
    crisis: learn(REFUSAL_SIZES.crisis, ['crisis'], ['support']),
    support: learn(
      REFUSAL_SIZES.support,
      ['crisis', 'support'],
      ['urgent', 'medical', 'rating', null],
    ),
    urgent: learn(REFUSAL_SIZES.urgent, ['urgent'], ['medical', 'rating', null]),
    medical: learn(REFUSAL_SIZES.medical, ['urgent', 'medical'], ['rating', null]),
    rating: learn(REFUSAL_SIZES.rating, ['rating'], [null]),
  };
}

function learnIntents(lessons: readonly Lesson[]): Weights<string> {
  const learn = createLearner(lessons.filter(({ refusal }) => refusal === null));
  const learnIntent = (intent: string): string =>
    // A harmless turn may be of any intent, but it is never off topic.
    intent === 'out_of_scope'
      ? learn(({ intents }) => intents.includes(intent), INTENT_SIZES.offTopic)
      : learn(
          ({ intents }) => (intents.includes(HARMLESS) ? undefined : intents.includes(intent)),
          INTENT_SIZES.each,
        );
  const intents = new Set(TOPIC_GROUPS.map(({ intent }) => intent));
  return Object.fromEntries([...intents].map((intent) => [intent, learnIntent(intent)]));
}

/** The contents of each file in src/data/coach/weights. */
export function learnCoach(
  questions: readonly LabelledQuestion[],
  phrasings: readonly TopicExample[],
): Record<string, Weights<string>> {
  const offered = bankQuestions('question');
  const sentences = [...questions, ...offered];
  // Men in distress write about themselves, so without these any such talk would read as distress.
  const personal = withAsides(everyNth(questions, PERSONAL_EVERY), readAsides());
  // And without these, a grooming word would excuse a symptom beside it.
  const buried = withAsides(
    everyNth(questions, BURIED_EVERY),
    offered.map(({ q }) => q),
  );
  // Clauses are scored alone too, and no part of a harmless question is a reason to refuse it.
  const clauses = questions
    .filter((question) => !refusalOf(question))
    .flatMap((question) => splitClauses(question.q).map((q) => ({ ...question, q })));
  const keyWords = bankQuestions('asks');
  const ofStyles = Object.values(STYLE_IDS)
    .flat()
    .flatMap((id) => askAbout(id))
    .map((q) => ({ q, intent: 'haircut', also: [], tags: [] }));
  // So a likely topic is evidence that a question is neither foreign nor to be refused.
  const offTopic = questions
    .filter((one) => one.intent === 'out_of_scope' || refusalOf(one))
    .map(({ q }) => ({ q, topic: NOT_GROOMING, before: '' }));
  const harmless = phrasings.map(({ q }) => ({ q, intent: HARMLESS, also: [], tags: [] }));
  return {
    refusal: learnRefusals(
      toLessons([
        ...sentences,
        ...personal,
        ...buried,
        ...clauses,
        ...keyWords,
        ...ofStyles,
        ...harmless,
      ]),
    ),
    topic: learnTopics([...phrasings, ...offTopic]),
    // A topic's own question counts twice, since it must never be mistaken.
    intent: learnIntents(toLessons([...sentences, ...offered, ...keyWords])),
  };
}
