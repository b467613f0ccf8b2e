import { OF_VISITS } from '@/data/coach/asking';
import { paragraphs, say } from '@/data/coach/sentences';
import { SMALL_TALK } from '@/data/coach/topics/other';
import type { CoachMemory } from '@/types/coach';
import type { Him } from '@/types/coachKnowledge';
import type { Draft } from '../answers/draft';
import { answerNotebook, findNotebookPage } from '../answers/notebook';
import { answerSteps } from '../answers/steps';
import { answerStyle } from '../answers/style';
import { hisPicks } from '../answers/styleList';
import { answerTopic } from '../answers/topic';
import { isNaming, type Reading } from '../reading/read';
import { TOPICS_BY_QUESTION, type PlacedTopic } from '../topicIndex';
import { KIND_OF_ZONE } from '../zones';
import type { InThread } from './asked';
import { noted } from './notes';
import { firstAnswer, type Rule } from './rules';
import { withSecondOpinion } from './secondOpinion';
import { careOf, stylesOf, topicOf, zoneOf } from './thread';
import { typed } from './typed';

const CUED = [...TOPICS_BY_QUESTION.values()].filter(({ topic }) => topic.cue);

const ofRecords: Rule<InThread> = ({ reading, memory, him }) => {
  const page = findNotebookPage(reading);
  return page
    ? answerNotebook(page, reading.zone === 'beard', him)
    : answerSteps(reading, careOf(memory)[0], him);
};

/** A cue in the story counts only when the question adds no subject to it. */
const cued: Rule<InThread> = ({ reading: { line, asking, restAsked, aspects }, him }) => {
  const isCued = ({ topic, group }: PlacedTopic): boolean =>
    topic.cue?.test(line) === true &&
    (group === SMALL_TALK || restAsked.length === 0 || topic.cue.test(asking));
  const placed = !aspects.includes('ask') && CUED.find(isCued);
  return placed ? { ...answerTopic(placed, him, aspects), isCertain: true } : null;
};

/** "What do I tell my barber?" gets his card, or else his top pick, unless a style was just named. */
const forTheBarber: Rule<InThread> = ({ reading, memory, him }) => {
  const { aspects, rest, places, zone, pointsBack } = reading;
  const isOpen =
    aspects.join() === 'ask' &&
    (!zone || zone in KIND_OF_ZONE) &&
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

  const isOfBeard = (zone ?? zoneOf(memory)) === 'beard';
  const [pick] = [...shown, ...hisPicks(isOfBeard ? 'beard' : 'haircut', him)];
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
    text: paragraphs(say(lead, draft.text), !isOfBeard && rule),
    isPrivate: shown.length > 0,
  };
};

/** "How often back in the chair?" is about the last cut, and never about a guard or a product. */
const ofVisits: Rule<InThread> = ({ reading, memory, him }) => {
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

const tapped: Rule<InThread> = ({ reading: { question, aspects }, him }) => {
  const placed = TOPICS_BY_QUESTION.get(question);
  const isOfHisCut = placed?.topic.link === 'haircut' && aspects.join() === 'ask';
  return placed && !isOfHisCut ? answerTopic(placed, him, aspects) : null;
};

const inHisWords: Rule<InThread> = (asked) => withSecondOpinion(typed(asked), asked);

const RULES = [ofRecords, ofVisits, tapped, noted, cued, forTheBarber, inHisWords];

/** The grooming answer to a question, by itself or by the thread. Null when there is none. */
export const draftAnswer = (reading: Reading, memory: CoachMemory, him: Him): Draft | null =>
  firstAnswer(RULES, { reading, memory, him });
