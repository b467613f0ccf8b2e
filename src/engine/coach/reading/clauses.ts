import { ASKS_FROM, OPENS_ASKING, PREAMBLE } from '@/data/coach/asking';
import { FILLER_WORDS } from '@/data/coach/concepts/everyday';
import { mendWord } from '../vocabulary';
import { PAUSE, splitWords, wordsIn } from '../words';

/** A fragment as short as "wet or dry" is part of the question. */
const SHORTEST_STORY = 4;
const FILLERS = new Set(wordsIn(FILLER_WORDS));

export interface Clause {
  /** In standard spelling, with typos mended. */
  text: string;
  /** It only sets the scene for what another clause asks. */
  isStory: boolean;
}

const isAsking = (text: string): boolean => OPENS_ASKING.test(text.replace(PREAMBLE, ''));

/** Men run the story into the question: "forehead is shiny by noon what do i do". */
function splitRunOn(text: string): string[] {
  const at = isAsking(text) ? -1 : text.search(ASKS_FROM);
  return at > 0 ? [text.slice(0, at - 1), text.slice(at)] : [text];
}

export function readClauses(question: string): Clause[] {
  const texts = splitWords(question)
    .filter((word) => !FILLERS.has(word))
    .map(mendWord)
    .join(' ')
    .split(new RegExp(`(?<!\\d)\\${PAUSE}`))
    .flatMap((text) => (text.trim() ? splitRunOn(text.trim()) : []));
  const hasAsking = texts.some(isAsking);
  return texts.map((text) => ({
    text,
    isStory: hasAsking && !isAsking(text) && text.split(' ').length >= SHORTEST_STORY,
  }));
}
