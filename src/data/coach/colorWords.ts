import type { swatches } from '../palettes/swatches';
import { cue } from './cue';

export type SwatchId = keyof typeof swatches;

/** What men call colors, beside the swatches' own names, with the swatches that each may mean. */
// prettier-ignore
export const COLOR_WORDS: Readonly<Record<string, readonly SwatchId[]>> = {
  navy: ['navy', 'warmNavy'],
  'navy blue': ['navy', 'warmNavy'],
  'dark blue': ['navy', 'warmNavy', 'sapphire'],
  'light blue': ['skyBlue', 'iceBlue', 'cornflower'],
  'baby blue': ['skyBlue', 'iceBlue'],
  'pale blue': ['skyBlue', 'iceBlue'],
  'royal blue': ['cobalt', 'sapphire'],
  blue: ['navy', 'warmNavy', 'denim', 'skyBlue', 'cobalt', 'sapphire', 'cornflower', 'iceBlue', 'petrol'],
  teal: ['deepTeal', 'softTeal', 'petrol'],
  mint: ['seaGlass', 'eucalyptus'],
  'olive green': ['olive'],
  'army green': ['olive'],
  'sage green': ['sage'],
  'forest green': ['forest', 'pine'],
  'dark green': ['forest', 'pine'],
  green: ['forest', 'pine', 'emerald', 'olive', 'sage', 'jade', 'leafGreen', 'eucalyptus'],
  white: ['brightWhite', 'softWhite'],
  'off white': ['softWhite', 'ivory', 'cream'],
  gray: ['midGray', 'charcoal', 'pearlGray', 'slate'],
  'light gray': ['pearlGray'],
  'dark gray': ['charcoal'],
  'charcoal gray': ['charcoal'],
  brown: ['cocoa', 'chocolate', 'cognac'],
  tan: ['camel', 'cognac'],
  beige: ['sand', 'oatmeal', 'stone'],
  khaki: ['sand', 'stone'],
  red: ['trueRed', 'tomato', 'brick', 'raspberry', 'burgundy', 'oxblood'],
  maroon: ['burgundy', 'oxblood'],
  pink: ['dustyRose', 'icePink', 'coral', 'raspberry', 'fuchsia'],
  salmon: ['coral', 'peach'],
  purple: ['plum', 'royalPurple', 'lavender'],
  lilac: ['lavender'],
  orange: ['burntOrange', 'terracotta', 'rust', 'peach'],
  yellow: ['butter', 'mustard', 'saffron'],
  'earth tones': ['olive', 'camel', 'rust', 'terracotta', 'chocolate', 'cognac', 'cocoa', 'taupe', 'sand', 'sage'],
  pastels: ['skyBlue', 'icePink', 'lavender', 'iceBlue', 'seaGlass', 'peach', 'butter', 'dustyRose'],
  'jewel tones': ['emerald', 'sapphire', 'royalPurple', 'plum', 'burgundy', 'deepTeal', 'jade'],
  'bright colors': ['cobalt', 'trueRed', 'tomato', 'coral', 'turquoise', 'saffron', 'emerald', 'fuchsia', 'jade', 'cornflower', 'mustard'],
  'dark colors': ['navy', 'warmNavy', 'charcoal', 'black', 'chocolate', 'forest', 'pine', 'burgundy', 'oxblood'],
};

/** A color word in one of these is not about clothes. */
export const NOT_CLOTHES = cue`
  hairs?|(hair)?cut|beard|mustache|stubble|dye|temples|bumps?|spots?|dots|flakes|cast|razor|shav\w+|
  sunscreen|eyes|shoes|boots|belt|frames|(black|white|brown) (guys?|man|men)|
  (olive|brown|black|tan|red|white|gray) (skin|face|neck)|
  (skin|face|neck|cheeks|nose) (is|are|gets?|goes|looks)|(going|gone|goes|turning|turns) (\w+ ){0,2}(gray|yellow|orange)|
  (fake|self|a|to|i) tan$`;

export const CLOTHES = cue`
  wear(ing)?|shirts?|tees?|tops?|jackets?|coats?|blazers?|suit|ties?|sweaters?|jumpers?|hoodies?|
  polos?|knits?|scarf|clothes|outfits?|colors?|shades?|palette|wardrobe|chinos|trousers|pants|
  wash me out`;

export const PAIRING = cue`
  (go|goes|pair|pairs|wear|put|works?) (\w+ ){0,2}with(?! my (skin|face|color))|match(es)?|together|
  combine|^with what|(with|under|over) (it|that)`;

export const WANTS_OTHER_COLORS = cue`instead|better than|else|washe[ds] (me )?out`;
