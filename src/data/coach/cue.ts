/**
 * Whole words to look for in a question, once it is in lowercase standard spelling with no
 * punctuation. It is a regular expression that may run over several lines.
 */
export const cue = (parts: TemplateStringsArray, ...inserts: string[]): RegExp =>
  new RegExp(`\\b(?:${String.raw(parts, ...inserts).replace(/\s*\n\s*/g, '')})\\b`);
