import {
  HAS_ONE_IN_MIND,
  CHANGES_A_PART,
  OF_PRODUCTS,
  STARTING,
  TRIMMING,
  WANTS_A_CHANGE,
} from '@/data/coach/asking';
import { NO_MORE } from '@/data/coach/fallbacks';
import { FADE_ADVICE } from '@/data/coach/familyAdvice';
import { forFace, paragraphs, say } from '@/data/coach/sentences';
import { EVERYDAY_NAME, TO_ADJUST } from '@/data/coach/styleWords';
import { isHaircut, kindOf, styleOf } from '@/engine/guidance/catalog';
import { describeUpkeep } from '@/engine/guidance/upkeep';
import type { Aspect, Him } from '@/types/coachKnowledge';
import type { StyleId } from '@/types/styleIds';
import type { Draft } from '../answers/draft';
import { findMention } from '../answers/lookUp';
import { answerOrder, answerSmartness, answerStyle } from '../answers/style';
import { tellFit, theStyle } from '../answers/styleFacts';
import { answerChoice, answerEach, answerOthers } from '../answers/styleList';
import { answerTopic } from '../answers/topic';
import type { TopicMatch } from '../match';
import { squeeze } from '../reading/marker';
import { asksAny, type Reading } from '../reading/read';
import { STYLE_NAMES } from '../reading/styles';
import { countFilled } from './thread';

/** Of a style, these are answered from the catalog whatever else he says. */
// prettier-ignore
export const OF_THE_STYLE: readonly Aspect[] = [
  'meanwhile', 'ask', 'diy', 'often', 'lasts', 'time', 'length', 'effort',
];

/** Says which style he is being told about, when he calls it something else. */
function bridgeName(id: StyleId, calledIt: string): string | false {
  const [his, ours] = [calledIt, styleOf(id).name.toLowerCase().replace(/-/g, '')].map(squeeze);
  const isPlain = ours?.includes(his ?? '') || his?.includes(ours ?? '');
  return (
    !isPlain &&
    STYLE_NAMES.get(calledIt) === id &&
    `For “${calledIt},” the catalog has ${theStyle(id)}.`
  );
}

/** "How" may be how to trim it, how to get it or how to style it, and "which" need not be a product. */
function readAspects(id: StyleId, { aspects, line, careIds }: Reading): Aspect[] {
  const isDoing = ['how', 'effort', 'effort,how'].includes(aspects.join());
  if (isDoing && TRIMMING.test(line) && (aspects.join() === 'how' || !isHaircut(id)))
    return aspects.includes('effort') ? ['effort', 'length'] : ['diy', 'often'];
  if (aspects.join() === 'how' && STARTING.test(line)) return ['ask', 'which'];
  const isOfProduct = careIds.length > 0 || OF_PRODUCTS.test(line);
  return aspects.map((one) => (one === 'which' && !isOfProduct ? 'suit' : one));
}

function answerOne(id: StyleId, reading: Reading, him: Him): Draft {
  const { aspects, leaning, fade, lengths, line, calledIt } = reading;
  const isOrdering =
    aspects.includes('ask') || (reading.carriesOn && !reading.isComparing && calledIt === '');
  if (isOrdering && isHaircut(id) && (fade || (lengths.length > 0 && reading.told.length === 0)))
    return answerOrder({ ...reading, styleIds: [id] }, him);
  if ((leaning === 'longer' || leaning === 'shorter') && CHANGES_A_PART.test(line)) {
    const words = answerStyle(id, ['ask'], him);
    return { ...words, text: paragraphs(words.text, TO_ADJUST) };
  }
  const isTiredOfIt = WANTS_A_CHANGE.test(line) && !HAS_ONE_IN_MIND.test(line);
  if (
    !asksAny(reading, OF_THE_STYLE) &&
    (aspects.includes('else') || isTiredOfIt || (leaning && /\bbut\b/.test(line)))
  )
    return answerOthers(kindOf(id), [id], leaning, him);
  if (leaning === 'smarter' && !asksAny(reading, ['what', ...OF_THE_STYLE]))
    return answerSmartness(id, him);
  const draft = answerStyle(id, readAspects(id, reading), him);
  const onFades =
    draft.aspect === 'suit' &&
    /^(\w+ )?(skin|bald|mid|high) fade$/.test(calledIt) &&
    forFace(him.family, FADE_ADVICE);
  return { ...draft, text: say(onFades, bridgeName(id, calledIt), draft.text) };
}

function answerSeveral(ids: readonly StyleId[], reading: Reading, him: Him): Draft | null {
  const { aspects, leaning } = reading;
  const isCutAndBeard = new Set(ids.map(kindOf)).size > 1;
  if (isCutAndBeard && aspects.includes('ask'))
    return answerOrder({ ...reading, styleIds: ids }, him);
  const each = aspects.find((aspect) => OF_THE_STYLE.includes(aspect));
  if (isCutAndBeard) return answerEach(ids, each ?? 'suit', him);
  return each && !leaning ? answerEach(ids, each, him) : answerChoice(ids, leaning, him);
}

/** Styles that he names or points to. `detail` is a written answer to something that he adds. */
export function routeStyles(
  ids: readonly StyleId[],
  reading: Reading,
  him: Him,
  detail?: TopicMatch,
): Draft | null {
  const [id] = ids;
  if (!id || ids.length > 1) return answerSeveral(ids, reading, him);
  const own = answerOne(id, reading, him);
  const isSettled =
    own.subject?.ids.join() !== id ||
    reading.leaning === 'smarter' ||
    (own.aspect === 'how' &&
      (detail?.entry.topic.styles !== undefined || detail?.filled.length === 0)) ||
    asksAny(reading, OF_THE_STYLE);
  const isUnheard =
    reading.pointsBack &&
    reading.aspects.length + reading.places.length === 0 &&
    reading.rest.length > 0;
  // "He keeps pushing my line-up back, so what do I tell him?" needs more than the usual words.
  const isOfMore =
    detail?.entry.group.intent === 'barber_talk' && countFilled(reading.rest, detail) > 1;
  if (isSettled)
    return isOfMore && own.aspect === 'ask'
      ? { ...own, text: paragraphs(answerTopic(detail.entry, him).text, own.text) }
      : own;
  const { daily } = describeUpkeep(id, him.profile);
  const mention = findMention(
    [daily],
    reading.aspects.includes('why') ? [] : reading.restAsked,
    him,
  );
  if (mention && mention.terms.length >= countFilled(reading.rest, detail))
    return { ...answerStyle(id, ['how'], him), termsRead: mention.terms.length };
  if (!detail && !isUnheard) return own;
  if (!detail) return { ...own, text: paragraphs(NO_MORE, own.text), isGuess: true };

  const written = answerTopic(detail.entry, him, reading.aspects);
  const isOfChoosing = written.intent === 'haircut' || written.intent === 'beard_style';
  const isOfOthers =
    detail.entry.topic.styles === kindOf(id) &&
    reading.restAsked.length + reading.told.length === 0;
  if (detail.entry.topic.answer === '' || isOfOthers) return own;
  const isHis = reading.pointsBack || reading.line.includes(`my ${reading.calledIt}`);
  if (!isOfChoosing && reading.aspects[0] === 'suit' && !isHis) return own;
  if (EVERYDAY_NAME.test(reading.calledIt) && !reading.aspects.includes('suit')) return written;
  const needsFit =
    isOfChoosing &&
    (written.listed !== undefined || reading.aspects.includes('suit') || reading.calledIt !== '');
  return {
    ...written,
    text: paragraphs(needsFit && tellFit(id, him), written.text),
    subject: own.subject,
  };
}
