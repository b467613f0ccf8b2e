import { NOT_OF_STYLES, OF_HIS_PICKS, OF_HIS_STYLE, WHICH_STYLE } from '@/data/coach/asking';
import { NEAREST, UNSURE } from '@/data/coach/fallbacks';
import { OF_THE_APP } from '@/data/coach/refusals/signs';
import { paragraphs } from '@/data/coach/sentences';
import { EVERYDAY_NAME } from '@/data/coach/styleWords';
import { kindOf } from '@/engine/guidance/catalog';
import type { Him } from '@/types/coachKnowledge';
import type { StyleKind } from '@/types/guidance';
import type { Draft } from '../answers/draft';
import { stylesOn } from '../answers/notebook';
import { theStyle } from '../answers/styleFacts';
import {
  answerAvoid,
  answerChoice,
  answerOthers,
  answerPicks,
  hisPicks,
} from '../answers/styleList';
import { kindListedBy } from '../answers/topic';
import { findTopicOn, isSure, isTitledBy, rankTopics } from '../choose';
import { asksAny, isNaming, type Reading } from '../reading/read';
import { isPlain, termsOf } from '../terms';
import { KIND_OF_ZONE } from '../zones';
import { CHOOSING, written, type Asked } from './asked';
import {
  classOfStyles,
  measures,
  namedCare,
  namedColors,
  namedStyles,
  writtenForName,
} from './named';
import { firstAnswer, type Rule } from './rules';
import { OF_THE_STYLE, routeStyles } from './styles';
import { countFilled } from './thread';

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

function findKind({ zone, told, rest, aspects, line }: Reading): StyleKind | undefined {
  if (zone && zone !== 'skin' && zone !== 'shave') return KIND_OF_ZONE[zone];
  if (told.some((one) => one.startsWith('beard'))) return 'beard';
  if (zone === 'shave') return undefined;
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
  const whole =
    best && !best.hasSubject ? matches.find(({ filled }) => filled.length > 0) : undefined;
  const chosen = isBestWhole ? best : (detail ?? whole ?? best);
  if (
    !chosen ||
    (reading.isForeign &&
      !reading.zone &&
      chosen.unknown.length > 0 &&
      countFilled(reading.rest, chosen) < 2)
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
  // A list of styles is no answer to "when should I get my hair cut?"
  const isOfDoing =
    asksAny(reading, ['when', 'often', 'cost', 'diy']) && !WHICH_STYLE.test(reading.line);
  const matches = rankTopics(
    named && rest.length > 0 ? `${question} ${kindOf(named)} ${reading.zone}` : question,
    reading,
  ).filter(({ entry }) => !isOfDoing || entry.topic.answer !== '');
  // "How do I crop a photo" names a cut only by chance.
  if (
    matches.length === 0 &&
    rest.length > 0 &&
    (reading.isForeign ||
      !(named || reading.zone || reading.careIds.length > 0) ||
      reading.aspects.length === 0)
  )
    return null;
  const terms = reading.zone === 'shave' ? [...rest, ...reading.toldTerms] : rest;
  return firstAnswer(RULES, { reading, him, matches, detail: findTopicOn(terms, matches) });
}
