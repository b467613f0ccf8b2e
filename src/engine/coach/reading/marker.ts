/** Stands where words have been taken, so that a cue may still reach across them. */
export const TAKEN = '_';

/** A line whose words are crossed out as they are understood. */
export interface Marker {
  /** Crosses out every match, and gives them in order. */
  take(pattern: RegExp): RegExpExecArray[];
  left(): string;
}

const everywhere = new WeakMap<RegExp, RegExp>();

export function findAll(pattern: RegExp, line: string): RegExpExecArray[] {
  if (!pattern.test(line)) return [];
  const global = everywhere.get(pattern) ?? new RegExp(pattern, 'g');
  everywhere.set(pattern, global);
  return [...line.matchAll(global)];
}

export function createMarker(line: string): Marker {
  let left = line;
  return {
    take(pattern) {
      const matches = findAll(pattern, left);
      for (const { 0: words, index } of matches)
        left =
          left.slice(0, index) +
          words.replace(/.(?!$)|\S/g, TAKEN) +
          left.slice(index + words.length);
      return matches;
    },
    left: () => left,
  };
}

/** What was found, in the order of the line, each once. */
export const inOrder = <Found>(found: { index: number; value: Found }[]): Found[] => [
  ...new Set(found.sort((a, b) => a.index - b.index).map(({ value }) => value)),
];

/** One pattern for many names, which tries the longest first and lets spaces and plurals go. */
export function anyOf(names: Iterable<string>): RegExp {
  const sources = [...names]
    .sort((a, b) => b.length - a.length)
    .map((name) => name.replace(/ /g, ' ?'));
  return new RegExp(`\\b(${sources.join('|')})s?\\b`);
}

export const squeeze = (name: string): string => name.replace(/ /g, '');
