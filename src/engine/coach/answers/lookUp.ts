import { ASPECTS } from '@/data/coach/aspects';
import { wordFor } from '@/data/coach/sentences';
import type { Facets, Him, Notes, Words } from '@/types/coachKnowledge';
import { parsePhrasings, termsOf } from '../terms';

// Looks among what is known of one subject for the part that a question is after.

export interface Found {
  text: string;
  /** The terms of the question that it accounts for. */
  terms: string[];
}

interface Mention extends Found {
  /** The passage that the text is from. */
  whole: string;
}

/** A sentence that needs the one before it. */
const LEANS_BACK = /^(It|That|They|Then|Either|The same|More often|For a stubborn)\b/;

const mostTerms = <One extends Found>(found: One[]): One | undefined =>
  found.sort((a, b) => b.terms.length - a.terms.length)[0];

export const textsOf = (facets: Facets): (Words | undefined)[] =>
  ASPECTS.map((aspect) => facets[aspect]).reverse();

export const sentencesOf = (words: Words | undefined, him: Him): string[] =>
  wordFor(words, him)?.split(/(?<=[.?]”?)\s+(?=[A-Z\d])/) ?? [];

/** The note with the longest phrasing that the line fills. */
export function findNote(notes: readonly Notes[], line: string, him: Him): Found | undefined {
  const asked = termsOf(line);
  return mostTerms(
    notes.flatMap(Object.entries<Words>).flatMap(([asks, words]) =>
      parsePhrasings(asks).flatMap((slots) => {
        const terms = new Set(
          slots.flatMap((slot) => slot.find((one) => asked.includes(one)) ?? []),
        );
        const text = terms.size > 0 && terms.size === slots.length && wordFor(words, him);
        return text ? { text, terms: [...terms] } : [];
      }),
    ),
  );
}

/** The sentence that has most of these terms, and a third at least, with those that go with it. */
export function findMention(
  texts: readonly (Words | undefined)[],
  terms: readonly string[],
  him: Him,
): Mention | undefined {
  const best = mostTerms(
    texts.flatMap((words) =>
      sentencesOf(words, him).map((sentence, at, all) => {
        const own = termsOf(sentence);
        const from = at > 0 && LEANS_BACK.test(sentence) ? at - 1 : at;
        return {
          text: all.slice(from, at + 2).join(' '),
          whole: all.join(' '),
          terms: terms.filter((term) => own.includes(term)),
        };
      }),
    ),
  );
  return best && best.terms.length >= Math.max(1, terms.length / 3) ? best : undefined;
}
