import { isCare } from '@/data/coach/care';
import { paragraphs, say } from '@/data/coach/sentences';
import { isStyle } from '@/engine/guidance/catalog';
import type { CoachMemory } from '@/types/coach';
import type { Him } from '@/types/coachKnowledge';
import type { Draft } from './answers/draft';
import { answerNotebook, findNotebookPage } from './answers/notebook';
import { answerSteps } from './answers/steps';
import { answerStyle } from './answers/style';
import { hisPicks } from './answers/styleList';
import { answerTopic } from './answers/topic';
import { answerFollowUp, findDetail, zoneOf } from './followUp';
import { isNaming, type Reading } from './reading/read';
import { answerAlone } from './route';
import { TOPICS_BY_QUESTION } from './topicIndex';

const CUED = [...TOPICS_BY_QUESTION.values()].filter(({ topic }) => topic.cue);

/** Questions about his own records, and wording that can mean only one topic. */
function answerOutright(reading: Reading, memory: CoachMemory, him: Him): Draft | null {
  const page = findNotebookPage(reading.line);
  if (page) return answerNotebook(page, reading.zone === 'beard', him);
  const cued = CUED.find(({ topic }) => topic.cue?.test(reading.line));
  if (cued && !reading.aspects.includes('ask'))
    return { ...answerTopic(cued, him), isCertain: true };
  return answerSteps(reading, memory.subject?.ids.find(isCare), him);
}

function leansOnThread(reading: Reading, memory: CoachMemory): boolean {
  const { zone, aspects, rest, told, line } = reading;
  if (reading.places.length > 0) return true;
  if (!memory.subject && !memory.topic) return false;
  if (reading.pointsBack) return true;
  if (isNaming(reading)) return aspects.length === 0 && (reading.carriesOn || rest.length === 0);
  if (!zone)
    return line !== '' && (reading.carriesOn || rest.length === 0 || reading.leaning !== null);
  // In "which is better for thin hair", the hair is not what he asks about.
  if (
    memory.subject?.kind === 'care' &&
    rest.length === 0 &&
    zone === zoneOf(memory) &&
    !/\b(cuts?|haircuts?|styles?|beards)\b/.test(line) &&
    /\b(for|with|on|in) (\w+ ){0,3}(hair|skin|beard)$/.test(line)
  )
    return true;
  if (aspects.length === 0)
    return (
      reading.carriesOn ||
      (told.length > 0 && rest.length === 0 && !/\b(what|which|for)\b/.test(line))
    );
  // "How often do I need a haircut?" is about the cut that was just named.
  const isOneStyle = memory.subject?.kind === 'style' && memory.subject.ids.length === 1;
  return (
    zone === zoneOf(memory) &&
    rest.length === 0 &&
    (aspects.includes('else') ||
      (isOneStyle && ['often', 'time', 'length'].includes(aspects[0] ?? '')))
  );
}

/** The grooming answer to a question, by itself or by the thread. Null when there is none. */
export function draftAnswer(reading: Reading, memory: CoachMemory, him: Him): Draft | null {
  const outright = answerOutright(reading, memory, him);
  if (outright) return outright;

  const tapped = TOPICS_BY_QUESTION.get(reading.question);
  const isForBarber =
    reading.aspects.join() === 'ask' &&
    !isNaming(reading) &&
    reading.rest.length + reading.places.length === 0;
  const isOfCard =
    isForBarber && !reading.pointsBack && memory.subject?.ids.filter(isStyle).length !== 1;
  if (isOfCard && him.facts.notebook?.card) return answerNotebook('card', false, him);

  const isOfStyles = memory.subject?.kind === 'style';
  const followed =
    (!tapped || (isForBarber && isOfStyles)) &&
    leansOnThread(reading, memory) &&
    answerFollowUp(reading, memory, him);
  if (followed && !followed.isGuess) return { ...followed, isPrivate: true };

  const alone = tapped ? answerTopic(tapped, him, reading.aspects) : answerAlone(reading, him);
  const [pick] = isForBarber ? hisPicks(reading.zone === 'beard' ? 'beard' : 'haircut', him) : [];
  if (alone && pick) {
    const example = answerStyle(pick, ['ask'], him);
    const lead = him.family ? 'Here is your top pick.' : 'Here is an example.';
    return {
      ...example,
      text: paragraphs(reading.zone !== 'beard' && alone.text, say(lead, example.text)),
    };
  }
  if (alone && !alone.isGuess && (!followed || reading.rest.length > 0)) return alone;
  if (followed && (reading.pointsBack || reading.carriesOn || reading.aspects.length > 0))
    return { ...followed, isPrivate: true };
  const detail = !reading.zone && zoneOf(memory) && alone && findDetail(reading, memory);
  return detail ? { ...answerTopic(detail.entry, him), isPrivate: true } : alone;
}
