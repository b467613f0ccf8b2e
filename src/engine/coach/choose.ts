import { TOPIC_GROUPS } from '@/data/coach/topics';
import INTENT_WEIGHTS from '@/data/coach/weights/intent.json';
import { createClassifier, type Classifier } from './classifier';
import { readFeatures } from './features';
import { matchTopics, type TopicMatch } from './match';
import { topicIndex, type PlacedTopic } from './topicIndex';
import { splitWords } from './words';

// All on the scale of a match's score.
const INTENT_WEIGHT = 5;
/** Being off topic competes with the topics as a match of this score. */
const OFF_TOPIC_SCORE = 3.5;
const SURE_SCORE = 3.5;
/** A low score will do when the match covers this much of the question. */
const SURE_SHARE = 0.6;
/** Of score and share, so that one matching word among many others is not enough. */
const SURE_PRODUCT = 1.2;

export interface TopicChoice {
  /** Best first. Empty when the question is not about anything that the Coach covers. */
  nearest: PlacedTopic[];
  isSure: boolean;
}

const OFFERED = new Map(
  TOPIC_GROUPS.flatMap((group) => group.topics.map((topic) => [topic.question, { topic, group }])),
);

function isClear({ score, share }: TopicMatch): boolean {
  return share >= SURE_SHARE || (score >= SURE_SCORE && score * share >= SURE_PRODUCT);
}

let scoreIntents: Classifier<keyof typeof INTENT_WEIGHTS> | undefined;

export function chooseTopic(question: string): TopicChoice {
  const tapped = OFFERED.get(question);
  if (tapped) return { nearest: [tapped], isSure: true };

  scoreIntents ??= createClassifier(INTENT_WEIGHTS);
  const intents = scoreIntents(readFeatures(question));
  const standing = ({ entry, score }: TopicMatch): number =>
    score + INTENT_WEIGHT * intents[entry.group.intent];
  const matches = matchTopics(splitWords(question).map(topicIndex().spell)).sort(
    (a, b) => standing(b) - standing(a),
  );

  const [best] = matches;
  const offTopic = OFF_TOPIC_SCORE + INTENT_WEIGHT * intents.out_of_scope;
  if (!best || (best.share < 1 && standing(best) < offTopic)) return { nearest: [], isSure: false };
  return {
    nearest: matches.map(({ entry }) => entry),
    isSure: isClear(best),
  };
}
