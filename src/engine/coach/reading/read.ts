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
import { ASPECT_CUES, ASPECTS } from '@/data/coach/aspects';
import { CARE, CARE_IDS, type CareId } from '@/data/coach/care';
import { TOLD_CUES } from '@/data/coach/toldCues';
import { isBeard } from '@/engine/guidance/catalog';
import type { Length } from '@/types/barberCard';
import type { AnsweredIntent } from '@/types/coach';
import type { Aspect, Zone } from '@/types/coachKnowledge';
import type { StyleId } from '@/types/styleIds';
import { readFeatures } from '../features';
import { mergeTold } from '../him';
import { isPlain, termsOf, toTerms } from '../terms';
import { weighTopics, type TopicOdds } from '../topicOdds';
import { stem } from '../words';
import { readClauses, type Clause } from './clauses';
import { takeColors } from './colors';
import { takeLengths, tellLength } from './lengths';
import { createMarker, inOrder, TAKEN, type Marker } from './marker';
import { takePlaces, takeStyles, type StyleMentions } from './styles';

/** What the thread has been about, which decides what some words mean. */
export interface Setting {
  zone?: Zone | null;
  listed?: readonly StyleId[];
  isOfGuards?: boolean;
  intent?: AnsweredIntent;
  /** The words that a follow-up would leave unsaid. */
  before?: string;
}

export interface Reading extends StyleMentions {
  /** As typed. */
  question: string;
  /** In standard spelling, with typos mended and no punctuation. */
  line: string;
  /** The part of the line that asks, without the story around it. */
  asking: string;
  /** The zone that its own words name. */
  zone: Zone | null;
  /** What the thread is about, when it names no zone of its own. */
  carriedIntent: AnsweredIntent | undefined;
  /** Each topic's chance of being the answer. */
  odds: TopicOdds;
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
  /** It asks about something from outside grooming. */
  isForeign: boolean;
  /** The terms that none of the above accounts for. */
  rest: string[];
  /** Those of them that are in the part that asks. */
  restAsked: string[];
}

/** What a story may add to a question that asks something of its own. */
const OF_STORY: readonly Aspect[] = ['ask', 'fails', 'diy', 'suit'];
/** These say little until the story says what about. */
const OPEN: readonly Aspect[] = ['how', 'what', 'which', 'suit'];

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

/** The story and the question in a line, or in a copy of it with words crossed out. */
function part(line: string, clauses: readonly Clause[], skipped: number): [string, string] {
  let end = -skipped - 1;
  const pieces = clauses.map(({ text, isStory }) => {
    const start = end + 1;
    end = start + text.length;
    return { isStory, text: line.slice(Math.max(start, 0), Math.max(end, 0)) };
  });
  const join = (isOfStory: boolean): string =>
    pieces.flatMap(({ text, isStory }) => (text && isStory === isOfStory ? text : [])).join(' ');
  return [join(true), join(false).replace(PREAMBLE, '')];
}

function takeAspects(words: string): { aspects: Aspect[]; left: string; terms: string[] } {
  const marker = createMarker(words);
  const aspects = ASPECTS.filter((one) => words && marker.take(ASPECT_CUES[one]).length > 0);
  const left = marker
    .left()
    .split(' ')
    .filter((word) => word && !word.includes(TAKEN));
  const terms = toTerms(left.map(stem)).filter((term) => !isPlain(term));
  return { aspects, left: left.join(' '), terms };
}

/** "They make me shave daily, so how should I do it?" does not ask how often. */
function mergeAspects(asked: readonly Aspect[], told: readonly Aspect[]): Aspect[] {
  const isBare = asked.every((one) => one === 'suit');
  const isOpen = asked.every((one) => OPEN.includes(one));
  const added = told.filter((one) => isBare || (isOpen && OF_STORY.includes(one)));
  return ASPECTS.filter((one) => asked.includes(one) || added.includes(one));
}

function readWords(question: string, setting: Setting = {}): Omit<Reading, 'odds'> {
  const clauses = readClauses(question);
  const whole = clauses.map(({ text }) => text).join(' ');
  const skipped = PREAMBLE.exec(whole)?.[0].length ?? 0;
  const line = whole.slice(skipped).replace(POSTAMBLE, '');
  const marker = createMarker(line);

  const places = setting.isOfGuards ? [] : takePlaces(marker, setting.listed ?? []);
  const styles = takeStyles(marker);
  const lengths = takeLengths(marker, setting.isOfGuards ?? false);
  const zone = findZone(line, styles);
  const unnamed = marker.left();
  const careIds = takeCare(marker, zone ?? setting.zone);
  const colors =
    styles.styleIds.length + careIds.length > 0 ? [] : takeColors(marker, setting.zone);

  const pointer = POINTING.exec(marker.left());
  const before = marker.left().slice(0, pointer?.index);
  const hasNamed =
    before.includes(TAKEN) || Object.values(ZONE_CUES).some((one) => one.test(before));

  const told = TOLD_CUES.filter(([, pattern]) => pattern.test(unnamed));
  const leaning = keysOf(LEANINGS).find((one) => LEANINGS[one].test(unnamed)) ?? null;
  const toldWords = told.flatMap(([, pattern]) => marker.take(pattern).map(([words]) => words));
  const [storyLeft, askingLeft] = part(marker.left(), clauses, skipped);
  const [story, asked] = [takeAspects(storyLeft), takeAspects(askingLeft)];
  const isOfGrooming = zone !== null || careIds.length > 0;

  return {
    question,
    line,
    asking: part(line, clauses, skipped)[1],
    zone,
    carriedIntent: zone ? undefined : setting.intent,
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
    aspects: mergeAspects(asked.aspects, story.aspects),
    leaning,
    isComparing: COMPARING.test(line),
    carriesOn: CARRYING_ON.test(line),
    pointsBack: pointer !== null && !hasNamed,
    isForeign: readFeatures(`${isOfGrooming ? '' : story.left} ${asked.left}`).has('FOREIGN'),
    rest: [...story.terms, ...asked.terms],
    restAsked: asked.terms,
  };
}

export const readQuestion = (question: string, setting: Setting = {}): Reading => ({
  ...readWords(question, setting),
  odds: weighTopics(question, setting.before),
});

/** For a title, which needs no topic weighed. */
export const careIn = (title: string): CareId[] => readWords(title).careIds;

export const isNaming = ({ styleIds, classes, careIds, colors, lengths }: Reading): boolean =>
  [styleIds, classes, careIds, colors, lengths].some((found) => found.length > 0);

export const asksAny = ({ aspects }: Reading, some: readonly Aspect[]): boolean =>
  aspects.some((aspect) => some.includes(aspect));
