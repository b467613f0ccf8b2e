/** Typed text as it is saved: on one line, with single spaces. */
export const tidyLine = (typed: string): string =>
  typed
    .normalize('NFC')
    .replace(/[\s\p{Cc}\u200B]+/gu, ' ')
    .trim();

/** Counts code points, as SQLite does, so an emoji is not two characters. */
export const tidyLength = (typed: string): number => Array.from(tidyLine(typed)).length;
