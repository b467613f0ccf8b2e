import { CRISIS_SIGNS } from '@/data/coach/refusals/crisis';
import { FILLER_WORDS, GROOMING_TALK, HARMLESS_PHRASES } from '@/data/coach/refusals/harmless';
import { MEDICAL_SIGNS } from '@/data/coach/refusals/medical';
import { MEDICAL_ENDINGS } from '@/data/coach/refusals/medicalTerms';
import { RATING_SIGNS } from '@/data/coach/refusals/rating';
import { URGENT_SIGNS } from '@/data/coach/refusals/urgent';
import { REFUSALS } from '@/data/coach/refusals/wording';
import type { Refusal, RefusalSign } from '@/types/coach';
import { compilePhrases, toLine } from './phrases';
import { createSpeller } from './speller';
import { listWords, splitWords, stem } from './words';

/** The gravest comes first, so distress in a question about looks is met as distress. */
const KINDS = [
  { refusal: REFUSALS.crisis, signs: CRISIS_SIGNS },
  { refusal: REFUSALS.urgent, signs: URGENT_SIGNS },
  { refusal: REFUSALS.medical, signs: MEDICAL_SIGNS },
  { refusal: REFUSALS.rating, signs: RATING_SIGNS },
];

type Screening = (question: string) => Refusal | null;

interface Reading {
  whole: string;
  /** Usually the part that asks, so words in the story before it do not excuse it. */
  lastSentence: string;
  isGroomingTalk: boolean;
}

function compileSign({ all, unless, isHint }: RefusalSign): (reading: Reading) => boolean {
  const needed = all.map((phrases) => compilePhrases(phrases));
  const excuse = unless === undefined ? null : compilePhrases(unless);
  const shows = (line: string): boolean =>
    needed.every((pattern) => pattern.test(line)) && !excuse?.test(line);
  return ({ whole, lastSentence, isGroomingTalk }) =>
    isHint ? !isGroomingTalk && shows(whole) : shows(whole) || shows(lastSentence);
}

function createScreening(): Screening {
  const phrases = KINDS.flatMap(({ signs }) =>
    signs.flatMap(({ all, unless = '' }) => [...all, unless]),
  );
  const spell = createSpeller(listWords([...phrases, HARMLESS_PHRASES, GROOMING_TALK].join()));
  const fillers = new Set(listWords(FILLER_WORDS));
  const harmless = compilePhrases(HARMLESS_PHRASES, 'g');
  const groomingTalk = compilePhrases(GROOMING_TALK);
  const kinds = KINDS.map(({ refusal, signs }) => ({ refusal, signs: signs.map(compileSign) }));

  function read(text: string): string {
    const words = splitWords(text).filter((word) => !fillers.has(word));
    return toLine(words.map(spell)).replace(harmless, ` ${stem('grooming')}`);
  }

  return (question) => {
    const whole = read(question);
    const lastSentence = read(
      question
        .trim()
        .split(/[.?!]\s+|\n/)
        .at(-1) ?? '',
    );
    const reading = { whole, lastSentence, isGroomingTalk: groomingTalk.test(whole) };
    const kind = kinds.find(({ signs }) => signs.some((shows) => shows(reading)));
    if (kind) return kind.refusal;
    return splitWords(question).some((word) => MEDICAL_ENDINGS.test(word))
      ? REFUSALS.medical
      : null;
  };
}

let screening: Screening | undefined;

/** The fixed reply to a question that no Coach may answer, or null. The server shares it. */
export function findRefusal(question: string): Refusal | null {
  screening ??= createScreening();
  return screening(question);
}
