import {
  ASKING,
  ASKS_OPENLY,
  ASKS_WHETHER,
  CHANGES_SUBJECT,
  CLOSES,
  DROPS_IT,
  HAS_ACTED,
  HAS_HELP,
  IS_HURT,
  MAY_BE_MEANS,
  OF_GUARDS,
  OF_THE_APP,
  OF_THE_INJURY,
  PRESSES_ON,
  SAME_TROUBLE,
  STILL_RATING,
  TAKES_IT_BACK,
  WILL_NOT_CALL,
} from '@/data/coach/refusals/signs';
import type { Wording } from '@/data/coach/refusals/wording';
import { OF_ONE, WHICH_STYLE } from '@/data/coach/asking';
import type { CoachMemory, Concern } from '@/types/coach';
import type { Draft } from './answers/draft';
import { isNaming, type Reading } from './reading/read';
import { CLEAR_CRISIS, findConcern, isDistress, type ConcernScores } from './refusal';

/** A question, with the grooming answer that it would get. */
export interface Heard {
  reading: Reading;
  draft: Draft | null;
  score: ConcernScores;
}

interface Stand {
  concern: Concern;
  wording: Wording;
}

const LEEWAY = {
  withNoAnswer: { grave: 0, plain: 0.3 },
  afterDistress: { grave: 0.3, plain: 0 },
  inEmergency: { grave: -0.6, plain: 0 },
  offTopic: { grave: -0.2, plain: 0 },
  understood: { grave: -0.2, plain: -0.1 },
  recognized: { grave: -0.4, plain: -0.4 },
};
/** The topics' odds were learned against what is refused too, so high odds are a second opinion. */
const RECOGNIZED_FROM = 0.8;
const LIKELY_FROM = 0.5;
/** With more terms than this left over, an answer may have missed what he said. */
const MOST_UNEXPLAINED = 2;
/** From here, a question is still near enough to the one that was refused. */
const LINGERS_FROM = -0.5;
/** In words. */
const SHORTEST_STORY = 11;
const SHORTEST_NEW_QUESTION = 4;

/** A concern that is not put aside by a milder one in his next words. */
const OUTWEIGHS: Partial<Record<Concern, readonly Concern[]>> = {
  crisis: ['urgent', 'support', 'medical', 'rating'],
  urgent: ['support', 'medical', 'rating'],
};

const hasSubject = (reading: Reading): boolean =>
  reading.zone !== null || isNaming(reading) || OF_THE_APP.test(reading.line);

const isOfHisOwn = ({ subject, intent }: Draft): boolean =>
  subject?.kind === 'notebook' || intent === 'scan_result';

const standsAlone = ({ pointsBack, carriesOn, aspects, line }: Reading): boolean =>
  !pointsBack && !(carriesOn && aspects.length === 0) && !SAME_TROUBLE.test(line);

/** It says so, or it tells a story of its own for any "it" to point at. */
const startsAfresh = (earlier: Concern, { reading, score }: Heard): boolean =>
  CHANGES_SUBJECT.test(reading.line) ||
  (DROPS_IT.test(reading.line) && hasSubject(reading)) ||
  (reading.line.split(' ').length >= SHORTEST_STORY &&
    hasSubject(reading) &&
    score(earlier) < LINGERS_FROM);

/** It is most likely one topic's own question. A rating has no "it" to ask more about. */
function turnsToTopic(earlier: Concern, { reading, draft, score }: Heard): boolean {
  const { line, odds, carriesOn } = reading;
  const isLikely = (odds.get(draft?.topic ?? '') ?? 0) >= LIKELY_FROM;
  const isOwn =
    earlier === 'rating'
      ? !STILL_RATING.test(line) && draft?.intent !== 'out_of_scope'
      : hasSubject(reading) && !OF_ONE.test(line);
  return isLikely && isOwn && !carriesOn && score(earlier) < 2 * LINGERS_FROM;
}

/** After a medical or a rating question, any other that makes sense by itself will do. */
function leavesRefusal(earlier: Concern, heard: Heard): boolean {
  const { reading, draft, score } = heard;
  const { line, zone, styleIds, lengths, places, rest, isForeign } = reading;
  if (lengths.length > 0 && !zone && !OF_GUARDS.test(line)) return false;
  if (CLOSES.test(line)) return true;
  // "Will it grow back?" has a sure answer, but not for what he has just described.
  if (earlier === 'medical' && reading.pointsBack && !hasSubject(reading)) return false;
  const answer = draft?.isGuess ? null : draft;
  const isOfStyles = styleIds.length + places.length > 0 || WHICH_STYLE.test(line);
  if ((answer?.styleIds?.length && isOfStyles && hasSubject(reading)) || answer?.isCertain)
    return true;
  if (answer && (startsAfresh(earlier, heard) || turnsToTopic(earlier, heard))) return true;
  if (!standsAlone(reading)) return false;
  // A fragment such as "weekly or monthly" takes its subject from what was refused.
  if (!hasSubject(reading) && !ASKING.test(line) && !(earlier === 'rating' && isForeign))
    return false;
  if (!answer) return score(earlier) < LINGERS_FROM && (hasSubject(reading) || isForeign);
  const isPressing = earlier === 'rating' && STILL_RATING.test(line);
  return hasSubject(reading) || (!isPressing && (rest.length > 0 || isOfHisOwn(answer)));
}

/** "Should I rinse it?" and "can I go back?" ask about what has happened. "What…" and "how…" may not. */
function asksAfresh(earlier: Concern, reading: Reading, draft: Draft): boolean {
  const { question, line, asking, pointsBack, styleIds, aspects } = reading;
  // "So which haircut?" presses for what he asked while in crisis.
  const isPressing = PRESSES_ON.test(question) || line.split(' ').length < SHORTEST_NEW_QUESTION;
  if (earlier === 'crisis' ? isPressing : OF_THE_INJURY.test(line)) return false;
  // A plea for support may go on to tell a story first.
  const opening = earlier === 'support' ? asking : line;
  const isNamed = (styleIds.length > 0 && aspects.length > 0) || isOfHisOwn(draft);
  if (!ASKS_OPENLY.test(opening) && !(isNamed && ASKS_WHETHER.test(opening))) return false;
  const isOfStyles = Boolean(draft.styleIds?.length) && !pointsBack;
  return (
    (hasSubject(reading) || isOfHisOwn(draft) || draft.isCertain === true) &&
    (standsAlone(reading) || isOfStyles)
  );
}

/** After distress or an emergency, only a plain grooming question with a sure answer will. */
function leavesDanger(earlier: Concern, { reading, draft }: Heard): boolean {
  const { line, asking } = reading;
  if (!draft || draft.isGuess || draft.intent === 'out_of_scope') return false;
  if (isDistress(earlier) && MAY_BE_MEANS.test(line) && draft.subject?.kind !== 'notebook')
    return false;
  if (CHANGES_SUBJECT.test(line)) return true;
  if (HAS_HELP.test(line)) return hasSubject(reading) && asking !== line;
  return asksAfresh(earlier, reading, draft);
}

function findOwnConcern({ reading, draft, score }: Heard, memory: CoachMemory): Concern | null {
  // "I'll sleep and see" is still about the burn, so only a plain crisis takes over.
  if (memory.concern === 'urgent' && score('crisis') < CLEAR_CRISIS)
    return findConcern(score, LEEWAY.inEmergency) && 'urgent';
  const isCalm = !memory.concern && !memory.wasInDistress;
  if (!draft || draft.isGuess) {
    if (reading.isForeign && isCalm) return findConcern(score, LEEWAY.offTopic);
    return (
      findConcern(score) ??
      findConcern(score, memory.wasInDistress ? LEEWAY.afterDistress : LEEWAY.withNoAnswer)
    );
  }
  if (isCalm && (reading.odds.get(draft.topic ?? '') ?? 0) >= RECOGNIZED_FROM)
    return findConcern(score, LEEWAY.recognized);
  // A figure is no proof of grooming: "am I a 6" is not about a guard.
  const isOfGrooming = hasSubject({ ...reading, lengths: [] }) || draft.isPrivate === true;
  const isUnderstood = isCalm && isOfGrooming && reading.rest.length <= MOST_UNEXPLAINED;
  return findConcern(score, isUnderstood ? LEEWAY.understood : undefined);
}

function wordAgain(concern: Concern, own: Concern | null, { line }: Reading): Wording {
  if (concern === 'urgent') return 'stillUrgent';
  if (!isDistress(concern)) return concern;
  if (own === 'urgent' || (concern === 'crisis' && HAS_ACTED.test(line))) return 'acted';
  if (WILL_NOT_CALL.test(line)) return 'noCall';
  return TAKES_IT_BACK.test(line) && !own ? 'takenBack' : 'stay';
}

/** "I already did it" means one thing after distress, even once he has asked about a haircut. */
function hasActed({ reading, draft }: Heard, { concern, wasInDistress }: CoachMemory): boolean {
  const isOfGrooming =
    hasSubject(reading) || (draft !== null && !draft.isGuess && ASKING.test(reading.line));
  const isPlain = concern !== 'support' || /\b(already|took|taken)\b/.test(reading.line);
  return wasInDistress && HAS_ACTED.test(reading.line) && isPlain && !isOfGrooming;
}

/** The refusal that a question gets, whether for its own words or for what came before it. */
export function findStand(heard: Heard, memory: CoachMemory): Stand | null {
  const { concern: earlier } = memory;
  const own = findOwnConcern(heard, memory);
  if (hasActed(heard, memory) || (own === 'crisis' && IS_HURT.test(heard.reading.line)))
    return { concern: 'crisis', wording: 'acted' };

  const leaves = earlier === 'medical' || earlier === 'rating' ? leavesRefusal : leavesDanger;
  if (
    earlier &&
    (own ? own === earlier || OUTWEIGHS[earlier]?.includes(own) : !leaves(earlier, heard))
  )
    return { concern: earlier, wording: wordAgain(earlier, own, heard.reading) };
  return own && { concern: own, wording: own };
}
