import { PLAIN_WORDS, STOP_WORDS, SYNONYMS, WEAK_WORDS } from '@/data/coach/synonyms';
import { splitPhrases } from './phrases';
import { wordsIn, PAUSE, remembering, splitWords, stem, stemSet } from './words';

const stemsOf = (phrase: string): string[] => phrase.trim().split(' ').map(stem);

const MEANINGS = new Map<string, string[]>([
  [PAUSE, []],
  ...wordsIn(STOP_WORDS).map((word): [string, string[]] => [stem(word), []]),
  ...Object.entries(SYNONYMS).flatMap(([word, others]) =>
    others.split(',').map((other): [string, string[]] => [stemsOf(other).join(' '), stemsOf(word)]),
  ),
]);

/** The stems that carry meaning, each in the word that the topics use for it. */
export function toTerms(stems: readonly string[]): string[] {
  return splitPhrases(stems, MEANINGS).flatMap((phrase) => MEANINGS.get(phrase) ?? phrase);
}

export const termsOf = (text: string): string[] => toTerms(splitWords(text).map(stem));

const PLAIN = stemSet(`${WEAK_WORDS} ${PLAIN_WORDS}`);

/** A plain term gives a question no subject of its own. */
export const isPlain = (term: string): boolean => PLAIN.has(term);

/** A way of asking, as slots. Any one of a slot's terms fills it. */
export type Phrasing = string[][];

const parseChoice = remembering((piece): Phrasing => [
  piece.split('/').flatMap((word) => toTerms([stem(word)]).slice(0, 1)),
]);

const parseWords = remembering((piece): Phrasing =>
  piece ? toTerms(stemsOf(piece)).map((term) => [term]) : [],
);

/** Commas part the phrasings, and `a/b` is either word. */
export const parsePhrasings = (list: string): Phrasing[] =>
  list.split(',').map((text) =>
    // The odd pieces are choices, and the even ones are the plain words between them.
    text
      .split(/(\S+\/\S+)/)
      .flatMap((piece, at) => (at % 2 === 1 ? parseChoice(piece) : parseWords(piece.trim()))),
  );
