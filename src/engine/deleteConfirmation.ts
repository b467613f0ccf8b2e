export const DELETE_WORD = 'DELETE';

/** Any case will do, and so will the spaces, quotes and full stop that a keyboard adds. */
export const confirmsDeletion = (typed: string): boolean =>
  typed
    .normalize('NFKC')
    .replace(/^[\s"'“‘\u200b]+|[\s"'”’.!\u200b]+$/g, '')
    .toUpperCase() === DELETE_WORD;
