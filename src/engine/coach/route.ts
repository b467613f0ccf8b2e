import { CARE } from '@/data/coach/care';
import { PAIRING } from '@/data/coach/colorWords';
import { NEAREST } from '@/data/coach/fallbacks';
import { paragraphs, say } from '@/data/coach/sentences';
import { isHaircut, kindOf, styleOf } from '@/engine/guidance/catalog';
import type { Aspect, Him, Zone } from '@/types/coachKnowledge';
import type { StyleKind } from '@/types/guidance';
import type { StyleId } from '@/types/styleIds';
import { answerCare, findMention, textsOf } from './answers/care';
import { answerColors } from './answers/colors';
import type { Draft } from './answers/draft';
import { answerLengths } from './answers/lengths';
import { answerOrder, answerSmartness, answerStyle } from './answers/style';
import { isRuledOut, tellFit, theStyle } from './answers/styleFacts';
import {
  answerAvoid,
  answerChoice,
  answerEach,
  answerOthers,
  answerPicks,
} from './answers/styleList';
import { answerTopic, kindListedBy } from './answers/topic';
import { findTopicOn, isSure, rankTopics } from './choose';
import type { TopicMatch } from './match';
import { isPlain, type Reading } from './reading/read';
import { STYLE_NAMES } from './reading/styles';
import { termsOf } from './terms';

/** Beside a style's name, these are answered from the catalog whatever else he says. */
const OF_THE_STYLE: readonly Aspect[] = [
  'meanwhile',
  'ask',
  'diy',
  'often',
  'lasts',
  'time',
  'length',
  'effort',
];
/** And these from a product's own facts. */
const OF_THE_CARE: readonly Aspect[] = ['often', 'amount'];
/** A topic that covers this much of a question was written for it. */
const COVERING_SHARE = 0.9;

export const KIND_OF_ZONE: Partial<Record<Zone, StyleKind>> = { hair: 'haircut', beard: 'beard' };

export const asksAny = ({ aspects }: Reading, some: readonly Aspect[]): boolean =>
  aspects.some((aspect) => some.includes(aspect));

function answerStyles(ids: readonly StyleId[], reading: Reading, him: Him): Draft | null {
  const { aspects, leaning, fade, lengths, line, calledIt } = reading;
  const [first, second] = ids;
  if (!first) return null;
  const isPair = second !== undefined && kindOf(second) !== kindOf(first);
  const isChanged = !second && isHaircut(first) && (fade !== null || lengths.length > 0);
  if (aspects.includes('ask') && (isPair || isChanged))
    return answerOrder({ ...reading, styleIds: ids }, him);
  if (isPair) return answerEach(ids, aspects[0] ?? 'suit', him);
  if (second) {
    const each = aspects.find((aspect) => OF_THE_STYLE.includes(aspect));
    return each && !leaning ? answerEach(ids, each, him) : answerChoice(ids, leaning, him);
  }
  if (aspects.includes('else')) return answerOthers(kindOf(first), ids, leaning, him);
  if (leaning === 'smarter' && !asksAny(reading, OF_THE_STYLE)) return answerSmartness(first, him);
  const isTrimming = aspects.join() === 'how' && /\b(trim|shape|cut (it|a|the))\b/.test(line);
  const draft = answerStyle(first, isTrimming ? ['diy'] : aspects, him);
  const isOtherName = termsOf(calledIt).some(
    (term) => !termsOf(styleOf(first).name).includes(term),
  );
  const bridge =
    isOtherName &&
    STYLE_NAMES.has(calledIt) &&
    `For “${calledIt},” the catalog has ${theStyle(first)}.`;
  return { ...draft, text: say(bridge, draft.text) };
}

/** Styles that he names or points to, with a written answer for any detail that he adds. */
export function routeStyles(
  ids: readonly StyleId[],
  reading: Reading,
  detail: TopicMatch | undefined,
  him: Him,
): Draft | null {
  const own = answerStyles(ids, reading, him);
  const [first, second] = ids;
  if (!own || !first || !detail || second || reading.leaning === 'smarter') return own;
  if (asksAny(reading, ['else', ...OF_THE_STYLE])) return own;
  const written = answerTopic(detail.entry, him, reading.aspects);
  const isChoosing = written.intent === 'haircut' || written.intent === 'beard_style';
  if (!isChoosing && reading.aspects[0] === 'suit') return own;
  const needsFit = written.listed !== undefined || reading.aspects.includes('suit');
  return {
    ...written,
    text: paragraphs(needsFit && tellFit(first, him), written.text),
    subject: isChoosing ? own.subject : (written.subject ?? own.subject),
  };
}

function routeLengths(reading: Reading, detail: TopicMatch | undefined, him: Him): Draft | null {
  const { lengths, fade, aspects, zone, styleIds } = reading;
  const isOrder = aspects.includes('ask') && styleIds.length === 0 && zone !== 'beard';
  if (isOrder && (fade || lengths.length > 0)) return answerOrder(reading, him);
  const isAside =
    asksAny(reading, ['ask', 'time', 'often']) ||
    (detail && detail.entry.group.intent !== 'barber_talk');
  const isHisHair =
    lengths.every((length) => length !== 'shaved' && 'mm' in length) &&
    (styleIds.length > 0 || aspects.includes('which'));
  if (
    lengths.length === 0 ||
    isHisHair ||
    (isAside && (reading.rest.length > 0 || styleIds.length > 0))
  )
    return null;
  return answerLengths(lengths, zone === 'beard', reading.isComparing, him);
}

function routeCare(reading: Reading, detail: TopicMatch | undefined, him: Him): Draft | null {
  const own = answerCare(reading.careIds, reading.aspects, him);
  if (!own) return null;
  if (!detail) {
    const mention = findMention(
      reading.careIds.flatMap((id) => textsOf(CARE[id])),
      reading.rest,
      him,
    );
    return mention && !own.text.includes(mention)
      ? { ...own, text: paragraphs(mention, own.text) }
      : own;
  }
  const written = answerTopic(detail.entry, him, reading.aspects);
  const isMissed =
    asksAny(reading, OF_THE_CARE) &&
    !detail.entry.topic.more?.often &&
    !written.text.includes(own.text);
  return { ...own, ...written, text: paragraphs(isMissed && own.text, written.text) };
}

/** "Which cut?", with nothing more than his hair or a wish to go by. */
function routeList(reading: Reading, matches: readonly TopicMatch[], him: Him): Draft | null {
  const { zone, told, leaning, aspects, line } = reading;
  const isOfHair = told.some((one) => /^(texture|density|hairline|crown)/.test(one));
  const isOfBeard = told.some((one) => one.startsWith('beard'));
  const isOpen =
    reading.rest.length === 0 &&
    !/\b(skin|wear|colors?|shav\w+|razors?|shirts?)\b/.test(line) &&
    asksAny(reading, ['suit', 'avoid', 'which']);
  const kind =
    (zone && KIND_OF_ZONE[zone]) ?? (isOfBeard ? 'beard' : isOfHair || isOpen ? 'haircut' : null);
  if (!kind || /\b(products?|use|buy|put)\b/.test(line)) return null;
  if (aspects.includes('avoid')) return answerAvoid(kind, him);
  if (leaning && !asksAny(reading, ['how', 'ask', 'time']) && !reading.isComparing)
    return answerOthers(kind, [], leaning, him);
  if (!aspects.every((aspect) => ['which', 'suit', 'what', 'else'].includes(aspect))) return null;
  if (reading.rest.length > 0 && !asksAny(reading, ['which', 'suit', 'else'])) return null;
  const tip =
    told.length > 0 &&
    matches
      .slice(0, 3)
      .find(({ entry, filled }) => filled.length > 0 && entry.topic.styles === kind);
  return tip ? answerTopic(tip.entry, him) : answerPicks(kind, him);
}

/** The answer to a question that stands by itself, or null when there is none. */
export function answerAlone(reading: Reading, him: Him): Draft | null {
  const { question, styleIds, careIds, colors, classes, rest, aspects } = reading;
  const [named] = styleIds;
  const matches = rankTopics(named && rest.length > 0 ? `${question} ${kindOf(named)}` : question);
  const [best] = matches;
  const nameTerms = termsOf(reading.calledIt);
  const detail = findTopicOn(rest, matches);
  // "How do I crop a photo" names a cut only by chance.
  if (!best && rest.length > 0 && !asksAny(reading, ['ask', 'suit'])) return null;

  const isOwnCare =
    careIds.length === 1 && best?.entry.topic.about === careIds[0] && aspects.length > 0;
  if (
    best?.hasTitle &&
    best.share === 1 &&
    !isOwnCare &&
    reading.lengths.length + colors.length === 0 &&
    !(named && asksAny(reading, ['ask', 'suit']))
  )
    return answerTopic(best.entry, him, aspects);

  const measured = routeLengths(reading, detail, him);
  if (measured) return measured;
  // "How do I trim my mustache" has an answer that is written for any mustache.
  const isWrittenFor = ({ entry, filled }: TopicMatch): boolean =>
    !kindListedBy(entry.topic) &&
    filled.some(
      (terms) =>
        terms.some((term) => nameTerms.includes(term)) &&
        terms.some((term) => !nameTerms.includes(term) && !isPlain(term)),
    );
  if (
    best &&
    styleIds.length === 1 &&
    !asksAny(reading, ['ask', 'suit', 'time', 'often', 'lasts', 'diy', 'effort', 'length']) &&
    isWrittenFor(best)
  )
    return answerTopic(best.entry, him, aspects);
  if (
    named &&
    (careIds.length === 0 ||
      asksAny(reading, ['ask', 'suit', 'diy', 'length']) ||
      careIds.join() === 'beardTrim')
  )
    return routeStyles(styleIds, reading, detail, him);
  if (colors.length > 0 && (!detail || detail.entry.group.intent === 'color'))
    return answerColors(colors, PAIRING.test(reading.line), him);

  const loose = classes.flatMap((ids) => ids.find((id) => !isRuledOut(id, him)) ?? ids.slice(0, 1));
  if (loose.length === 1 && careIds.length === 0 && asksAny(reading, OF_THE_STYLE))
    return answerStyles(loose, { ...reading, fade: null }, him);

  const isCovered =
    best && best.share >= COVERING_SHARE && best.filled.some((terms) => terms.length > 1);
  const isAskedOfIt =
    careIds.length === 1 &&
    (careIds.join() === 'shave'
      ? asksAny(reading, ['often'])
      : aspects.some((aspect) => CARE[careIds[0] ?? 'shave'][aspect]));
  const isWritten = careIds.join() === 'shave' ? best && best.filled.length > 0 : isCovered;
  const hasOwnAnswer = isAskedOfIt || !isWritten;
  if (
    careIds.length > 0 &&
    hasOwnAnswer &&
    (detail || rest.length === 0 || aspects.length > 0 || !best || !isSure(best))
  )
    return routeCare(reading, detail, him);

  const isListing = !isCovered || kindListedBy(best.entry.topic) || aspects.includes('avoid');
  const listed = !detail && loose.length === 0 && isListing && routeList(reading, matches, him);
  if (listed) return listed;

  const chosen =
    best && best.filled.length > 0 && !(detail && kindListedBy(best.entry.topic))
      ? best
      : (detail ?? best);
  if (!chosen) return null;
  const written = answerTopic(chosen.entry, him, aspects);
  if (isSure(chosen)) return written;
  return { ...written, text: paragraphs(NEAREST, written.text), isGuess: true };
}
