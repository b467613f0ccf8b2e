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

/**
 * Reads stems as the longest known phrases, so "razor burn" is never read as "burn". Two phrases
 * may overlap: "is my last" gives both "is my" and "my last".
 */
export function splitPhrases(
  stems: readonly string[],
  known: ReadonlyMap<string, unknown>,
): string[] {
  let readUpTo = 0;
  return stems.flatMap((_, at) => {
    const run = stems.slice(at, at + LONGEST_PHRASE);
    while (run.length > 1 && !known.has(run.join(' '))) run.pop();
    if (at + run.length <= readUpTo) return [];
    readUpTo = at + run.length;
    return run.join(' ');
  });
}
