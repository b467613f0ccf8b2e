import { LOOSE_NAMES, ROUNDABOUT_NAMES } from '@/data/coach/styleWords';
import { STYLE_IDS, styleOf } from '@/engine/guidance/catalog';
import { FADE_HEIGHTS, FADE_KINDS, type Fade } from '@/types/barberCard';
import type { StyleId } from '@/types/styleIds';
import { splitWords } from '../words';
import { anyOf, createMarker, inOrder, squeeze, type Marker } from './marker';

export const STYLE_NAMES = new Map(
  Object.values(STYLE_IDS)
    .flat()
    .flatMap((id) => {
      const { name, otherNames } = styleOf(id);
      return [name, ...otherNames].map((one) => [splitWords(one).join(' '), id] as const);
    }),
);

const NAMED = anyOf(STYLE_NAMES.keys());
const BY_LETTERS = new Map([...STYLE_NAMES].map(([name, id]) => [squeeze(name), id]));
const WEARING =
  /\b(i have( got| had)?|i got|i had|currently|from|(?<!for )my|out( of)?)( an?)?( \w+)? $/;
const FADE =
  /\b((low|mid|medium|high) )?((skin|bald|drop|burst|temple|temp) )?(fade|taper)( fade)?\b/;
const ADDED_FADE = new RegExp(`(?<=\\b(with|and) (a )?)${FADE.source}`);

export interface StyleMentions {
  /** In the order of the question. */
  styleIds: StyleId[];
  /** What he calls the first of them. */
  calledIt: string;
  /** The one that he has today, when he names another as well. */
  worn: StyleId | null;
  /** A class of styles, such as "a fade". */
  classes: (readonly StyleId[])[];
  /** A fade that is no style's name, or one that he adds to a style. */
  fade: string | null;
}

export function parseFade(words: string): Fade {
  const has = (word: string): boolean => words.includes(word.slice(0, 4));
  const kind = FADE_KINDS.findLast((one) => one !== 'fade' && has(one)) ?? 'fade';
  const usual = kind === 'taper' || kind === 'temple' ? 'low' : 'mid';
  return {
    kind,
    height: FADE_HEIGHTS.find(has) ?? usual,
    shortest: has('skin') || has('bald') ? 'shaved' : { guard: 1 },
  };
}

function takeNames(marker: Marker): { index: number; words: string; value: StyleId }[] {
  return [
    ...marker.take(NAMED).flatMap(({ 0: words, 1: name = '', index }) => {
      const value = BY_LETTERS.get(squeeze(name));
      return value ? { index, words, value } : [];
    }),
    ...ROUNDABOUT_NAMES.flatMap(([pattern, value]) =>
      marker.take(pattern).map(({ 0: words, index }) => ({ index, words, value })),
    ),
  ];
}

/** The styles that any text names, such as an answer from Cloud. */
export const findStyles = (text: string): StyleId[] =>
  inOrder(takeNames(createMarker(splitWords(text).join(' '))));

export function takeStyles(marker: Marker): StyleMentions {
  const line = marker.left();
  const added = ADDED_FADE.exec(line);
  const isAdded = added && NAMED.test(line.slice(0, added.index)) && !line.includes('between');
  if (isAdded) marker.take(ADDED_FADE);

  const found = takeNames(marker);
  const named = inOrder(found);
  const today = found.find(({ index }) => WEARING.test(line.slice(0, index)));
  const worn = named.length > 1 && today ? today.value : null;
  return {
    styleIds: named.filter((id) => id !== worn),
    calledIt: found.find(({ value }) => value !== worn)?.words ?? '',
    worn,
    classes: LOOSE_NAMES.flatMap(([pattern, ids]) => (pattern.test(marker.left()) ? [ids] : [])),
    fade: (isAdded ? added : FADE.exec(marker.left()))?.[0] ?? null,
  };
}
