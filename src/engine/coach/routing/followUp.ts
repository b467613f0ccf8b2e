import { CARE, isCare } from '@/data/coach/care';
import { paragraphs, say } from '@/data/coach/sentences';
import { kindOf, styleOf } from '@/engine/guidance/catalog';
import type { CoachMemory } from '@/types/coach';
import type { Zone } from '@/types/coachKnowledge';
import { answerCare } from '../answers/care';
import type { Draft } from '../answers/draft';
import { findMention, textsOf } from '../answers/lookUp';
import { answerNotebook, isNotebookPage, stylesOn } from '../answers/notebook';
import { answerStyle } from '../answers/style';
import { answerAvoid, answerPicks, hisPicks } from '../answers/styleList';
import { answerTopic } from '../answers/topic';
import { findTopicOn, isSure, rankTopics } from '../choose';
import { asksAny, isNaming, readQuestion, type Reading } from '../reading/read';
import { termsOf } from '../terms';
import { KIND_OF_ZONE, ZONE_OF_INTENT } from '../zones';
import { answerAlone } from './alone';
import type { InThread } from './asked';
import { followStyles } from './followStyles';
import { ofTopic } from './followTopic';
import { firstAnswer, type Rule } from './rules';
import { aspectsOf, careOf, idsOf, stylesOf, topicOf, zoneOf } from './thread';

const ZONE_NOUN = /\b(hair(cut)?s?|beards?|skin|colors?|cut)\b/g;

/** "Do I need wax?", after a style. */
export const isProductFor = ({ careIds }: Reading, memory: CoachMemory): boolean =>
  stylesOf(memory).length === 1 &&
  careIds.length === 1 &&
  careIds.every((id) => CARE[id].intent === 'hair_styling' && id !== 'fibers');

/** "Mine is about 2 inches" names a length and asks nothing about it. */
export const tellsHisLength = ({ told, styleIds }: Reading): boolean =>
  told.some((one) => one.startsWith('length')) && styleIds.length === 0;

/** "What about a quiff?" asks the last question again, of something else. */
const newSubject: Rule<InThread> = ({ reading, memory, him }) => {
  const { styleIds, classes, careIds, places, aspects, zone, isComparing, pointsBack, line } =
    reading;
  const isTrimOfStyle =
    careIds.join() === 'beardTrim' && stylesOf(memory).length > 0 && styleIds.length === 0;
  const isOfGuard = pointsBack && isComparing && memory.subject?.kind === 'guard';
  if (
    !isNaming(reading) ||
    tellsHisLength(reading) ||
    places.length > 0 ||
    isTrimOfStyle ||
    isOfGuard
  )
    return null;
  const [meant] = pointsBack ? stylesOf(memory) : [];
  const wasOfCare = memory.subject?.kind === 'care';
  const isSameKind = styleIds.length + classes.length > 0 ? !wasOfCare : wasOfCare;
  const isBeside = isComparing && (pointsBack || /^(or|versus|compared)\b/.test(line));
  const earlier = stylesOf(memory).slice(
    0,
    (isBeside && styleIds.length === 1) || isProductFor(reading, memory) ? 1 : 0,
  );
  return answerAlone(
    {
      ...reading,
      question: zone
        ? reading.question
        : say(reading.question, zoneOf(memory), meant && styleOf(meant).name),
      zone: zone ?? zoneOf(memory),
      aspects:
        aspects.length === 0 &&
        isSameKind &&
        !isBeside &&
        !/^(can|is|does|should|will|would)\b/.test(line)
          ? aspectsOf(memory)
          : aspects,
      // After products, "which one for a quiff?" asks for a product.
      line: wasOfCare && aspects.includes('which') ? `${line} product` : line,
      styleIds: [...new Set([...earlier, ...styleIds])],
      careIds:
        isBeside && careIds.length === 1 ? [...new Set([...careOf(memory), ...careIds])] : careIds,
    },
    him,
  );
};

function askTopicAgain(zone: Zone, { memory, him }: InThread): Draft | null {
  const noun = KIND_OF_ZONE[zone] ?? zone;
  const again = readQuestion(`${memory.topic?.replace(ZONE_NOUN, noun) ?? ''} ${noun}`);
  const match = findTopicOn(again.rest, rankTopics(again.question, { odds: again.odds }));
  return match && isSure(match) && ZONE_OF_INTENT[match.entry.group.intent] === zone
    ? answerTopic(match.entry, him)
    : null;
}

/** "And for the beard?" asks the last question again, of another part of him. */
const newZone: Rule<InThread> = (asked) => {
  const {
    reading: { zone, places, told, aspects, rest },
    memory,
    him,
  } = asked;
  const isBare = places.length + told.length + aspects.length + rest.length === 0;
  if (!zone || !isBare || (zone === zoneOf(memory) && memory.subject)) return null;

  const kind = KIND_OF_ZONE[zone];
  const page = idsOf(memory, 'notebook').find(isNotebookPage);
  if (kind && page) return answerNotebook(page, kind === 'beard', him);
  if (kind && memory.aspect === 'avoid') return answerAvoid(kind, him);
  const placed = topicOf(memory);
  const foreseen = findMention(
    [...textsOf(placed?.topic.more ?? {}), zoneOf(memory) ? undefined : placed?.topic.answer],
    termsOf(kind ?? zone),
    him,
  );
  if (placed && foreseen) return { ...answerTopic(placed, him), text: foreseen.text };
  const twins = careOf(memory)
    .flatMap((id) => CARE[id].elsewhere?.[zone] ?? [])
    .filter(isCare);
  const same = answerCare(twins.slice(0, 1), aspectsOf(memory), him) ?? askTopicAgain(zone, asked);
  if (same || !kind) return same ?? answerAlone(readQuestion(zone), him);

  const earlier = aspectsOf(memory).filter((aspect) => !['what', 'suit', 'why'].includes(aspect));
  const kept = stylesOn(him.facts.notebook?.card).find((id) => kindOf(id) === kind);
  const his = kept ?? hisPicks(kind, him).find((id) => id !== 'clean-shaven');
  if (!his || earlier.length === 0) return answerPicks(kind, him);
  const [draft, picks] = [answerStyle(his, earlier, him), answerPicks(kind, him, '')];
  return kept
    ? draft
    : { ...draft, text: paragraphs(picks.text, draft.text), listed: picks.listed };
};

const ofNotebook: Rule<InThread> = ({ reading, memory, him }) => {
  const page = idsOf(memory, 'notebook').find(isNotebookPage);
  const isOfStyle =
    stylesOf(memory).length > 0 &&
    asksAny(reading, ['often', 'which', 'how', 'suit', 'effort', 'diy', 'why', 'else']);
  if (!page || isOfStyle || reading.places.length > 0) return null;
  if (/\b(next|again|back)\b/.test(reading.line) && !reading.aspects.includes('ask'))
    return answerNotebook('due', false, him);
  return answerNotebook(
    page === 'due' && /\blast\b/.test(reading.line) ? 'last' : page,
    false,
    him,
  );
};

const ofMeasure: Rule<InThread> = ({ reading, memory, him }) => {
  const measures = [...idsOf(memory, 'guard'), ...idsOf(memory, 'fade')];
  if (measures.length === 0 || reading.places.length > 0) return null;
  return answerAlone(readQuestion(`${reading.line}, ${measures.join(' or ')}`), him);
};

/** "The second one" may count in products or colors that he has just compared. */
const ofCompared: Rule<InThread> = ({ reading, memory, him }) => {
  const { subject } = memory;
  const ids = reading.places.flatMap((place) => subject?.ids.at(place) ?? []);
  if (
    ids.length === 0 ||
    !subject ||
    !['care', 'color'].includes(subject.kind) ||
    subject.ids.length < 2
  )
    return null;
  return ofTopic({
    reading: { ...reading, aspects: [...reading.aspects, 'what'] },
    memory: { ...memory, subject: { ...subject, ids } },
    him,
  });
};

const ofStyles: Rule<InThread> = ({ reading, memory, him }) => followStyles(reading, memory, him);

/** The answer to a question that leans on the thread, or null when the thread is no help. */
export const answerFollowUp: Rule<InThread> = (asked) =>
  firstAnswer([newSubject, ofMeasure, newZone, ofNotebook, ofCompared, ofStyles, ofTopic], asked);
