import { STOP_WORDS, SYNONYMS } from '@/data/coach/synonyms';
import { listWords, PAUSE, stem } from './words';

const LONGEST_SYNONYM = 4;

const stemsOf = (phrase: string): string[] => phrase.trim().split(' ').map(stem);

const MEANINGS = new Map<string, string[]>([
  [PAUSE, []],
  ...listWords(STOP_WORDS).map((word): [string, string[]] => [stem(word), []]),
  ...Object.entries(SYNONYMS).flatMap(([word, others]) =>
    others.split(',').map((other): [string, string[]] => [stemsOf(other).join(' '), stemsOf(word)]),
  ),
]);

/** The stems that carry meaning, each in the word that the topics use for it. */
export function toTerms(stems: readonly string[]): string[] {
  const terms: string[] = [];
  for (let at = 0; at < stems.length;) {
    let length = Math.min(LONGEST_SYNONYM, stems.length - at);
    const run = (): string => stems.slice(at, at + length).join(' ');
    while (length > 1 && !MEANINGS.has(run())) length -= 1;
    terms.push(...(MEANINGS.get(run()) ?? [run()]));
    at += length;
  }
  return terms;
}

/** A way of asking, as slots. Any one of a slot's terms fills it. */
export type Phrasing = string[][];

export function parsePhrasing(text: string): Phrasing {
  // The odd pieces are choices, and the even ones are the plain words between them.
  return text.split(/(\S+\/\S+)/).flatMap((piece, at) => {
    if (at % 2 === 1)
      return [piece.split('/').flatMap((word) => toTerms([stem(word)]).slice(0, 1))];
    return piece.trim() ? toTerms(stemsOf(piece)).map((term) => [term]) : [];
  });
}
