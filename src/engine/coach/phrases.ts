import { stem } from './words';

const MARKS = new Map([
  ['*', '(?: \\w+){0,3}'],
  ['.', ' \\.'],
]);

function slotPattern(slot: string): string {
  if (slot.startsWith('!')) return `(?!${slotPattern(slot.slice(1))} )`;
  const choices = slot.split('/').map((word) => (word === '#' ? '\\d[\\d.]*' : stem(word)));
  return MARKS.get(slot) ?? ` (?:${choices.join('|')})`;
}

/** A pattern that finds any of the phrases in a line made by `toLine`. */
export function compilePhrases(phrases: string, flags?: string): RegExp {
  const patterns = phrases
    .split(',')
    .map((phrase) => phrase.trim().split(/\s+/).map(slotPattern).join(''));
  return new RegExp(`(?:${patterns.join('|')})(?= )`, flags);
}

export function toLine(stems: readonly string[]): string {
  return ` . ${stems.join(' ')} . `;
}
