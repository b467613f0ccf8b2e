import { readFileSync, writeFileSync } from 'node:fs';

import subsetFont from 'subset-font';

const SOURCE =
  require.resolve('@expo-google-fonts/newsreader/400Regular_Italic/Newsreader_400Regular_Italic.ttf');
const ASCII = String.fromCharCode(...Array.from({ length: 95 }, (_, at) => 32 + at));
/** The copyright and the license. */
const NOTICES = [0, 13, 14];

/** The italic sets only the app's own English, so it needs a fraction of its letters. */
export async function writeQuoteFont(): Promise<void> {
  const font = await subsetFont(readFileSync(SOURCE), `${ASCII}\u00A0‘’“”–—·¼½¾⅛⅜⅝⅞`, {
    targetFormat: 'truetype',
    preserveNameIds: NOTICES,
  });
  writeFileSync('assets/quote-italic.ttf', font);
}
