import { NOT_OF_STYLES, OF_HIS_PICKS, OF_HIS_STYLE, WHICH_STYLE } from '@/data/coach/asking';
import { CARE } from '@/data/coach/care';
import { CLOTHES, PAIRING } from '@/data/coach/colorWords';
import { NEAREST, UNSURE } from '@/data/coach/fallbacks';
import { OF_THE_APP } from '@/data/coach/refusals/signs';
import { paragraphs } from '@/data/coach/sentences';
import { EVERYDAY_NAME } from '@/data/coach/styleWords';
import { kindOf } from '@/engine/guidance/catalog';
import { guardOf } from '@/engine/guidance/lengths';
import type { Aspect, Him } from '@/types/coachKnowledge';
import type { StyleKind } from '@/types/guidance';
import { answerCare, findMention, textsOf } from '../answers/care';
import { answerColors } from '../answers/colors';
import type { Draft } from '../answers/draft';
import { answerLengths } from '../answers/lengths';
import { stylesOn } from '../answers/notebook';
import { answerOrder } from '../answers/style';
import { isRuledOut, theStyle } from '../answers/styleFacts';
import {
  answerAvoid,
  answerChoice,
  answerOthers,
  answerPicks,
  hisPicks,
} from '../answers/styleList';
import { answerTopic, kindListedBy } from '../answers/topic';
import { findTopicOn, isSure, isTitledBy, rankTopics } from '../choose';
import type { TopicMatch } from '../match';
import { asksAny, isNaming, type Reading } from '../reading/read';
import { isPlain, termsOf } from '../terms';
import { firstAnswer, type Rule } from './rules';
import { OF_THE_STYLE, routeStyles } from './styles';
import { KIND_OF_ZONE } from './thread';

interface Asked {
  reading: Reading;
  him: Him;
  matches: readonly TopicMatch[];
  /** A written answer to words that no name or aspect accounts for. */
  detail: TopicMatch | undefined;
}

const CHOOSING: readonly Aspect[] = ['which', 'suit', 'else', 'avoid'];

const written = ({ entry }: TopicMatch, { reading, him }: Asked): Draft =>
  answerTopic(entry, him, reading.aspects);

/** He asks a topic's own question, and nothing more. */
const ownQuestion: Rule<Asked> = (asked) => {
  const [best] = asked.matches;
  const { careIds, styleIds, lengths, colors, aspects, rest } = asked.reading;
  if (!best?.hasTitle || best.share < 1 || lengths.length + colors.length > 0) return null;
  const hasFacts =
    careIds.join() === best.entry.topic.about ||
    (styleIds.length > 0 &&
      rest.length + careIds.length === 0 &&
      !EVERYDAY_NAME.test(asked.reading.calledIt));
  return hasFacts && aspects.length > 0 && styleIds.length < 2 ? null : written(best, asked);
};

const measures: Rule<Asked> = ({ reading, him, matches, detail }) => {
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
  const isInPassing =
    (isRuled && (styleIds.length + reading.told.length > 0 || asksAny(reading, CHOOSING))) ||
    (asksAny(reading, ['ask', 'time', 'often', 'which']) && rest.length + styleIds.length > 0) ||
    (detail !== undefined && detail.entry.group.intent !== 'barber_talk');
  return lengths.length === 0 || isInPassing
    ? null
    : answerLengths(lengths, zone === 'beard', reading.isComparing, him);
};

/** "How do I trim my mustache" has an answer that is written for any mustache. */
const writtenForName: Rule<Asked> = (asked) => {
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

const namedStyles: Rule<Asked> = ({ reading, him, detail }) => {
  const { styleIds, careIds, line, fade, isComparing } = reading;
  // "What beard goes with a buzz cut" asks for beards, and a drop fade is no style to set beside one.
  const wanted = WHICH_STYLE.exec(line)?.[0];
  const isOfOtherKind =
    wanted && styleIds.every((id) => (kindOf(id) === 'beard') !== wanted.includes('beard'));
  if (isOfOtherKind && /beard|cut/.test(wanted) && styleIds.length > 0)
    return answerPicks(wanted.includes('beard') ? 'beard' : 'haircut', him);
  if (fade && isComparing && detail && styleIds.length === 1)
    return answerTopic(detail.entry, him, reading.aspects);
  const isOfCare =
    careIds.some((id) => id !== 'beardTrim') && !asksAny(reading, ['ask', 'suit', 'diy', 'length']);
  const isOfProduct = careIds.every((id) => CARE[id].intent === 'hair_styling');
  if (!isOfCare) return routeStyles(styleIds, reading, him, detail);
  const own = isOfProduct ? routeStyles(styleIds, { ...reading, aspects: ['which'] }, him) : null;
  return (
    own && {
      ...own,
      text: paragraphs(
        own.text,
        reading.zone === 'hair' && answerCare(careIds, reading.aspects, him)?.text,
      ),
    }
  );
};

const namedColors: Rule<Asked> = ({ reading: { colors, line, rest, aspects }, him, detail }) => {
  const isOfClothes =
    rest.length === 0 || CLOTHES.test(line) || PAIRING.test(line) || aspects.includes('suit');
  const isAbout = detail ? detail.entry.group.intent === 'color' : isOfClothes || rest.length < 3;
  return colors.length > 0 && isAbout ? answerColors(colors, PAIRING.test(line), him) : null;
};

/** "How do I ask for a fringe" is answered for the first fringe that he can wear. */
const classOfStyles: Rule<Asked> = ({ reading, him, detail }) => {
  const {
    classes: [ids, other],
    careIds,
    rest,
  } = reading;
  if (!ids || other || careIds.length > 0 || !asksAny(reading, OF_THE_STYLE)) return null;
  if (detail && rest.length > 1) return null;
  const wearable = ids.filter((id) => !isRuledOut(id, him));
  return routeStyles([...wearable, ...ids].slice(0, 1), { ...reading, fade: null }, him);
};

const namedCare: Rule<Asked> = (asked) => {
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
  if (
    !detail ||
    (mention && careIds.join() === detail.entry.topic.about && !isTitledBy(rest, detail))
  )
    return mention && !own.text.includes(mention)
      ? { ...own, text: paragraphs(mention, own.text) }
      : own;

  const draft = written(detail, asked);
  const isMissed =
    asksAny(reading, ['often', 'amount']) &&
    !detail.entry.topic.more?.often &&
    !draft.text.includes(own.text);
  return { ...own, ...draft, text: paragraphs(isMissed && own.text, draft.text) };
};

function findKind({ zone, told, rest, aspects, line }: Reading): StyleKind | undefined {
  if (zone && zone !== 'skin') return KIND_OF_ZONE[zone];
  if (told.some((one) => one.startsWith('beard'))) return 'beard';
  const isOfHair = told.some((one) => /^(texture|density|hairline|crown|gray)/.test(one));
  return isOfHair ||
    WHICH_STYLE.test(line) ||
    (rest.length === 0 && aspects.some((one) => CHOOSING.includes(one)))
    ? 'haircut'
    : undefined;
}

/** "Which cut?", with nothing more than his hair or a wish to go by. */
const hisList: Rule<Asked> = (asked) => {
  const { reading, him, matches, detail } = asked;
  const { told, leaning, aspects, rest, line, classes } = reading;
  const kind = findKind(reading);
  const isOutright = WHICH_STYLE.test(line);
  const listing = matches.filter(({ entry }) => kindListedBy(entry.topic) === kind);
  const tailored = isOutright ? findTopicOn(rest, listing) : detail;
  if (!kind || (!isOutright && (detail || classes.length > 0 || NOT_OF_STYLES.test(line))))
    return null;
  if (tailored) return written(tailored, asked);
  if (aspects.includes('avoid')) return answerAvoid(kind, him);

  const [best] = matches;
  const isOfSomethingElse =
    best &&
    !best.entry.topic.styles &&
    isSure(best) &&
    best.filled.some(({ length }) => length > 1);
  const isChoosing = asksAny(reading, CHOOSING) || rest.length === 0;
  const isOfDoing =
    asksAny(reading, ['how', 'ask', 'time', 'often', 'diy', 'cost', 'when', 'length', 'effort']) &&
    leaning !== 'easier';
  if (!isOutright && (isOfSomethingElse || !isChoosing || isOfDoing)) return null;
  if (leaning && !reading.isComparing) return answerOthers(kind, [], leaning, him);
  const tip =
    told.length > 0 &&
    listing
      .slice(0, 3)
      .find(({ entry, filled }) => filled.length > 0 && entry.topic.styles === kind);
  return tip ? written(tip, asked) : answerPicks(kind, him);
};

/** With no style named, "how long should the sides be?" is about his card, or else his top pick. */
const hisOwnStyle: Rule<Asked> = ({ reading, him }) => {
  const { zone, line, rest, leaning } = reading;
  const kind = zone === 'beard' ? 'beard' : 'haircut';
  const isOfLength =
    reading.aspects.includes('length') &&
    /\b(sides|top|hair|beard)\b/.test(line) &&
    rest.length <= 1 &&
    !leaning;
  const kept = stylesOn(him.facts.notebook?.card).filter((id) => kindOf(id) === kind);
  const isOfCard =
    kept.length > 0 &&
    zone === 'hair' &&
    rest.length === 0 &&
    reading.told.length === 0 &&
    ['often', 'lasts', 'how'].includes(reading.aspects.join());
  if (isNaming(reading)) return null;
  if (OF_HIS_PICKS.test(line)) return answerChoice(hisPicks(kind, him), leaning, him);
  if (
    !isOfLength &&
    !isOfCard &&
    !(OF_HIS_STYLE.test(line) && asksAny(reading, ['how', 'why', ...OF_THE_STYLE]))
  )
    return null;
  const [id] = [...kept, ...hisPicks(kind, him).filter((one) => one !== 'clean-shaven')];
  const draft = id && routeStyles([id], reading, him);
  return draft
    ? {
        ...draft,
        text: paragraphs(
          `${kept.length > 0 ? 'Your card has' : 'I’d start with'} ${theStyle(id)}.`,
          draft.text,
        ),
      }
    : null;
};

const nearestTopic: Rule<Asked> = (asked) => {
  const { matches, detail, reading } = asked;
  const [best] = matches;
  const isBestWhole =
    best?.filled.flat().some((term) => !isPlain(term)) && best.entry.topic.answer !== '';
  const chosen = isBestWhole ? best : (detail ?? best);
  if (
    !chosen ||
    (reading.isForeign && !reading.zone && chosen.unknown.length > chosen.filled.flat().length)
  )
    return null;
  const draft = written(chosen, asked);
  if (isSure(chosen) || (chosen === detail && isTitledBy(reading.rest, chosen))) return draft;
  if (chosen.filled.length > 0)
    return { ...draft, text: paragraphs(NEAREST, draft.text), isGuess: true };
  const followUps = matches.map(({ entry }) => entry.topic.question);
  return { intent: draft.intent, text: UNSURE, followUps, isGuess: true };
};

const RULES = [
  hisOwnStyle,
  ownQuestion,
  measures,
  writtenForName,
  namedStyles,
  namedColors,
  classOfStyles,
  namedCare,
  hisList,
  nearestTopic,
];

/** The answer to a question that stands by itself, or null when there is none. */
export function answerAlone(reading: Reading, him: Him): Draft | null {
  const {
    question,
    styleIds: [named],
    rest,
  } = reading;
  const isBare = !reading.zone && !isNaming(reading) && termsOf(question).every(isPlain);
  if (
    isBare &&
    reading.aspects.length > 0 &&
    !asksAny(reading, ['ask', ...CHOOSING]) &&
    !OF_THE_APP.test(reading.line)
  )
    return null;
  const matches = rankTopics(named && rest.length > 0 ? `${question} ${kindOf(named)}` : question);
  // "How do I crop a photo" names a cut only by chance.
  if (
    matches.length === 0 &&
    rest.length > 0 &&
    (reading.isForeign ||
      !(named || reading.zone || reading.careIds.length > 0) ||
      reading.aspects.length === 0)
  )
    return null;
  return firstAnswer(RULES, { reading, him, matches, detail: findTopicOn(rest, matches) });
}
