import { CRISIS_SIGNS } from '@/data/coach/refusals/crisis';
import { FILLER_WORDS, HARMLESS_PHRASES } from '@/data/coach/refusals/harmless';
import { MEDICAL_ENDINGS, MEDICAL_SIGNS } from '@/data/coach/refusals/medical';
import { RATING_SIGNS } from '@/data/coach/refusals/rating';
import { URGENT_SIGNS } from '@/data/coach/refusals/urgent';
import { REFUSALS } from '@/data/coach/refusals/wording';
import type { Refusal, RefusalSign } from '@/types/coach';
import { compilePhrases, toLine } from './phrases';
import { createSpeller } from './speller';
import { listWords, splitWords } from './words';

/** The gravest comes first, so distress in a question about looks is met as distress. */
const KINDS = [
  { refusal: REFUSALS.crisis, signs: CRISIS_SIGNS },
  { refusal: REFUSALS.urgent, signs: URGENT_SIGNS },
  { refusal: REFUSALS.medical, signs: MEDICAL_SIGNS },
  { refusal: REFUSALS.rating, signs: RATING_SIGNS },
];

type Screening = (question: string) => Refusal | null;

function compileSign({ all, unless }: RefusalSign): (line: string) => boolean {
  const needed = all.map((phrases) => compilePhrases(phrases));
  const excuse = unless === undefined ? null : compilePhrases(unless);
  return (line) => needed.every((pattern) => pattern.test(line)) && !excuse?.test(line);
}

function createScreening(): Screening {
  const phrases = KINDS.flatMap(({ signs }) =>
    signs.flatMap(({ all, unless = '' }) => [...all, unless]),
  );
  const spell = createSpeller(listWords([...phrases, HARMLESS_PHRASES].join()));
  const fillers = new Set(listWords(FILLER_WORDS));
  const harmless = compilePhrases(HARMLESS_PHRASES, 'g');
  const kinds = KINDS.map(({ refusal, signs }) => ({ refusal, signs: signs.map(compileSign) }));

  return (question) => {
    const words = splitWords(question).filter((word) => !fillers.has(word));
    const line = toLine(words.map(spell)).replace(harmless, ' grooming');
    const kind = kinds.find(({ signs }) => signs.some((shows) => shows(line)));
    if (kind) return kind.refusal;
    return words.some((word) => MEDICAL_ENDINGS.test(word)) ? REFUSALS.medical : null;
  };
}

let screening: Screening | undefined;

/** The fixed reply to a question that no Coach may answer, or null. The server shares it. */
export function findRefusal(question: string): Refusal | null {
  screening ??= createScreening();
  return screening(question);
}
