import { CONCEPTS } from '@/data/coach/concepts';
import { FILLER_WORDS } from '@/data/coach/concepts/everyday';
import { GROOMING } from '@/data/coach/concepts/grooming';
import { CLINICAL_ENDINGS } from '@/data/coach/concepts/medicine';
import { listPhrases, splitPhrases } from './phrases';
import { createSpeller } from './speller';
import { wordsIn, PAUSE, splitWords, stem } from './words';

/** How many of the concepts that follow one are paired with it. */
const PAIR_REACH = 3;
/** Lengths are told apart in steps of this many words, up to the last step. */
const LENGTH = { step: 4, last: 4 };

/** Up to this length, a word one letter from another is more often a word than a typo. */
const LONGEST_LOOKALIKE = 6;

interface Lexicon {
  concepts: ReadonlyMap<string, readonly string[]>;
  fillers: ReadonlySet<string>;
  mend: (word: string) => string;
}

const lettersOf = (word: string): string => [...word].sort().join('');

/** Mends typos, but never "norse" into "noose". Mending into a grooming word can do no such harm. */
function createMender(): (word: string) => string {
  const grooming = wordsIn(Object.values(GROOMING).join());
  // Grooming words are listed twice, so they win when a typo is as near to a medical one.
  const mend = createSpeller([...wordsIn(Object.values(CONCEPTS).join()), ...grooming]);
  return (word) => {
    const meant = mend(word);
    if (meant === word || meant.length !== word.length || word.length > LONGEST_LOOKALIKE)
      return meant;
    return lettersOf(meant) === lettersOf(word) || grooming.includes(meant) ? meant : word;
  };
}

function buildLexicon(): Lexicon {
  const concepts = new Map<string, string[]>();
  for (const [concept, list] of Object.entries(CONCEPTS)) {
    for (const phrase of listPhrases(list)) {
      concepts.set(phrase, [...(concepts.get(phrase) ?? []), concept]);
    }
  }
  return {
    concepts,
    fillers: new Set(wordsIn(FILLER_WORDS)),
    mend: createMender(),
  };
}

function neighbors(tokens: readonly string[]): string[] {
  return [PAUSE, ...tokens].map((token, at) => `${token}_${tokens[at] ?? PAUSE}`);
}

function pairs(concepts: readonly string[]): string[] {
  return concepts.flatMap((first, at) =>
    concepts.slice(at + 1, at + 1 + PAIR_REACH).map((second) => `${first}+${second}`),
  );
}

let lexicon: Lexicon | undefined;

/**
 * What the classifiers see of a question: its length, its stems (`lip`), their concepts (`SWELL`), neighbors
 * (`my_lip`, `is_SWELL`) and concepts that follow closely on one another (`FACE+SWELL`).
 */
export function readFeatures(question: string): Set<string> {
  lexicon ??= buildLexicon();
  const { concepts, fillers, mend } = lexicon;
  const spell = (word: string): string => stem(mend(word));
  // Men type with and without punctuation, so it is no evidence of anything.
  const words = splitWords(question).filter((word) => word !== PAUSE && !fillers.has(word));
  const stems = words.map(spell);
  const phrases = splitPhrases(stems, concepts);
  const found = phrases.flatMap((phrase) => concepts.get(phrase) ?? []);
  if (words.some((word) => CLINICAL_ENDINGS.test(word) && !concepts.has(spell(word)))) {
    found.push('CLINICAL');
  }
  const outline = phrases.map(
    (phrase) => concepts.get(phrase)?.[0] ?? phrase.replace(/^\d.*/, '#'),
  );
  return new Set([
    `#${Math.min(Math.floor(stems.length / LENGTH.step), LENGTH.last)}`,
    ...stems,
    ...found,
    ...neighbors(stems),
    ...neighbors(outline),
    ...pairs(found),
  ]);
}
