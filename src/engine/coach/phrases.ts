import { stem } from './words';

const LONGEST_PHRASE = 5;

/** Every phrase of a list, as stems. Commas part the phrases, and `a/b` is either word. */
export function listPhrases(list: string): string[] {
  return list.split(',').flatMap((phrase) =>
    phrase
      .trim()
      .split(' ')
      .map((slot) => slot.split('/').map(stem))
      .reduce((starts, choices) =>
        starts.flatMap((start) => choices.map((choice) => `${start} ${choice}`)),
      ),
  );
}

/** Cuts stems into the longest known phrases, so "razor burn" is never read as "burn". */
export function splitPhrases(
  stems: readonly string[],
  known: ReadonlyMap<string, unknown>,
): string[] {
  const phrases: string[] = [];
  for (let at = 0; at < stems.length;) {
    const run = stems.slice(at, at + LONGEST_PHRASE);
    while (run.length > 1 && !known.has(run.join(' '))) run.pop();
    phrases.push(run.join(' '));
    at += run.length;
  }
  return phrases;
}
