import { POINTING, REJECTING, WHICH_STYLE } from '@/data/coach/asking';
import { CARE } from '@/data/coach/care';
import { CLOTHES, PAIRING } from '@/data/coach/colorWords';
import { paragraphs, say } from '@/data/coach/sentences';
import { EVERYDAY_NAME } from '@/data/coach/styleWords';
import { kindOf } from '@/engine/guidance/catalog';
import { guardOf } from '@/engine/guidance/lengths';
import { answerCare } from '../answers/care';
import { answerColors } from '../answers/colors';
import { answerLengths } from '../answers/lengths';
import { findMention, textsOf } from '../answers/lookUp';
import { answerOrder } from '../answers/style';
import { isRuledOut } from '../answers/styleFacts';
import { answerOthers, answerPicks } from '../answers/styleList';
import { answerTopic } from '../answers/topic';
import { findTopicOn, isSure, isTitledBy } from '../choose';
import { asksAny } from '../reading/read';
import { isPlain, termsOf } from '../terms';
import { CHOOSING, written, type Asked } from './asked';
import type { Rule } from './rules';
import { OF_THE_STYLE, routeStyles } from './styles';
import { countFilled } from './thread';

// The rules for a question that names a length, a style, a color or a product.

export const measures: Rule<Asked> = ({ reading, him, matches, detail }) => {
  const { lengths, fade, aspects, zone, styleIds, rest } = reading;
  const isOrder = aspects.includes('ask') && styleIds.length === 0 && zone !== 'beard';
  if (
    isOrder &&
    (lengths.length > 0 ||
      (fade &&
        !findTopicOn(
          rest.filter((term) => !termsOf(fade).includes(term)),
          matches,
        )))
  )
    return answerOrder(reading, him);

  const isRuled = lengths.every((length) => guardOf(length) === null);
  const isOfGrowth =
    isRuled && aspects.includes('time') && styleIds.length + reading.told.length === 0;
  const isInPassing =
    (isRuled && (styleIds.length + reading.told.length > 0 || asksAny(reading, CHOOSING))) ||
    (asksAny(reading, ['ask', 'time', 'often', 'which']) && rest.length + styleIds.length > 0) ||
    (detail !== undefined && detail.entry.group.intent !== 'barber_talk');
  return lengths.length === 0 || (isInPassing && !isOfGrowth)
    ? null
    : answerLengths(lengths, zone === 'beard', reading.isComparing, him);
};

/** "How do I trim my mustache" has an answer that is written for any mustache. */
export const writtenForName: Rule<Asked> = (asked) => {
  const {
    reading,
    matches: [best],
  } = asked;
  if (!best || best.entry.topic.styles || reading.styleIds.length !== 1) return null;
  if (
    asksAny(reading, ['suit', ...OF_THE_STYLE]) ||
    reading.rest.length + reading.careIds.length === 0
  )
    return null;
  const name = termsOf(reading.calledIt);
  const isOfIt = (terms: string[]): boolean =>
    terms.some((term) => name.includes(term)) &&
    terms.some((term) => !name.includes(term) && !isPlain(term));
  return best.filled.some(isOfIt) ? written(best, asked) : null;
};

export const namedStyles: Rule<Asked> = (asked) => {
  const { reading, him, detail, matches } = asked;
  const { styleIds, careIds, line, fade, isComparing, calledIt, aspects } = reading;
  // "What beard goes with a buzz cut" asks for beards, and a drop fade is no style to set beside one.
  const wanted = WHICH_STYLE.exec(line)?.[0];
  const kind = wanted && /beard|facial/.test(wanted) ? 'beard' : 'haircut';
  if (
    wanted &&
    /beard|facial|cut/.test(wanted) &&
    styleIds.length > 0 &&
    styleIds.every((id) => kindOf(id) !== kind)
  ) {
    const paired = matches.find(
      ({ entry, filled }) =>
        entry.topic.styles === kind && entry.topic.answer !== '' && filled.length > 0,
    );
    return paired ? written(paired, asked) : answerPicks(kind, him);
  }
  // In "my mustache is ginger", a mustache is hair that he has and no style.
  const isInPassing =
    styleIds.length === 1 &&
    EVERYDAY_NAME.test(calledIt) &&
    (wanted !== undefined ||
      (!reading.asking.includes(calledIt) && !POINTING.test(reading.asking)) ||
      (aspects.length === 0 && line.includes(`my ${calledIt}`)));
  if (isInPassing || (wanted && !reading.asking.includes(calledIt))) return null;
  if (fade && isComparing && detail && styleIds.length === 1)
    return answerTopic(detail.entry, him, reading.aspects);
  const [rival] = isComparing && styleIds.length === 1 ? reading.classes.flat() : [];
  if (rival && rival !== styleIds[0]) return routeStyles([...styleIds, rival], reading, him);
  const isOfCare =
    careIds.some((id) => id !== 'beardTrim') && !asksAny(reading, ['ask', 'suit', 'diy', 'length']);
  const isOfProduct =
    careIds.every((id) => CARE[id].intent === 'hair_styling') &&
    countFilled(reading.rest, detail) < 2;
  if (!isOfCare) return routeStyles(styleIds, reading, him, detail);
  const care = reading.zone === 'hair' && answerCare(careIds, aspects, him)?.text;
  const own = isOfProduct ? routeStyles(styleIds, { ...reading, aspects: ['which'] }, him) : null;
  return (
    own && {
      ...own,
      text: paragraphs(
        ...(asksAny(reading, ['often', 'amount', 'when']) ? [care, own.text] : [own.text, care]),
      ),
    }
  );
};

export const namedColors: Rule<Asked> = ({
  reading: { colors, line, rest, aspects },
  him,
  detail,
}) => {
  const isOfClothes =
    rest.length === 0 || CLOTHES.test(line) || PAIRING.test(line) || aspects.includes('suit');
  const isAbout = detail ? detail.entry.group.intent === 'color' : isOfClothes || rest.length < 3;
  return colors.length > 0 && isAbout ? answerColors(colors, line, him) : null;
};

/** "How do I ask for a fringe" is answered for the first fringe that he can wear. */
export const classOfStyles: Rule<Asked> = ({ reading, him, detail }) => {
  const {
    classes: [ids, other],
    careIds,
    rest,
    aspects,
    line,
  } = reading;
  if (ids && (aspects.includes('else') || REJECTING.test(line)) && !aspects.includes('ask'))
    return answerOthers('haircut', ids, null, him);
  if (!ids || other || careIds.length > 0 || !asksAny(reading, OF_THE_STYLE)) return null;
  if (detail && rest.length > 1) return null;
  const wearable = ids.filter((id) => !isRuledOut(id, him));
  return routeStyles([...wearable, ...ids].slice(0, 1), { ...reading, fade: null }, him);
};

export const namedCare: Rule<Asked> = (asked) => {
  const { reading, him, matches } = asked;
  const { aspects, rest, toldTerms } = reading;
  // Nearly every question about shaving says "shave", so the word alone picks no answer.
  const careIds = reading.careIds.filter(
    (id) =>
      id !== 'shave' ||
      (reading.careIds.length === 1 && (aspects.includes('often') || !matches[0]?.filled.length)),
  );
  const own = answerCare(careIds, aspects, him);
  if (!own) return null;

  const terms = [...rest, ...toldTerms];
  const isAskedOfIt =
    careIds.length > 1 || careIds.some((id) => aspects.some((aspect) => CARE[id][aspect]));
  const covering = matches
    .slice(0, 1)
    .find((match) => isSure(match) && match.filled.some(({ length }) => length > 1));
  const detail = asked.detail ?? (isAskedOfIt ? undefined : covering);
  const mention = findMention(
    careIds.flatMap((id) => textsOf(CARE[id])),
    terms,
    him,
  );
  const isOfItself = careIds.join() === detail?.entry.topic.about && !isTitledBy(rest, detail);
  if (!detail || (isOfItself && (mention || isAskedOfIt))) {
    if (!mention || own.text.startsWith(mention.whole)) return own;
    const others = own.text.split(mention.whole).map((part) => part.trim());
    return { ...own, text: paragraphs(mention.whole, say(...others)) };
  }

  const draft = written(detail, asked);
  const isMissed =
    asksAny(reading, ['often', 'amount']) &&
    !detail.entry.topic.more?.often &&
    !draft.text.includes(own.text);
  return {
    ...own,
    ...draft,
    subject: own.subject,
    text: paragraphs(isMissed && own.text, draft.text),
  };
};
