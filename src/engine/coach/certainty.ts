import { RELATED_WORDS } from '@/data/coach/relatedWords';
import { OTHER_SUBJECTS } from '@/data/coach/subjects';
import type { TopicMatch } from './rank';
import { toTerms } from './terms';
import { topicIndex } from './topicIndex';
import { stemSet } from './words';

// All on the scale of a match's score, where one rare word that fills a phrasing earns about 5.
const SURE_SCORE = 3.5;
const LEAST_EVIDENCE = 2.8;
const GROOMING_WORD_BONUS = 1.5;
/** The cost when the Coach knows none of the question's words. */
const UNKNOWN_WORDS_COST = 4;
/** A low score will do when the match covers this much of the question. */
const SURE_SHARE = 0.6;

const relatedWords = stemSet(Object.values(RELATED_WORDS).join());
const otherSubjects = stemSet(OTHER_SUBJECTS);

function isOffTopic({ score, share, shared }: TopicMatch, terms: readonly string[]): boolean {
  const { subjects, looseSubjects, known } = topicIndex();
  if (terms.some((term) => subjects.has(term) && !looseSubjects.has(term))) return false;

  const ours = new Set(terms.filter((term) => subjects.has(term) || relatedWords.has(term))).size;
  const foreign = terms.filter((term) => otherSubjects.has(term) && !shared.includes(term)).length;
  if (foreign > 0 && ours <= foreign) return true;
  const unknown = terms.filter((term) => !known.has(term)).length / terms.length;
  return (
    score * Math.sqrt(share) + ours * GROOMING_WORD_BONUS - unknown * UNKNOWN_WORDS_COST <
    LEAST_EVIDENCE
  );
}

/** Whether the best match is good enough to answer with. */
export function judgeMatch(
  match: TopicMatch,
  stems: readonly string[],
): 'sure' | 'unsure' | 'offTopic' {
  if (isOffTopic(match, toTerms(stems))) return 'offTopic';
  return match.score >= SURE_SCORE || match.share >= SURE_SHARE ? 'sure' : 'unsure';
}
