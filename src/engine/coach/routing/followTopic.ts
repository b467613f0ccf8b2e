import { ANSWER_SIGNS } from '@/data/coach/aspects';
import { AS_OBJECT } from '@/data/coach/asking';
import { CARE, CARE_IDS, type CareId } from '@/data/coach/care';
import { PAIRING } from '@/data/coach/colorWords';
import { NO_MORE } from '@/data/coach/fallbacks';
import { paragraphs, wordFor } from '@/data/coach/sentences';
import type { Aspect, Facets, Him, Words } from '@/types/coachKnowledge';
import { answerCare, facetsOf, tellFacets } from '../answers/care';
import { answerColors } from '../answers/colors';
import type { Draft } from '../answers/draft';
import { findMention, sentencesOf, textsOf } from '../answers/lookUp';
import { STYLE_FACTS } from '../answers/styleFacts';
import { answerTopic, tellMore } from '../answers/topic';
import { isTitledBy } from '../choose';
import { asksAny, type Reading } from '../reading/read';
import { isPlain, termsOf } from '../terms';
import { splitWords } from '../words';
import type { InThread } from './asked';
import type { Rule } from './rules';
import {
  aspectsOf,
  careOf,
  countFilled,
  findDetail,
  idsOf,
  stylesOf,
  topicOf,
  zoneOf,
} from './thread';

// Follow-ups to a written answer, a product or a color.

/** These have one plain answer, whatever else he says beside them. */
export const MEASURED: readonly Aspect[] = ['often', 'lasts', 'amount', 'time', 'fails'];
/** The last answer has already told him these. */
const ALREADY_TOLD: readonly Aspect[] = ['what', 'how', 'which', 'suit'];

/** The last answer, as it would be given now. */
export function repeat({ reading, memory, him }: InThread): Draft | null {
  const [colors, placed] = [idsOf(memory, 'color'), topicOf(memory)];
  if (colors.length > 0) return answerColors(colors, reading.line, him);
  const last = placed
    ? answerTopic(placed, him)
    : answerCare(careOf(memory), reading.told.length > 0 ? aspectsOf(memory) : [], him);
  return last && { ...last, subject: memory.subject };
}

/** The last answer, or how the last style is worn. */
export function lastText(asked: InThread): string {
  const [style] = stylesOf(asked.memory);
  return (style ? STYLE_FACTS.which?.(style, asked.him) : repeat(asked)?.text) ?? '';
}

/** The products that it names, unless a style's own words answer him. */
export function careNamedIn(asked: InThread): CareId[] {
  const { memory, reading, him } = asked;
  const text = lastText(asked);
  if (!memory.topic && stylesOf(memory).length > 0 && findMention([text], reading.rest, him))
    return [];
  const line = splitWords(text).join(' ');
  return CARE_IDS.filter((id) => CARE[id].names.test(line));
}

export function facetsIn({ memory }: InThread): Facets {
  const { topic, group } = topicOf(memory) ?? {};
  return Object.assign({}, group?.more, ...careOf(memory).slice(0, 1).map(facetsOf), topic?.more);
}

/** "Before or after oil?" names another product, and still asks about the last subject. */
export const besideCare: Rule<InThread> = (asked) => {
  const { reading, memory, him } = asked;
  const { careIds, aspects, pointsBack, styleIds, rest, line } = reading;
  const [id, another] = careIds;
  const isOfItself = aspects.some((one) => !['when', 'need', 'suit'].includes(one));
  const isChoosing = reading.isComparing && !aspects.includes('when');
  if (!id || another || isOfItself || isChoosing || styleIds.length > 0 || rest.length > 1)
    return null;
  const last = careOf(memory).includes(id) ? null : repeat(asked);
  if (!last) return null;

  const isObject = pointsBack || AS_OBJECT.test(line);
  const { topic } = topicOf(memory) ?? {};
  const facets = facetsIn(asked);
  const texts = isObject
    ? [facets.when, last.text, ...textsOf(facets)]
    : [topic?.answer, ...textsOf(topic?.more ?? {})];
  const mention = texts
    .flatMap((words) => sentencesOf(words, him))
    .find((sentence) => CARE[id].names.test(sentence.toLowerCase()));
  if (!mention) return null;
  const isOfSubject = isObject
    ? !aspects.includes('need')
    : CARE[id].zone === 'hair' && zoneOf(memory) === 'beard';
  const own = isOfSubject ? null : answerCare([id], aspects.length > 0 ? aspects : ['need'], him);
  return { ...(own ?? last), topic: last.topic, text: paragraphs(own?.text, mention) };
};

/** A passage that bears the signs of an answer to what he asks, as "weeks" does to "how long?" */
export function findSigned(
  { aspects }: Reading,
  texts: (Words | undefined)[],
  him: Him,
): string | undefined {
  return texts
    .map((words) => wordFor(words, him) ?? '')
    .find((text) => aspects.some((one) => ANSWER_SIGNS[one]?.test(text.toLowerCase())));
}

/** What is known of the last subject comes before a topic that merely shares a word with him. */
export const ofTopic: Rule<InThread> = (asked) => {
  const { reading, memory, him } = asked;
  const { aspects, rest, told, toldTerms, line } = reading;
  const last = repeat(asked);
  if (!last) return null;
  if (memory.subject?.kind === 'color' && PAIRING.test(line)) return last;
  const tell = (text: string): Draft => ({ ...last, text, aspect: aspects[0] ?? last.aspect });

  const topic = topicOf(memory)?.topic;
  const careIds = careOf(memory);
  const facets = facetsIn(asked);
  const foreseen = tellMore(topic, aspects.slice(0, 1), him);
  const facet =
    foreseen ||
    (careIds.length > 1
      ? answerCare(careIds, aspects, him)?.text
      : tellFacets(facets, aspects, him));
  const terms =
    facet || rest.length > 0
      ? [...rest, ...toldTerms]
      : termsOf(line).filter((term) => !isPlain(term));
  if (facet && (terms.length === 0 || asksAny(reading, MEASURED))) return tell(facet);

  const found = findDetail(reading, terms, memory);
  const other = found?.entry.topic === topic ? undefined : found;
  const recalled = findMention([facet, last.text, ...textsOf(topic?.more ?? {})], terms, him);
  const lead = countFilled(terms, other) - (recalled?.terms.length ?? 0);
  if (other && (lead > 0 || (lead === 0 && isTitledBy(rest, other))))
    return answerTopic(other.entry, him, aspects);
  if (facet && (foreseen || recalled?.whole === facet)) return tell(facet);
  if (recalled) return tell(aspects.includes('how') ? recalled.whole : recalled.text);
  const mention = found ? undefined : findMention(textsOf(facets), terms, him);
  const text =
    mention?.whole ?? (facet || findSigned(reading, [last.text, ...textsOf(facets)], him));
  if (text) return tell(text);

  const isTold =
    aspects.length + told.length > 0 && aspects.every((one) => ALREADY_TOLD.includes(one));
  return found || (isTold && rest.length === 0)
    ? tell(last.text)
    : { ...tell(paragraphs(NO_MORE, last.text)), isGuess: true };
};
