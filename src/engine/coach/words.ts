import { stemmer } from 'stemmer';
import { KEPT_WHOLE, SPELLINGS } from '@/data/coach/spellings';

/** Stands between clauses in a list of words. */
export const PAUSE = '.';

const MOST_REMEMBERED = 10_000;
const ORDINALS = ['first', 'second', 'third', 'fourth', 'fifth'];

const STANDARD = new Map(
  Object.entries(SPELLINGS).flatMap(([standard, forms]) =>
    forms.split(' ').map((form) => [form, standard.split(' ')] as const),
  ),
);

const UNSTEMMED = new Set(wordsIn(KEPT_WHOLE));

/** Works a word out once. It forgets at a limit, because the server reads strangers' text for months. */
export function remembering<Result>(work: (word: string) => Result): (word: string) => Result {
  const results = new Map<string, Result>();
  return (word) => {
    const known = results.get(word);
    if (known !== undefined) return known;
    if (results.size >= MOST_REMEMBERED) results.clear();
    const result = work(word);
    results.set(word, result);
    return result;
  };
}

export const stem = remembering((word) => (UNSTEMMED.has(word) ? word : stemmer(word)));

/** Lowercase words in their standard spelling, with numbers apart and a pause between clauses. */
export function splitWords(text: string): string[] {
  const plain = text
    .replace(/['‘’ʼ`´]/g, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]|['\u00ad\u200b-\u200d\u2060\ufeff]/g, '')
    .replace(/([a-z])\1{2,}/g, '$1$1')
    .replace(/\/ ?(100?)\b/g, ' out of $1')
    .replace(/\bmy self\b(?! (?:esteem|confidence|care|tan))/g, 'myself')
    .replace(/\bill (?=(?:be|never|just|do|end|make)\b)/g, 'i will ')
    .replace(/\b([1-5])(?:st|nd|rd|th)\b/g, (_, place) => ORDINALS[place - 1] ?? '')
    .replace(/#(?=\d)/g, ' number ')
    .replace(/\b1[/⁄]2\b/g, 'half')
    .replace(/%/g, ' percent ');
  const pieces = plain.match(/\b(?:b4|r8)\b|[a-z]+|\d+(?:\.\d+)?|[.,;?!\n]+/g) ?? [];
  return pieces.flatMap((piece) => (/\w/.test(piece) ? (STANDARD.get(piece) ?? piece) : PAUSE));
}

/** The words of a list in the Coach's own data, without its punctuation. */
export function wordsIn(list: string): string[] {
  return list.match(/[a-z]+/g) ?? [];
}

export function stemSet(list: string): Set<string> {
  return new Set(wordsIn(list).map(stem));
}

export function countWords(words: readonly string[]): Map<string, number> {
  const counts = new Map<string, number>();
  for (const word of words) counts.set(word, (counts.get(word) ?? 0) + 1);
  return counts;
}
