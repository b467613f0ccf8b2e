import { ON_TOP } from '@/data/coach/asking';
import { paragraphs, say } from '@/data/coach/sentences';
import { PLAIN_HAIRCUT } from '@/engine/guidance/card/make';
import { sayCard } from '@/engine/guidance/card/sentence';
import { isBeard, isHaircut, kindOf, styleOf } from '@/engine/guidance/catalog';
import { millimetersOf } from '@/engine/guidance/lengths';
import type { Length } from '@/types/barberCard';
import type { GroomingIntent } from '@/types/coach';
import type { Aspect, Him } from '@/types/coachKnowledge';
import type { StyleId } from '@/types/styleIds';
import { parseFade } from '../reading/styles';
import type { Draft } from './draft';
import { cardFor, isRuledOut, STYLE_FACTS, tellFit, theStyle, verdictOn } from './styleFacts';
import { FEW, findWarning, hisPicks, hisRanking, isSmart, nameAll } from './styleList';

const MOST_ASPECTS = 2;
/** These turn up in the wording of other questions, so they count only alone. */
const VAGUE: readonly Aspect[] = ['what', 'how', 'when', 'suit', 'why', 'need', 'effort'];

/** The one or two things that a question asks, of those that there is an answer to. */
export function chooseAspects(
  asked: readonly Aspect[],
  has: (aspect: Aspect) => unknown,
): Aspect[] {
  return asked
    .filter((aspect) => has(aspect) && (aspect !== 'need' || !asked.includes('which')))
    .filter((aspect, at, all) => all.indexOf(aspect) === at)
    .filter((aspect, at) => at === 0 || !VAGUE.includes(aspect))
    .slice(0, MOST_ASPECTS);
}

function intentOf(id: StyleId, aspect: Aspect): GroomingIntent {
  if (aspect === 'ask') return 'barber_talk';
  const isChoosing = ['suit', 'why', 'what', 'avoid'].includes(aspect);
  if (isBeard(id)) return isChoosing ? 'beard_style' : 'beard_care';
  if (['which', 'how', 'amount', 'when'].includes(aspect)) return 'hair_styling';
  return isChoosing || aspect === 'time' || aspect === 'effort' ? 'haircut' : 'barber_talk';
}

export function askAbout(id: StyleId, answered: readonly Aspect[] = []): string[] {
  const name = theStyle(id);
  const questions: [Aspect[], string][] = [
    [['ask'], `How do I ask for ${name}?`],
    [['suit', 'why', 'what'], `Would ${name} suit me?`],
    [['effort', 'often'], `What is the upkeep for ${name}?`],
    [['which', 'how'], `Which product do I use for ${name}?`],
    [['time'], `How long would it take to grow ${name}?`],
  ];
  return questions.flatMap(([aspects, question]) =>
    aspects.some((aspect) => answered.includes(aspect)) ? [] : question,
  );
}

/** A style that his result rules out is never passed over in silence. */
export function answerStyle(id: StyleId, asked: readonly Aspect[], him: Him): Draft {
  const [aspect = 'what', ...more] = chooseAspects(asked, (one) => STYLE_FACTS[one]);
  const aspects = [aspect, ...more];
  const told = paragraphs(...aspects.map((one) => STYLE_FACTS[one]?.(id, him)));
  const fit = tellFit(id, him);
  const hasFit = told.includes(fit);
  const needsFit =
    isRuledOut(id, him) ||
    asked.includes('suit') ||
    (aspect === 'ask' && verdictOn(id, him).fit === 'change');
  const instead =
    hasFit && !hisRanking(kindOf(id), him).includes(id) && (him.family || isRuledOut(id, him))
      ? hisPicks(kindOf(id), him).slice(0, FEW)
      : [];
  return {
    intent: intentOf(id, aspect),
    text: paragraphs(
      told,
      needsFit && !hasFit && fit,
      instead.length > 0 && `Better for you: ${nameAll(instead)}.`,
    ),
    styleIds: instead.length > 0 && isRuledOut(id, him) ? instead : [id, ...instead],
    listed: instead.length > 0 ? instead : undefined,
    followUps: instead[0] ? askAbout(instead[0]) : askAbout(id, aspects),
    subject: { kind: 'style', ids: [id] },
    aspect,
  };
}

export function answerSmartness(id: StyleId, him: Him): Draft {
  const draft = answerStyle(id, ['suit'], him);
  const verdict = isSmart(id)
    ? `Kept tidy at the edges, ${theStyle(id)} would look professional in any office or interview.`
    : `For work, ${theStyle(id)} would be on the bold side: fine in most places if you keep it neat, but it may stand out in a formal office.`;
  return { ...draft, text: paragraphs(verdict, draft.text) };
}

interface Order {
  styleIds: readonly StyleId[];
  fade: string | null;
  lengths: readonly Length[];
  line: string;
}

/** The sides, and then the top, which is the longer of two. */
function placeLengths({ lengths, line }: Order): (Length | undefined)[] {
  if (lengths.length === 1 && ON_TOP.test(line)) return [undefined, ...lengths];
  return lengths.slice(0, 2).sort((a, b) => millimetersOf(a) - millimetersOf(b));
}

/** The words for a cut with a beard, or for a cut with a fade or lengths of his own. */
export function answerOrder(order: Order, him: Him): Draft {
  const { styleIds, fade } = order;
  const card = cardFor(styleIds, him);
  const base = card.haircut ?? PLAIN_HAIRCUT;
  const [sides = base.sides, top = base.top] = placeLengths(order);
  const added = fade ? parseFade(fade) : null;
  const haircut = { ...base, sides, top, fade: added ?? base.fade };
  const warning =
    added && added.height !== 'low'
      ? findWarning(added.height === 'high' ? ['tightSides', 'highFade'] : ['tightSides'], him)
      : undefined;
  const cut = styleIds.find(isHaircut);
  const words = sayCard({ ...card, haircut }, him.units);
  const lostName = cut && !words.includes(styleOf(cut).name) && `Like ${theStyle(cut)}.`;
  return {
    intent: 'barber_talk',
    text: paragraphs(
      `Tell your barber: “${say(lostName, words)}”`,
      !cut && 'Change the top to the length that you like, and bring a photo.',
      warning,
      ...styleIds.filter((id) => isRuledOut(id, him)).map((id) => tellFit(id, him)),
    ),
    styleIds,
    followUps: cut
      ? askAbout(cut, ['ask'])
      : ['Which fade height suits my face?', 'What do clipper guard numbers mean?'],
    subject: cut ? { kind: 'style', ids: [cut] } : { kind: 'fade', ids: fade ? [fade] : [] },
    aspect: 'ask',
  };
}
