import { LEANINGS, PLACES } from '@/data/coach/asking';
import { ASPECT_CUES } from '@/data/coach/aspects';
import { CARE } from '@/data/coach/care';
import { CONCEPTS } from '@/data/coach/concepts';
import { wordFor } from '@/data/coach/sentences';
import { ROUNDABOUT_NAMES } from '@/data/coach/styleWords';
import { PLAIN_WORDS, STOP_WORDS, SYNONYMS } from '@/data/coach/synonyms';
import { TOLD_CUES } from '@/data/coach/toldCues';
import { TOPIC_GROUPS } from '@/data/coach/topics';
import { pictureHim } from './him';
import { COLORS } from './reading/colors';
import { STYLE_NAMES } from './reading/styles';
import { createSpeller } from './speller';
import { wordsIn } from './words';

function listVocabulary(): string[] {
  const topics = TOPIC_GROUPS.flatMap((group) => group.topics);
  const anyone = pictureHim({});
  const cues = [
    ...Object.values({ ...ASPECT_CUES, ...LEANINGS }),
    ...[...PLACES, ...TOLD_CUES].map(([, pattern]) => pattern),
    ...ROUNDABOUT_NAMES.map(([pattern]) => pattern),
    ...Object.values(CARE).map(({ names }) => names),
    ...topics.flatMap(({ cue }) => cue ?? []),
  ];
  const texts = [
    ...topics.flatMap(({ question, asks, answer }) => [question, asks, wordFor(answer, anyone)]),
    ...cues.map(({ source }) => source.replace(/\\./g, ' ')),
    ...Object.entries(SYNONYMS).flat(),
    ...Object.values(CONCEPTS),
    ...STYLE_NAMES.keys(),
    ...COLORS.keys(),
    STOP_WORDS,
    PLAIN_WORDS,
  ];
  return wordsIn(texts.join().toLowerCase());
}

let mend: ((word: string) => string) | undefined;

/** Mends a typo against every word that an answer can be found by. */
export function mendWord(word: string): string {
  mend ??= createSpeller(listVocabulary());
  return mend(word);
}
