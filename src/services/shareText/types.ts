/** Says how the text left: through the share sheet, or by the clipboard. */
export type ShareText = (text: string) => Promise<'shared' | 'copied'>;
