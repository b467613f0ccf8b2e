import { COMPARING, PLACES, THE_MIDDLE_ONE } from '@/data/coach/asking';
import { LOOSE_NAMES, NOT_A_NAME, ROUNDABOUT_NAMES } from '@/data/coach/styleWords';
import { kindOf, STYLE_IDS, styleOf } from '@/engine/guidance/catalog';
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

const NAMED = new RegExp(`(?!${NOT_A_NAME.source})${anyOf(STYLE_NAMES.keys()).source}`);
const BY_LETTERS = new Map([...STYLE_NAMES].map(([name, id]) => [squeeze(name), id]));
const WEARING =
  /\b(i have( got| had)?|i got|i had|currently|(?<!differ\w* )from|on|rocking|got|(?<!for )my|out( of)?)( an?)?( \w+)? $/;
const COMMON_WORD =
  /^(cut|beard|hair|top|back|sides?|and|short|long|head|shave|skin|line|part|up|full|light|natural|mustache)$/;
const SHARED_NOUN =
  /\b(light|heavy|textured|french|curly|tapered|rounded|short|side|middle)(?= (?:or|and|versus) (?:an? |the )?\w+ (\w+))/;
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

interface Name {
  index: number;
  words: string;
  value: StyleId;
}

/** "Light or heavy stubble" names two styles with one noun. */
function takeShortName(marker: Marker): Name[] {
  const [, first, noun] = SHARED_NOUN.exec(marker.left()) ?? [];
  const words = `${first} ${noun}`;
  const value = STYLE_NAMES.get(words);
  return value ? marker.take(SHARED_NOUN).map(({ index }) => ({ index, words, value })) : [];
}

function takeNames(marker: Marker): Name[] {
  return [
    ...takeShortName(marker),
    ...marker.take(NAMED).flatMap((match) => {
      const { 0: words, index } = match;
      const value = BY_LETTERS.get(squeeze(match.at(-1) ?? ''));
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

/** "The second one", or "the circle one" where only one style of the list has that word. */
export function takePlaces(marker: Marker, listed: readonly StyleId[]): number[] {
  const names = listed.map((id) => splitWords(styleOf(id).name));
  const byWord = names.flatMap((words, place) =>
    words
      .filter((word) => marker.left().includes(`the ${word}`))
      .filter(
        (word) =>
          !COMMON_WORD.test(word) && names.filter((name) => name.includes(word)).length === 1,
      )
      .filter(
        (word) =>
          !new RegExp(`\\bthe (?=${word} )${NAMED.source}`)
            .exec(marker.left())?.[0]
            .includes(`${word} `),
      )
      .map((word) => [place, new RegExp(`\\bthe ${word}( one)?\\b`)] as const),
  );
  const isCounting = listed.length > 0 || / one\b/.test(marker.left());
  return inOrder(
    [
      ...(isCounting ? PLACES : []),
      [Math.floor(listed.length / 2), THE_MIDDLE_ONE] as const,
      ...byWord,
    ].flatMap(([value, pattern]) => marker.take(pattern).map(({ index }) => ({ index, value }))),
  );
}

/** "A burst fade mullet" is one style, and a kind of mullet. */
const describes = ({ index, words, value }: Name, next: Name): boolean =>
  next.index === index + words.length + 1 && kindOf(value) === kindOf(next.value);

export function takeStyles(marker: Marker): StyleMentions {
  const line = marker.left();
  const added = ADDED_FADE.exec(line);
  const cut = NAMED.exec(line);
  const isAfterCut = cut !== null && added !== null && cut.index + cut[0].length < added.index;
  const isAdded =
    added && (isAfterCut || /^(and |what about )?with\b/.test(line)) && !line.includes('between');
  if (isAdded) marker.take(ADDED_FADE);

  const found = takeNames(marker).filter(
    (name, _, all) =>
      all.length > 2 || COMPARING.test(line) || !all.some((next) => describes(name, next)),
  );
  const named = inOrder(found);
  const today = found.find(
    ({ index, words }) =>
      WEARING.test(line.slice(0, index)) ||
      /^ (right now|(cut )?(out )?into)\b/.test(line.slice(index + words.length)),
  );
  const worn =
    today &&
    (named.length > 1 ||
      (/\bfrom (an? )?$/.test(line.slice(0, today.index)) && !COMPARING.test(line)))
      ? today.value
      : null;
  return {
    styleIds: named.filter((id) => id !== worn),
    calledIt: found.find(({ value }) => value !== worn)?.words ?? '',
    worn,
    classes: LOOSE_NAMES.flatMap(([pattern, ids]) => (pattern.test(marker.left()) ? [ids] : [])),
    fade: (isAdded ? added : FADE.exec(marker.left()))?.[0] ?? null,
  };
}
