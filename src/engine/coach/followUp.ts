import { CARE, isCare } from '@/data/coach/care';
import { PAIRING } from '@/data/coach/colorWords';
import { NO_MORE } from '@/data/coach/fallbacks';
import { paragraphs } from '@/data/coach/sentences';
import { isBeard, isStyle, kindOf } from '@/engine/guidance/catalog';
import type { AnsweredIntent, CoachMemory } from '@/types/coach';
import type { Aspect, Him, Zone } from '@/types/coachKnowledge';
import type { StyleId } from '@/types/styleIds';
import { answerCare, facetsOf, findMention, tellFacets, textsOf } from './answers/care';
import { answerColors } from './answers/colors';
import type { Draft } from './answers/draft';
import { answerNotebook, stylesOn } from './answers/notebook';
import { answerStyle } from './answers/style';
import {
  answerAvoid,
  answerChoice,
  answerEach,
  answerOthers,
  answerPicks,
  hisPicks,
  nameAll,
  showStyles,
} from './answers/styleList';
import { answerTopic } from './answers/topic';
import { findTopicOn, isSure, isTitledBy, rankTopics } from './choose';
import type { TopicMatch } from './match';
import { isNaming, readQuestion, type Reading } from './reading/read';
import { answerAlone, asksAny, KIND_OF_ZONE, routeStyles } from './route';
import { TOPICS_BY_QUESTION, type PlacedTopic } from './topicIndex';

const ZONE_OF_INTENT: Partial<Record<AnsweredIntent, Zone>> = {
  haircut: 'hair',
  barber_talk: 'hair',
  hair_styling: 'hair',
  hair_care: 'hair',
  beard_style: 'beard',
  beard_care: 'beard',
  shaving: 'shave',
  skin_care: 'skin',
  color: 'color',
};

/** The word that a follow-up leaves unsaid. */
const NOUN_OF_INTENT: Partial<Record<AnsweredIntent, string>> = {
  ...ZONE_OF_INTENT,
  haircut: 'haircut',
  barber_talk: 'haircut barber',
  routine: 'routine',
  scan_result: 'scan',
};

const topicOf = ({ topic }: CoachMemory): PlacedTopic | undefined =>
  TOPICS_BY_QUESTION.get(topic ?? '');
const stylesOf = ({ subject }: CoachMemory): StyleId[] => subject?.ids.filter(isStyle) ?? [];
const idsOf = ({ subject }: CoachMemory, kind: string): string[] =>
  subject?.kind === kind ? subject.ids : [];

export function zoneOf(memory: CoachMemory): Zone | null {
  const [style] = stylesOf(memory);
  const [care] = idsOf(memory, 'care').filter(isCare);
  const intent = topicOf(memory)?.group.intent;
  if (style) return isBeard(style) ? 'beard' : 'hair';
  if (care) return CARE[care].zone;
  return intent ? (ZONE_OF_INTENT[intent] ?? null) : memory.subject && 'hair';
}

/** A written answer to his new words, once the thread's noun is put beside them. */
export function findDetail({ line, rest }: Reading, memory: CoachMemory): TopicMatch | undefined {
  if (rest.length === 0) return undefined;
  const [style] = stylesOf(memory);
  const intent = topicOf(memory)?.group.intent;
  const noun = style
    ? { haircut: 'haircut hair', beard: 'beard' }[kindOf(style)]
    : ((intent && NOUN_OF_INTENT[intent]) ?? zoneOf(memory));
  const product = intent === 'hair_styling' ? 'product' : '';
  return findTopicOn(rest, rankTopics(`${line} ${noun ?? ''} ${product}`));
}

/** "And for the beard?" asks the last question again, of another part of him. */
function moveToZone(zone: Zone, memory: CoachMemory, him: Him): Draft | null {
  const kind = KIND_OF_ZONE[zone];
  const aspect = memory.aspect as Aspect | null;
  const [page] = idsOf(memory, 'notebook');
  if (kind && (page === 'last' || page === 'due' || page === 'card'))
    return answerNotebook(page, kind === 'beard', him);
  if (kind && aspect === 'avoid') return answerAvoid(kind, him);

  const [care] = idsOf(memory, 'care').filter(isCare);
  const twin = care && CARE[care].elsewhere?.[zone];
  if (twin && isCare(twin)) return answerCare([twin], aspect ? [aspect] : [], him);

  const earlier = topicOf(memory)?.topic.question;
  const again =
    earlier &&
    readQuestion(
      earlier.replace(/\b(hair(cut)?s?|beards?|skin|colors?|cut)\b/g, kind ?? zone) +
        ` ${kind ?? zone}`,
    );
  const match = again && again.zone === zone && findTopicOn(again.rest, rankTopics(again.question));
  if (match && isSure(match) && ZONE_OF_INTENT[match.entry.group.intent] === zone)
    return answerTopic(match.entry, him);
  if (!kind) return answerAlone(readQuestion(zone), him);

  const his = [...stylesOn(him.facts.notebook?.card), ...hisPicks(kind, him)].find(
    (id) => kindOf(id) === kind,
  );
  const isChoosing = !aspect || ['what', 'suit', 'why'].includes(aspect);
  if (!his || isChoosing) return answerPicks(kind, him);
  const picks = answerPicks(kind, him, '');
  const told = answerStyle(his, [aspect], him);
  return picks.listed?.[0] === his
    ? { ...told, text: paragraphs(picks.text, told.text), listed: picks.listed }
    : told;
}

function followStyles(reading: Reading, memory: CoachMemory, him: Him): Draft | null {
  const { places, leaning, aspects, line } = reading;
  const { listed } = memory;
  const chosen = places.flatMap((place) => listed.at(place) ?? []);
  const ids = places.length > 0 ? chosen : stylesOf(memory);
  const [first = listed[0]] = ids;
  if (!first || (ids.length === 0 && places.length === 0)) return null;
  const kind = kindOf(first);
  if (ids.length === 0)
    return showStyles(
      kind,
      listed,
      `I named only these: ${nameAll(listed)}. Which one do you mean?`,
    );
  const detail = findDetail(reading, memory);
  if (places.length > 0) {
    const beside = reading.pointsBack && reading.isComparing ? stylesOf(memory).slice(0, 1) : [];
    const isAgain = aspects.length === 0 && reading.carriesOn && memory.aspect;
    const asked = isAgain ? { ...reading, aspects: [memory.aspect as Aspect] } : reading;
    return routeStyles([...new Set([...beside, ...ids, ...reading.styleIds])], asked, detail, him);
  }

  const isAmong =
    /^(and )?(which|what) (one|of|is|are|would|needs|takes|has|do you|should i (get|pick|go|choose))\b|\b(pick|choose) one|your (top )?pick/.test(
      line,
    );
  const isChoice =
    isAmong &&
    (leaning !== null || aspects.every((one) => ['which', 'suit', 'what'].includes(one)));
  if (
    isChoice &&
    listed.length > 1 &&
    (leaning || (!detail && asksAny(reading, ['which', 'suit'])))
  )
    return answerChoice(listed, leaning, him);
  const wantsOther =
    leaning &&
    (ids.length > 1 || /\b(something|anything|too|any)\b/.test(line)) &&
    !reading.pointsBack;
  if (aspects.includes('else') || wantsOther)
    return answerOthers(kind, leaning ? ids : [...ids, ...listed], leaning, him);
  if (aspects.includes('avoid') || (memory.aspect === 'avoid' && aspects.includes('why')))
    return answerAvoid(kind, him);
  if (
    /^(and )?what (can|could|should|would|do|does|will) (i |you )?(get|have|go|suit|work|recommend|suggest)|^what suits/.test(
      line,
    ) &&
    !detail &&
    !reading.pointsBack
  )
    return answerPicks(kind, him);
  if (ids.length === 1) return routeStyles(ids, reading, detail, him);

  const [aspect] = aspects;
  if (detail && !asksAny(reading, ['ask', 'often', 'time'])) return answerTopic(detail.entry, him);
  if (reading.told.length > 0 && (!aspect || aspect === 'suit' || aspect === 'why'))
    return answerPicks(kind, him);
  const isOfAll =
    aspect && ['why', 'often', 'what', 'suit'].includes(aspect) && !/\b(it|that)\b/.test(line);
  return isOfAll ? answerEach(ids, aspect, him) : routeStyles([first], reading, detail, him);
}

function followTopic(reading: Reading, memory: CoachMemory, him: Him): Draft | null {
  const { aspects, rest, told, line } = reading;
  const placed = topicOf(memory);
  const careIds = idsOf(memory, 'care').filter(isCare);
  const colors = idsOf(memory, 'color');
  const last =
    colors.length > 0
      ? answerColors(colors, PAIRING.test(line), him)
      : placed
        ? answerTopic(placed, him)
        : answerCare(
            careIds,
            told.length > 0 && memory.aspect ? [memory.aspect as Aspect] : [],
            him,
          );
  if (!last) return null;

  const [care] = careIds;
  const facets = { ...placed?.group.more, ...(care && facetsOf(care)), ...placed?.topic.more };
  const own = tellFacets(placed?.topic.more ?? {}, aspects.slice(0, 1), him);
  const facet =
    own ||
    (careIds.length > 1
      ? answerCare(careIds, aspects, him)?.text
      : tellFacets(facets, aspects, him));
  const kept = { ...last, subject: memory.subject, aspect: aspects[0] ?? last.aspect };
  if (colors.length > 0 && PAIRING.test(line)) return kept;
  if (
    facet &&
    (asksAny(reading, ['often', 'lasts', 'amount', 'time', 'fails']) ||
      rest.length + told.length === 0)
  )
    return { ...kept, text: facet };

  const terms = [...rest, ...reading.toldTerms];
  const found = findDetail({ ...reading, rest: terms }, memory);
  const detail = found?.entry.topic !== placed?.topic && found;
  const isNear =
    detail &&
    (rest.length > 0
      ? ZONE_OF_INTENT[detail.entry.group.intent] === zoneOf(memory)
      : detail.entry.group.intent === last.intent);
  const isForeseen = findMention(textsOf(placed?.topic.more ?? {}), terms, him);
  if (detail && !isForeseen && isTitledBy(rest, detail))
    return answerTopic(detail.entry, him, aspects);
  const mention = findMention([facet, ...textsOf(facets), last.text], terms, him);
  if (mention) return { ...kept, text: mention };
  if (detail && isNear) return answerTopic(detail.entry, him, aspects);
  if (facet) return { ...kept, text: facet };
  const isRepeat =
    rest.length === 0 &&
    aspects.length + told.length > 0 &&
    aspects.every((aspect) => ['what', 'how', 'which', 'suit'].includes(aspect));
  return isRepeat || (found && !detail)
    ? kept
    : { ...kept, text: paragraphs(NO_MORE, last.text), isGuess: true };
}

/** The answer to a question that leans on the thread, or null when the thread is no help. */
export function answerFollowUp(reading: Reading, memory: CoachMemory, him: Him): Draft | null {
  const { styleIds, classes, careIds, places, aspects, zone, rest, told } = reading;
  const isOfHisStyle =
    careIds.join() === 'beardTrim' && stylesOf(memory).length > 0 && styleIds.length === 0;
  const isNamed = !isOfHisStyle && isNaming(reading);
  if (isNamed && places.length === 0) {
    const isBeside =
      reading.isComparing && (reading.pointsBack || /^(or|versus)\b/.test(reading.line));
    const isSameKind =
      styleIds.length + classes.length > 0
        ? stylesOf(memory).length > 0 || memory.subject?.kind === 'fade'
        : memory.subject?.kind === 'care';
    const inherited =
      aspects.length === 0 && isSameKind && memory.aspect ? [memory.aspect as Aspect] : aspects;
    const beside = isBeside && styleIds.length === 1 ? stylesOf(memory).slice(0, 1) : [];
    return answerAlone(
      {
        ...reading,
        zone: zone ?? zoneOf(memory),
        aspects: inherited,
        styleIds: [...new Set([...beside, ...styleIds])],
      },
      him,
    );
  }
  const isElsewhere = zone && zone !== zoneOf(memory) && places.length === 0 && told.length === 0;
  if (isElsewhere && reading.carriesOn && aspects.length === 0 && rest.length === 0)
    return moveToZone(zone, memory, him);

  const [page] = idsOf(memory, 'notebook');
  if (
    (page === 'last' || page === 'due') &&
    !asksAny(reading, ['often', 'which', 'how', 'suit', 'effort', 'diy'])
  )
    return answerNotebook('last', zone === 'beard', him);
  if (page === 'card' && asksAny(reading, ['ask', 'length', 'what']))
    return answerNotebook('card', false, him);

  const [measure] = [...idsOf(memory, 'guard'), ...idsOf(memory, 'fade')];
  if (measure && places.length === 0)
    return answerAlone(readQuestion(`${reading.line}, ${memory.subject?.ids.join(' or ')}`), him);
  return followStyles(reading, memory, him) ?? followTopic(reading, memory, him);
}
