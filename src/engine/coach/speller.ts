import SearchableMap from 'minisearch/SearchableMap';
import { ORDINARY_WORDS } from '@/data/coach/ordinaryWords';
import { countWords, wordsIn, remembering, stem } from './words';

function slipsAllowed(word: string): number {
  if (word.length >= 9) return 3;
  return word.length >= 6 ? 2 : 1;
}

/** The word with two neighbors swapped, or with a doubled letter typed once. */
function fingerSlips(word: string): string[] {
  return Array.from(word.slice(1), (next, at) => {
    const letter = word.charAt(at);
    return word.slice(0, at) + next + (letter === next ? '' : letter) + word.slice(at + 2);
  });
}

/** What is left of a word that is spelled by ear: "exzema" and "eczema" come out alike. */
function sound(word: string): string {
  return word
    .replace(/ph/g, 'f')
    .replace(/^k/, 'c')
    .replace(/\B[ckqsxz]+/g, 's')
    .replace(/\B[aeiouyh]/g, '')
    .replace(/(.)\1+/g, '$1');
}

/** Many unrelated words share an ending, so it is no evidence that two words are one. */
function rootLength(word: string): number {
  return word.replace(/(ing|ed|[st]ions?|s)$/, '').length;
}

function isLikelySlip(typed: string, meant: string, distance: number): boolean {
  const length = rootLength(meant);
  if (sound(typed) === sound(meant) && length >= Math.max(5, 2 + 2 * distance)) return true;
  if (typed[0] !== meant[0]) return distance === 1 && length >= 7;
  if (distance === 1) return length >= (meant.length > typed.length ? 4 : 5);
  return distance === 2 && length >= 9;
}

/**
 * Makes a function that mends a typo against the vocabulary.
 * Between two equally near words, the one that the vocabulary lists more often wins.
 */
export function createSpeller(vocabulary: readonly string[]): (word: string) => string {
  const tally = countWords(vocabulary);
  const realWords = [...tally.keys(), ...wordsIn(ORDINARY_WORDS)];
  // Stemming every word, or building the tree, would hold up a first question that needs neither.
  const stemsFrom = remembering(
    (letter) => new Set(realWords.filter((word) => word.startsWith(letter)).map(stem)),
  );
  const isKnown = (word: string): boolean =>
    tally.has(word) || stemsFrom(word.charAt(0)).has(stem(word));
  let counts: SearchableMap<number> | undefined;

  function mend(word: string): string {
    const slip = fingerSlips(word).find((candidate) =>
      candidate.length >= 6 ? isKnown(candidate) : tally.has(candidate),
    );
    if (slip || word.length < 4) return slip ?? word;
    counts ??= SearchableMap.from<number>(tally);
    const [nearest] = [...counts.fuzzyGet(word, slipsAllowed(word))]
      .filter(([meant, [, distance]]) => isLikelySlip(word, meant, distance))
      .sort(
        ([, [countA, distanceA]], [, [countB, distanceB]]) =>
          distanceA - distanceB || countB - countA,
      );
    return nearest?.[0] ?? word;
  }

  return remembering((word) => (!/^[a-z]{3,24}$/.test(word) || isKnown(word) ? word : mend(word)));
}
