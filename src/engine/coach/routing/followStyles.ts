import {
  AMONG_THEM,
  OF_A_PART,
  OF_ONE,
  WANTS_ANOTHER,
  WHAT_THEN,
  WHICH_STYLE,
} from '@/data/coach/asking';
import { paragraphs } from '@/data/coach/sentences';
import { WHY_SO_OFTEN } from '@/data/coach/styleWords';
import { kindOf } from '@/engine/guidance/catalog';
import type { CoachMemory } from '@/types/coach';
import type { Him } from '@/types/coachKnowledge';
import type { StyleKind } from '@/types/guidance';
import type { StyleId } from '@/types/styleIds';
import type { Draft } from '../answers/draft';
import {
  answerAvoid,
  answerChoice,
  answerEach,
  answerOthers,
  answerPicks,
  hisPicks,
  nameAll,
  showStyles,
} from '../answers/styleList';
import { answerTopic, tellMore } from '../answers/topic';
import type { TopicMatch } from '../match';
import { asksAny, type Reading } from '../reading/read';
import { findSigned } from './followTopic';
import { firstAnswer, type Rule } from './rules';
import { routeStyles } from './styles';
import { aspectsOf, findDetail, stylesOf, topicOf, zoneOf } from './thread';

interface Asked {
  reading: Reading;
  memory: CoachMemory;
  him: Him;
  /** The styles last talked of. */
  ids: StyleId[];
  kind: StyleKind;
  detail: TopicMatch | undefined;
}

const byPlace: Rule<Asked> = ({ reading, memory, him, ids, kind, detail }) => {
  const { places, aspects, pointsBack, isComparing, carriesOn, styleIds } = reading;
  const { listed } = memory;
  if (places.length === 0) return null;
  const chosen = places.flatMap((place) => listed.at(place) ?? []);
  if (chosen.length === 0)
    return showStyles(
      kind,
      listed,
      `I named only these: ${nameAll(listed)}. Which one do you mean?`,
    );
  const beside = pointsBack && isComparing ? ids.slice(0, 1) : [];
  const asked = aspects.length === 0 && carriesOn ? aspectsOf(memory) : aspects;
  return routeStyles(
    [...new Set([...beside, ...chosen, ...styleIds])],
    { ...reading, aspects: asked },
    him,
    detail,
  );
};

/** The written answer that showed them may foresee the question. */
const foreseen: Rule<Asked> = ({ reading, memory, him }) => {
  const placed = topicOf(memory);
  const { styles, answer } = placed?.topic ?? {};
  const isTimed = !styles && reading.aspects.includes('time');
  const text =
    tellMore(placed?.topic, reading.aspects.slice(0, 1), him) ??
    (isTimed && findSigned(reading, [answer], him));
  return placed && text ? { ...answerTopic(placed, him), text, subject: memory.subject } : null;
};

const amongThem: Rule<Asked> = ({ reading, memory: { listed }, him, detail }) => {
  const { line, leaning, aspects } = reading;
  if (WHICH_STYLE.test(line) && detail) return answerTopic(detail.entry, him);
  const isPlain =
    (!detail || detail.entry.topic.styles) &&
    aspects.every((one) => ['which', 'suit', 'what'].includes(one));
  return listed.length > 1 &&
    (AMONG_THEM.test(line) || (WHICH_STYLE.test(line) && !WHAT_THEN.test(line))) &&
    (leaning || isPlain)
    ? answerChoice(listed, leaning, him)
    : null;
};

const others: Rule<Asked> = ({ reading, memory, him, ids, kind, detail }) => {
  const { line, leaning, aspects, pointsBack } = reading;
  if (aspects.includes('avoid') || (memory.aspect === 'avoid' && aspects.includes('why')))
    return answerAvoid(kind, him);
  if (
    leaning &&
    (WANTS_ANOTHER.test(line) ||
      aspects.includes('else') ||
      ((ids.length > 1 || /est\b/.test(line)) && !pointsBack))
  )
    return answerOthers(kind, ids, leaning, him);
  if (memory.aspect === 'avoid' && aspects.includes('else')) return answerPicks(kind, him);
  if (aspects.includes('else'))
    return answerOthers(kind, ids.length > 1 ? [...ids, ...memory.listed] : ids, null, him);
  return WHAT_THEN.test(line) && !detail && !pointsBack ? answerPicks(kind, him) : null;
};

const ofOne: Rule<Asked> = ({ reading, memory, him, ids, detail }) => {
  if (ids.length !== 1) return null;
  if (reading.aspects.length === 0 && reading.told.some((one) => one.startsWith('length')))
    return routeStyles(ids, { ...reading, aspects: ['time'] }, him);
  if (
    memory.aspect === 'length' &&
    OF_A_PART.test(reading.line) &&
    !asksAny(reading, ['how', 'often'])
  )
    return routeStyles(ids, { ...reading, aspects: ['length'] }, him);
  if (memory.aspect !== 'often' || reading.aspects[0] !== 'why')
    return routeStyles(ids, reading, him, detail);
  const again = routeStyles(ids, { ...reading, aspects: ['lasts'] }, him);
  return again && { ...again, text: paragraphs(WHY_SO_OFTEN, again.text) };
};

const ofSeveral: Rule<Asked> = ({ reading, him, ids, kind, detail }) => {
  const {
    aspects: [aspect],
    told,
    line,
    rest,
  } = reading;
  if (detail && !asksAny(reading, ['ask', 'often', 'time'])) return answerTopic(detail.entry, him);
  if (told.length > 0 && (!aspect || ['suit', 'why', 'which'].includes(aspect)))
    return answerPicks(kind, him);
  if (!aspect && rest.length > 0) return null;
  const isOfAll = aspect && ['why', 'often', 'what', 'suit'].includes(aspect) && !OF_ONE.test(line);
  return isOfAll
    ? answerEach(ids, aspect, him)
    : routeStyles(
        ids.filter((id) => aspect !== 'time' || id !== 'clean-shaven').slice(0, 1),
        reading,
        him,
      );
};

/** A follow-up to an answer that showed styles. */
export function followStyles(reading: Reading, thread: CoachMemory, him: Him): Draft | null {
  // With no list in the thread, "the second one" counts in his result's.
  const isUnlisted = reading.places.length > 0 && thread.listed.length === 0;
  const ownKind = (reading.zone ?? zoneOf(thread)) === 'beard' ? 'beard' : 'haircut';
  const memory = isUnlisted ? { ...thread, listed: hisPicks(ownKind, him) } : thread;
  const ids = stylesOf(memory);
  const [first] = reading.places.length > 0 ? memory.listed : ids;
  if (!first) return null;
  const detail = findDetail(reading, reading.rest, memory);
  const asked = { reading, memory, him, ids, kind: kindOf(first), detail };
  return firstAnswer([byPlace, amongThem, foreseen, others, ofOne, ofSeveral], asked);
}
