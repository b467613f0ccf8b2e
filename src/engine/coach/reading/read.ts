import {
  CARRYING_ON,
  COMPARING,
  LEANINGS,
  POINTING,
  POSTAMBLE,
  PREAMBLE,
  ZONE_CUES,
  type Leaning,
} from '@/data/coach/asking';
import { ASPECT_CUES } from '@/data/coach/aspects';
import { CARE, type CareId } from '@/data/coach/care';
import { FILLER_WORDS } from '@/data/coach/concepts/everyday';
import { TOLD_CUES } from '@/data/coach/toldCues';
import { isBeard } from '@/engine/guidance/catalog';
import type { Length } from '@/types/barberCard';
import type { Aspect, Zone } from '@/types/coachKnowledge';
import type { StyleId } from '@/types/styleIds';
import { readFeatures } from '../features';
import { mergeTold } from '../him';
import { isPlain, termsOf, toTerms } from '../terms';
import { mendWord } from '../vocabulary';
import { wordsIn, PAUSE, splitWords, stem } from '../words';
import { takeColors } from './colors';
import { takeLengths, tellLength } from './lengths';
import { createMarker, inOrder, TAKEN, type Marker } from './marker';
import { takePlaces, takeStyles, type StyleMentions } from './styles';

/** What the thread has been about, which decides what some words mean. */
export interface Setting {
  zone?: Zone | null;
  listed?: readonly StyleId[];
  isOfGuards?: boolean;
}

export interface Reading extends StyleMentions {
  /** As typed. */
  question: string;
  /** In standard spelling, with typos mended and no punctuation. */
  line: string;
  /** The zone that its own words name. */
  zone: Zone | null;
  careIds: CareId[];
  /** A care is named only by the zone of the thread, as "balm" is for a beard. */
  isNamedByZone: boolean;
  colors: string[];
  lengths: Length[];
  /** Places in the last list, as `Array.at` counts. */
  places: number[];
  told: string[];
  /** The terms that he told it in. */
  toldTerms: string[];
  aspects: Aspect[];
  leaning: Leaning | null;
  isComparing: boolean;
  /** "And for the beard?" */
  carriesOn: boolean;
  /** It says "it" or "those" before it has named anything. */
  pointsBack: boolean;
  /** It names something from outside grooming. */
  isForeign: boolean;
  /** The terms that none of the above accounts for. */
  rest: string[];
}

const FILLERS = new Set([PAUSE, ...wordsIn(FILLER_WORDS)]);
const CARE_IDS = Object.keys(CARE) as CareId[];

const keysOf = <Key extends string>(cues: Readonly<Record<Key, RegExp>>): Key[] =>
  Object.keys(cues) as Key[];

function takeCare(marker: Marker, zone: Zone | null | undefined): CareId[] {
  const take = (value: CareId, pattern?: RegExp): { index: number; value: CareId }[] =>
    pattern ? marker.take(pattern).map(({ index }) => ({ index, value })) : [];
  // Its zone goes first, so that shampoo for a beard is beard wash.
  const near = CARE_IDS.filter((id) => CARE[id].zone === zone);
  return inOrder([
    ...near.flatMap((id) => take(id, CARE[id].names)),
    ...near.flatMap((id) => take(id, CARE[id].inZone)),
    ...CARE_IDS.flatMap((id) => take(id, CARE[id].names)),
  ]);
}

function findZone(line: string, { styleIds: [first], classes }: StyleMentions): Zone | null {
  if (first) return isBeard(first) ? 'beard' : 'hair';
  const named = keysOf(ZONE_CUES).find((zone) => ZONE_CUES[zone].test(line));
  return named ?? (classes.length > 0 ? 'hair' : null);
}

export function readQuestion(question: string, setting: Setting = {}): Reading {
  const line = splitWords(question)
    .filter((word) => !FILLERS.has(word))
    .map(mendWord)
    .join(' ')
    .replace(PREAMBLE, '')
    .replace(POSTAMBLE, '');
  const marker = createMarker(line);

  const places = setting.isOfGuards ? [] : takePlaces(marker, setting.listed ?? []);
  const styles = takeStyles(marker);
  const lengths = takeLengths(marker, setting.isOfGuards ?? false);
  const zone = findZone(line, styles);
  const unnamed = marker.left();
  const careIds = takeCare(marker, zone ?? setting.zone);
  const colors =
    styles.styleIds.length + careIds.length > 0 ? [] : takeColors(marker, setting.zone === 'color');

  const pointer = POINTING.exec(marker.left());
  const before = marker.left().slice(0, pointer?.index);
  const hasNamed =
    before.includes(TAKEN) || Object.values(ZONE_CUES).some((one) => one.test(before));

  const told = TOLD_CUES.filter(([, pattern]) => pattern.test(unnamed));
  const leaning = keysOf(LEANINGS).find((one) => LEANINGS[one].test(unnamed)) ?? null;
  const toldWords = told.flatMap(([, pattern]) => marker.take(pattern).map(([words]) => words));
  const aspects = keysOf(ASPECT_CUES).filter((one) => marker.take(ASPECT_CUES[one]).length > 0);
  const left = marker
    .left()
    .split(' ')
    .filter((word) => word && !word.includes(TAKEN));

  return {
    question,
    line,
    zone,
    ...styles,
    careIds,
    isNamedByZone: !zone && careIds.some((id) => !CARE[id].names.test(line)),
    colors,
    lengths,
    places,
    told: mergeTold(
      tellLength(line, lengths, styles.worn),
      told.map(([one]) => one),
    ),
    toldTerms: termsOf(toldWords.join(' ')),
    aspects,
    leaning,
    isComparing: COMPARING.test(line),
    carriesOn: CARRYING_ON.test(line),
    pointsBack: pointer !== null && !hasNamed,
    isForeign: readFeatures(left.join(' ')).has('FOREIGN'),
    rest: toTerms(left.map(stem)).filter((term) => !isPlain(term)),
  };
}

export const isNaming = ({ styleIds, classes, careIds, colors, lengths }: Reading): boolean =>
  [styleIds, classes, careIds, colors, lengths].some((found) => found.length > 0);

export const asksAny = ({ aspects }: Reading, some: readonly Aspect[]): boolean =>
  aspects.some((aspect) => some.includes(aspect));
