export const capitalize = (text: string): string => text.charAt(0).toUpperCase() + text.slice(1);

export const uncapitalize = (text: string): string => text.charAt(0).toLowerCase() + text.slice(1);

/** "1 day" or "3 days". */
export const counting = (count: number, noun: string): string =>
  `${count} ${noun}${count === 1 ? '' : 's'}`;

/** "Cheeks, chin and mustache". */
export const listWords = (words: readonly string[], last: 'and' | 'or'): string =>
  [words.slice(0, -1).join(', '), words.at(-1)].filter(Boolean).join(` ${last} `);

/** Makes a sentence of each clause that is there. */
export const toSentences = (...clauses: (string | false | null | undefined)[]): string =>
  clauses.flatMap((clause) => (clause ? `${capitalize(clause)}.` : [])).join(' ');
