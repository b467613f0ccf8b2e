import { AMONG_THEM, IN_PASSING, OF_VISITS, WHAT_THEN, WHICH_STYLE } from '@/data/coach/asking';
import { CARE } from '@/data/coach/care';
import { paragraphs, say } from '@/data/coach/sentences';
import type { CoachMemory } from '@/types/coach';
import type { Him } from '@/types/coachKnowledge';
import { findMention, textsOf } from '../answers/care';
import type { Draft } from '../answers/draft';
import { answerNotebook, findNotebookPage } from '../answers/notebook';
import { answerSteps } from '../answers/steps';
import { answerStyle } from '../answers/style';
import { hisPicks } from '../answers/styleList';
import { answerTopic } from '../answers/topic';
import { asksAny, isNaming, type Reading } from '../reading/read';
import { TOPICS_BY_QUESTION } from '../topicIndex';
import { answerAlone } from './alone';
import { answerFollowUp, isProductFor, tellsHisLength } from './followUp';
import { firstAnswer, type Rule } from './rules';
import { OF_THE_STYLE } from './styles';
import { careOf, findDetail, stylesOf, topicOf, ZONE_OF_INTENT, zoneOf } from './thread';

interface Asked {
  reading: Reading;
  memory: CoachMemory;
  him: Him;
}

const CUED = [...TOPICS_BY_QUESTION.values()].filter(({ topic }) => topic.cue);
/** With more unexplained terms than this, a question has a subject of its own. */
const MOST_LOOSE_TERMS = 2;

/** Whether his words make sense of the last subject, as "the awkward stage" does of growing hair. */
function fitsThread({ reading: { line, rest, isForeign }, memory, him }: Asked): boolean {
  if (isForeign || rest.length > MOST_LOOSE_TERMS) return false;
  const detail = findDetail(line, rest, memory);
  const isNear =
    detail &&
    zoneOf(memory) !== null &&
    ZONE_OF_INTENT[detail.entry.group.intent] === zoneOf(memory);
  const known = [topicOf(memory)?.topic.more ?? {}, ...careOf(memory).map((id) => CARE[id])];
  return isNear || findMention(known.flatMap(textsOf), rest, him) !== undefined;
}

function leansOnThread({ reading, memory }: Asked): boolean {
  const { zone, aspects, rest, told, line, carriesOn, leaning } = reading;
  if (reading.places.length > 0) return true;
  if (!memory.subject && !memory.topic) return false;
  if (WHICH_STYLE.test(line) && memory.subject?.kind !== 'style') return false;
  if (reading.pointsBack) return true;
  if (isNaming(reading))
    return (
      reading.isNamedByZone ||
      tellsHisLength(reading) ||
      (!zone && isProductFor(reading, memory)) ||
      (aspects.length === 0 && (carriesOn || rest.length === 0))
    );
  if (!zone)
    return (
      carriesOn ||
      leaning !== null ||
      WHAT_THEN.test(line) ||
      AMONG_THEM.test(line) ||
      (rest.length === 0 && aspects.length + told.length > 0)
    );
  if (rest.length > 0) return carriesOn && aspects.length === 0;

  const isSameZone = zone === zoneOf(memory);
  if (aspects.length === 0)
    return carriesOn || (told.length > 0 && (isSameZone || !IN_PASSING.test(line)));
  if (memory.subject?.kind === 'care')
    return isSameZone && (IN_PASSING.test(line) || asksAny(reading, ['when', 'amount']));
  // "How often do I need a haircut?" is about the cut that was just named.
  const isOfIt = stylesOf(memory).length === 1 && asksAny(reading, OF_THE_STYLE);
  return isSameZone && (isOfIt || aspects.includes('else'));
}

const ofRecords: Rule<Asked> = ({ reading, memory, him }) => {
  const page = findNotebookPage(reading);
  return page
    ? answerNotebook(page, reading.zone === 'beard', him)
    : answerSteps(reading, careOf(memory)[0], him);
};

const cued: Rule<Asked> = ({ reading: { line, aspects }, him }) => {
  const placed = !aspects.includes('ask') && CUED.find(({ topic }) => topic.cue?.test(line));
  return placed ? { ...answerTopic(placed, him, aspects), isCertain: true } : null;
};

/** "What do I tell my barber?" gets his card, or else his top pick, unless a style was just named. */
const forTheBarber: Rule<Asked> = ({ reading, memory, him }) => {
  const { aspects, rest, places, zone, pointsBack } = reading;
  const isOpen =
    aspects.join() === 'ask' &&
    !isNaming({ ...reading, careIds: reading.careIds.filter((id) => id !== 'beardTrim') }) &&
    rest.length + places.length === 0 &&
    !/\b(not|only|too)\b/.test(reading.line);
  const shown = !zone || zone === zoneOf(memory) ? stylesOf(memory) : [];
  const isForeseen =
    memory.subject?.kind === 'fade' ||
    memory.subject?.kind === 'guard' ||
    topicOf(memory)?.topic.more?.ask;
  if (
    !isOpen ||
    shown.length === 1 ||
    isForeseen ||
    (pointsBack && (memory.subject ?? memory.topic))
  )
    return null;
  if (him.facts.notebook?.card) return answerNotebook('card', false, him);

  const [pick] = [...shown, ...hisPicks(zone === 'beard' ? 'beard' : 'haircut', him)];
  if (!pick) return null;
  const draft = answerStyle(pick, ['ask'], him);
  const lead =
    him.family || shown.length > 0
      ? 'Here are the words for your top pick.'
      : 'Here is an example.';
  const rule =
    'A barber needs lengths for the top and the sides, how high to fade or taper, and the neckline. A photo helps too.';
  return {
    ...draft,
    text: paragraphs(say(lead, draft.text), zone !== 'beard' && rule),
    isPrivate: shown.length > 0,
  };
};

/** "How often back in the chair?" is about the last cut, and never about a guard or a product. */
const ofVisits: Rule<Asked> = ({ reading, memory, him }) => {
  const isOfGuard = memory.subject?.kind === 'guard' && reading.rest.length === 0;
  const isAsked =
    ['often', 'lasts'].includes(reading.aspects[0] ?? '') &&
    (isOfGuard || OF_VISITS.test(reading.line)) &&
    !isNaming(reading) &&
    reading.places.length === 0;
  if (!isAsked || zoneOf(memory) !== 'hair' || (reading.zone ?? 'hair') !== 'hair') return null;
  const [cut, another] = stylesOf(memory);
  if (cut) return another ? null : { ...answerStyle(cut, reading.aspects, him), isPrivate: true };
  const placed = TOPICS_BY_QUESTION.get('How often should I get a haircut?');
  const isOfNeither = ['guard', 'care'].includes(memory.subject?.kind ?? '');
  return placed && isOfNeither ? { ...answerTopic(placed, him), isPrivate: true } : null;
};

const tapped: Rule<Asked> = ({ reading: { question, aspects }, memory, him }) => {
  const placed = TOPICS_BY_QUESTION.get(question);
  return placed && !(aspects.join() === 'ask' && stylesOf(memory).length === 1)
    ? answerTopic(placed, him, aspects)
    : null;
};

/** The thread is tried first for a question that leans on it, and last for a short one that does not. */
const typed: Rule<Asked> = (asked) => {
  const { reading, memory, him } = asked;
  const follow = (): Draft | null => {
    const draft = answerFollowUp(reading, memory, him);
    return draft && { ...draft, isPrivate: true };
  };
  const followed = leansOnThread(asked) ? follow() : null;
  const isOpenChoice = !reading.pointsBack && asksAny(reading, ['avoid', 'suit', 'which']);
  if (followed && (!followed.isGuess || (reading.rest.length === 0 && !isOpenChoice)))
    return followed;

  const alone = answerAlone(reading, him);
  const isOpen = !followed && !reading.zone && !isNaming(reading);
  const near = isOpen && fitsThread(asked) && follow();
  if (near && !near.isGuess && near.topic !== alone?.topic) return near;
  if (alone && !alone.isGuess) return alone;
  if (followed || reading.zone || reading.rest.length > MOST_LOOSE_TERMS) return followed ?? alone;
  const late = reading.isForeign ? null : follow();
  return late && !late.isGuess && (alone || reading.aspects.length > 0) ? late : alone;
};

/** The grooming answer to a question, by itself or by the thread. Null when there is none. */
export const draftAnswer = (reading: Reading, memory: CoachMemory, him: Him): Draft | null =>
  firstAnswer([ofRecords, cued, forTheBarber, ofVisits, tapped, typed], { reading, memory, him });
