import { SMALL_TALK } from '@/data/coach/topics/other';
import INTENT_WEIGHTS from '@/data/coach/weights/intent.json';
import { createClassifier, type Classifier } from './classifier';
import { readFeatures } from './features';
import { matchTopics, type TopicMatch } from './match';
import { readClauses } from './reading/clauses';
import type { Reading } from './reading/read';
import { isPlain, termsOf } from './terms';
import { topicIndex } from './topicIndex';
import { isMistaken, isNear } from './zones';

// All on the scale of a match's score.
const INTENT_WEIGHT = 4;
const ODDS_WEIGHT = 1.5;
/** Being off topic competes with the topics as a match of this score. */
const OFF_TOPIC_SCORE = 3.5;
/** For a topic near the thread, when a question names no zone, and against one of a mistaken zone. */
const NEAR_BONUS = 3;
/** A topic that shares only "which haircut" with him should lose to one that shares his subject. */
const PLAIN_WEIGHT = 0.6;
const SURE_SCORE = 3.5;
/** A low score will do when the match covers this much of the question. */
const SURE_SHARE = 0.6;
/** Of score and share, so that one matching word among many others is not enough. */
const SURE_PRODUCT = 1.2;
/** How far down the matches a topic may stand and still be about a detail of the question. */
const DETAIL_DEPTH = 4;
const RARE_COUNT = 4;
/** Odds below this count against a topic no further. */
const LEAST_CHANCE = 0.003;
/** A topic this much less likely than the likeliest shares his words only by chance. */
const FAR_FETCHED = 0.001;

const isKnown = ({ share, unknown, filled, hasSubject }: TopicMatch): boolean =>
  (share === 1 && (hasSubject || filled.length > 0)) ||
  (unknown.length === 0 && filled.flat().some((term) => !isPlain(term)));

export function isSure(match: TopicMatch): boolean {
  const { score, share } = match;
  return (
    isKnown(match) || share >= SURE_SHARE || (score >= SURE_SCORE && score * share >= SURE_PRODUCT)
  );
}

type Context = Partial<Pick<Reading, 'carriedIntent' | 'zone'>> & Pick<Reading, 'odds'>;

let scoreIntents: Classifier<keyof typeof INTENT_WEIGHTS> | undefined;

/**
 * Best first. Empty when the question is not about anything that the Coach covers. To leave the
 * thread's intent, it has to fill a whole phrasing.
 */
export function rankTopics(
  question: string,
  { carriedIntent: carried, zone, odds }: Context,
): TopicMatch[] {
  scoreIntents ??= createClassifier(INTENT_WEIGHTS);
  const intents = scoreIntents(readFeatures(question));
  const isCarried = ({ entry }: TopicMatch): boolean => isNear(carried, entry.group.intent);
  const standing = (match: TopicMatch): number =>
    match.score * (match.hasSubject ? 1 : PLAIN_WEIGHT) +
    INTENT_WEIGHT * intents[match.entry.group.intent] +
    (isCarried(match) ? NEAR_BONUS : 0) +
    (isMistaken(zone, match.entry.group.intent) ? -NEAR_BONUS : 0);
  const chanceOf = ({ entry }: TopicMatch): number => odds.get(entry.topic.question) ?? 0;
  const rank = (match: TopicMatch): number =>
    standing(match) + ODDS_WEIGHT * Math.log(chanceOf(match) + LEAST_CHANCE);
  const floor = FAR_FETCHED * Math.max(...odds.values());
  const matches = matchTopics(readClauses(question))
    .filter(({ entry, share }) => entry.group !== SMALL_TALK || share === 1)
    .filter((match) => match.hasTitle || chanceOf(match) >= floor)
    .filter((match) => !carried || isCarried(match) || match.filled.length > 0)
    .sort((a, b) => rank(b) - rank(a));

  const [best] = matches;
  const offTopic = OFF_TOPIC_SCORE + INTENT_WEIGHT * intents.out_of_scope;
  return !best || (!isKnown(best) && Math.max(...matches.map(standing)) < offTopic) ? [] : matches;
}

/** Whether a topic is about one of these terms, and does not merely know it. */
export const isTitledBy = (terms: readonly string[], { entry }: TopicMatch): boolean =>
  termsOf(entry.topic.question).some((term) => terms.includes(term));

export const isRare = (term: string): boolean =>
  topicIndex().entriesWith(term).length <= RARE_COUNT;

/** The best topic with a whole phrasing that takes in one of these terms, or a title with a rare one. */
export const findTopicOn = (
  terms: readonly string[],
  matches: readonly TopicMatch[],
): TopicMatch | undefined =>
  matches
    .slice(0, DETAIL_DEPTH)
    .find(({ filled }) => filled.flat().some((term) => terms.includes(term))) ??
  matches.slice(0, 1).find((match) => isTitledBy(terms.filter(isRare), match));
