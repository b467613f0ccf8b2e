import { OTHER_SUBJECTS } from '@/data/coach/subjects';
import type { TopicMatch } from './rank';
import { toTerms } from './terms';
import { topicIndex } from './topicIndex';
import { stemSet } from './words';

// One rare word that fills a phrasing scores about 5.
const STRONG_SCORE = 8;
const SURE_SCORE = 3.2;
const SURE_SHARE = 0.6;
/** The score times share that a question needs when it names no sure grooming subject. */
const LEAST_SUPPORT = { looseSubject: 0.9, noSubject: 2.1 };

const otherSubjects = stemSet(OTHER_SUBJECTS);

function isOffTopic({ score, share, shared }: TopicMatch, terms: readonly string[]): boolean {
  const { subjects, looseSubjects } = topicIndex();
  const named = terms.filter((term) => subjects.has(term));
  if (named.some((term) => !looseSubjects.has(term))) return false;

  const expected = score >= STRONG_SCORE ? shared : [];
  if (terms.some((term) => otherSubjects.has(term) && !expected.includes(term))) return true;
  return score * share < (named.length ? LEAST_SUPPORT.looseSubject : LEAST_SUPPORT.noSubject);
}

/** Whether the best match is good enough to answer with. */
export function judgeMatch(
  match: TopicMatch,
  stems: readonly string[],
): 'sure' | 'unsure' | 'offTopic' {
  if (isOffTopic(match, toTerms(stems))) return 'offTopic';
  return match.score >= SURE_SCORE || match.share >= SURE_SHARE ? 'sure' : 'unsure';
}
