import { aFace, paragraphs, say } from '@/data/coach/sentences';
import { PROPER_NAME } from '@/data/coach/styleWords';
import { capitalize, counting, listWords, toSentences, uncapitalize } from '@/data/phrases';
import { beards } from '@/data/styles/beards';
import { haircuts } from '@/data/styles/haircuts';
import { makeCard } from '@/engine/guidance/card/make';
import { listCard } from '@/engine/guidance/card/rows';
import { sayCard, spanTop } from '@/engine/guidance/card/sentence';
import { describeFit, isBeard, kindOf, styleOf } from '@/engine/guidance/catalog';
import { monthsToGrow, sayMeanwhile } from '@/engine/guidance/growth';
import { guardOf, millimetersOf, sayLength } from '@/engine/guidance/lengths';
import { explainStyle } from '@/engine/guidance/reason';
import { recommendStyles } from '@/engine/guidance/recommend';
import { describeUpkeep } from '@/engine/guidance/upkeep';
import { isAllShaved, judgeStyle, type Verdict } from '@/engine/guidance/verdict';
import type { BarberCard } from '@/types/barberCard';
import type { Aspect, Him } from '@/types/coachKnowledge';
import type { StyleId } from '@/types/styleIds';

type Telling = (id: StyleId, him: Him) => string;

/** "The quiff", for the middle of a sentence. */
export function theStyle(id: StyleId): string {
  const { name } = styleOf(id);
  return `the ${PROPER_NAME.test(name) ? name : uncapitalize(name)}`;
}

export const verdictOn = (id: StyleId, { profile, family, units }: Him): Verdict =>
  judgeStyle(id, profile, family, units);

export const isRuledOut = (id: StyleId, him: Him): boolean =>
  ['avoid', 'notForHair'].includes(verdictOn(id, him).fit);

export const cardFor = (ids: readonly StyleId[], { profile, family }: Him): BarberCard =>
  makeCard(ids, profile, family);

export const tellReason: Telling = (id, him) =>
  him.family ? explainStyle(id, him.face).line : styleOf(id).why.any;

/** Whether it suits him, in the words of his own screens. */
export const tellFit: Telling = (id, him) => {
  const { fit, note } = verdictOn(id, him);
  const name = capitalize(theStyle(id));
  const face = him.family ? ` with ${aFace(him.family)}` : '';
  if (fit === 'notForHair')
    return say(`${name} would not work with your ${isBeard(id) ? 'growth' : 'hair'}.`, note);
  if (fit === 'avoid') return say(`${name} would not be my pick${face}.`, note);
  if (fit === 'change')
    return `${name} would work for you with a change: ${uncapitalize(note ?? '').replace(/^with /, '')}`;
  if (!him.family) return say(`${name} should suit you.`, tellReason(id, him), describeFit(id));
  const place = recommendStyles(kindOf(id), him.face, him.profile).styleIds.indexOf(id);
  const standing =
    place < 0
      ? 'Others rank above it on your list.'
      : `It is ${place === 0 ? 'your top pick' : 'one of your picks'}.`;
  const isFitKnown = isBeard(id) ? him.profile.beardGrowth : him.profile.texture;
  return say(
    `${name} would suit you${face}.`,
    tellReason(id, him),
    standing,
    !isFitKnown && describeFit(id),
  );
};

const tellSuit: Telling = (id, him) => {
  const { wait } = verdictOn(id, him);
  const canWear = !isRuledOut(id, him);
  return say(
    tellFit(id, him),
    canWear && wait && `It is about ${counting(wait.months, 'month')} of growth away.`,
    canWear && !him.family && 'A scan would show how it goes with your face shape.',
  );
};

const tellWhy: Telling = (id, him) => {
  const { fit } = verdictOn(id, him);
  const isMeasured = him.face === him.facts.face && !isRuledOut(id, him);
  return say(
    tellFit(id, him),
    fit === 'change' && tellReason(id, him),
    isMeasured && explainStyle(id, him.face).evidence,
  );
};

export const tellTrims: Telling = (id, { profile }) =>
  `${isAllShaved(id) || (!isBeard(id) && haircuts[id].isStretched && id !== 'tied-back') ? 'Redo' : 'Trim'} ${theStyle(id)} ${uncapitalize(describeUpkeep(id, profile).trims)}`;

export const tellMinutes: Telling = (id, { profile }) =>
  `It is ${styleOf(id).effort} maintenance: about ${counting(describeUpkeep(id, profile).minutes, 'minute')} a day.`;

const tellDaily: Telling = (id, { profile }) => describeUpkeep(id, profile).daily;

const tellProduct: Telling = (id, { profile }) =>
  `Product for ${theStyle(id)}: ${uncapitalize(describeUpkeep(id, profile).product)}`;

const tellRows: Telling = (id, him) =>
  (listCard(cardFor([id], him), him.units)[0]?.rows ?? [])
    .filter(({ place, measures }) => measures ?? (isBeard(id) && place !== 'Sideburns'))
    .map(({ place, measures, how }) => {
      const [first, ...others] = measures ?? [];
      const measure = first && `${first}${others.length > 0 ? ` (${others.join(', ')})` : ''}.`;
      return say(`${place}:`, measure, how);
    })
    .join('\n');

const tellMeanwhile: Telling = (id, him) => {
  const order = cardFor([id], him).haircut;
  return order
    ? `While you grow ${theStyle(id)}, tell your barber: “${sayMeanwhile(order, him.units)}”`
    : 'Until then, wear it as stubble or a short beard. Keep just the neckline tidy, and shape it once it has the length.';
};

const tellTime: Telling = (id, him) => {
  const name = capitalize(theStyle(id));
  if (isBeard(id)) {
    const { growIn } = beards[id];
    return growIn
      ? `${name} would take ${uncapitalize(growIn)} to grow in from a clean shave. ${id.includes('stubble') ? tellTrims(id, him) : tellMeanwhile(id, him)}`
      : `${name} takes no growing: you can have it today.`;
  }
  const order = cardFor([id], him).haircut;
  if (!order || order.top === 'shaved') return `${name} takes no growing: you can have it today.`;
  const from = (length = him.profile.length): number | null =>
    monthsToGrow(order, { ...him.profile, length });
  const back = order.back ? ` and ${sayLength([order.back], him.units)} at the back` : '';
  const needs = `For ${theStyle(id)} you need ${sayLength(spanTop(order), him.units)} on top${back}, and hair grows about half an inch (1.25 cm) a month.`;
  const [own, buzzed, short] = [from(), from('buzzed'), from('short')];
  if (own === 0) return `${needs} You have enough for it today.`;
  if (!buzzed && !own) return `${needs} Even from a shaved head, that is a few weeks.`;
  const wait = own
    ? `From your length, that is about ${counting(own, 'month')}.`
    : `That is about ${counting(buzzed ?? 0, 'month')} from clippered hair${short ? `, or ${counting(short, 'month')} from a short cut` : ', and a short cut has enough already'}.`;
  return paragraphs(`${needs} ${wait}`, tellMeanwhile(id, him));
};

/** The sentence on its card, then what its guards come to and when to go back. */
const tellWords: Telling = (id, him) => {
  const card = cardFor([id], him);
  const { haircut, beard } = card;
  const lengths = [haircut?.top, haircut?.sides, beard?.cheeks, beard?.chin, beard?.mustache];
  const guards = lengths.flatMap((length) =>
    length && guardOf(length)
      ? `${sayLength([length], him.units)} guard is ${Math.round(millimetersOf(length))} mm`
      : [],
  );
  return paragraphs(
    `Tell your barber: “${sayCard(card, him.units)}”`,
    say(toSentences(listWords([...new Set(guards)], 'and')), tellTrims(id, him)),
  );
};

const tellAtHome: Telling = (id, him) => {
  const name = theStyle(id);
  const order = cardFor([id], him).haircut;
  if (isAllShaved(id))
    return say(
      `You can do ${name} yourself at home. Clip it to stubble first.`,
      tellDaily(id, him),
    );
  if (!order) {
    const start = `You can keep up ${name} yourself with a trimmer. Work on it dry, start longer than you need, and do a little on each side in turn.`;
    const isFiddly = styleOf(id).effort === 'high';
    return paragraphs(
      say(start, isFiddly && 'It helps to have a barber set the outline the first time.'),
      tellRows(id, him),
    );
  }
  return guardOf(order.top) !== null && !order.fade
    ? paragraphs(
        `You can do ${name} yourself with clippers. On clean, dry hair, start a guard longer than you want, go over it in several directions, and check the back with a second mirror.`,
        tellRows(id, him),
      )
    : `Leave ${name} to a barber: ${order.fade ? 'the blend' : 'scissor work'} is hard to get even on yourself, above all at the back. At home, you can tidy the neck and around the ears with a trimmer, which buys a week or two.`;
};

const tellWhat: Telling = (id, him) => {
  const { name, summary } = styleOf(id);
  const canWear = !isRuledOut(id, him);
  return paragraphs(
    `${name}: ${uncapitalize(summary)} ${tellSuit(id, him)}`,
    canWear && say(tellTrims(id, him), tellMinutes(id, him)),
  );
};

/** Each from the catalog, through the same rules as his result and his card. */
export const STYLE_FACTS: Partial<Record<Aspect, Telling>> = {
  ask: tellWords,
  suit: tellSuit,
  avoid: tellSuit,
  need: tellSuit,
  why: tellWhy,
  often: (id, him) => say(tellTrims(id, him), tellMinutes(id, him)),
  effort: (id, him) => say(tellTrims(id, him), tellMinutes(id, him), tellDaily(id, him)),
  which: (id, him) => say(tellProduct(id, him), tellDaily(id, him)),
  how: (id, him) => say(tellDaily(id, him), tellProduct(id, him)),
  amount: (id, him) => say(tellProduct(id, him), 'Start with a pea-sized amount or a few drops.'),
  when: (id, him) => say(tellDaily(id, him), tellTrims(id, him)),
  length: (id, him) => paragraphs(`For ${theStyle(id)}:`, tellRows(id, him)),
  time: tellTime,
  meanwhile: tellMeanwhile,
  lasts: tellTrims,
  diy: tellAtHome,
  cost: (id, him) =>
    say('Prices vary too much by town for me to quote, so count the visits.', tellTrims(id, him)),
  fails: (id) =>
    isBeard(id)
      ? `If ${theStyle(id)} goes wrong, take it down to even stubble and start again. A beard grows about half an inch a month, so most slips are gone in 2 weeks.`
      : `If ${theStyle(id)} isn’t right, tell your barber: most will adjust it free within a few days. Hair grows back half an inch a month, and the sides recover in about 2 weeks.`,
  what: tellWhat,
};
