import { OF_ONE, WHICH_STYLE } from '@/data/coach/asking';
import {
  ASKING,
  ASKS_OPENLY,
  ASKS_WHETHER,
  CHANGES_SUBJECT,
  CLOSES,
  DROPS_IT,
  HAS_HELP,
  MAY_BE_MEANS,
  OF_GUARDS,
  OF_THE_APP,
  OF_THE_INJURY,
  PRESSES_ON,
  SAME_TROUBLE,
  STILL_RATING,
} from '@/data/coach/refusals/signs';
import type { Concern } from '@/types/coach';
import type { Draft } from './answers/draft';
import { isNaming, type Reading } from './reading/read';
import { isDistress, type ConcernScores } from './refusal';

/** A question, with the grooming answer that it would get. */
export interface Heard {
  reading: Reading;
  draft: Draft | null;
  score: ConcernScores;
}

const LIKELY_FROM = 0.5;
/** From here, a question is still near enough to the one that was refused. */
const LINGERS_FROM = -0.5;
/** In words. */
const SHORTEST_STORY = 11;
const SHORTEST_NEW_QUESTION = 4;

export const hasSubject = (reading: Reading): boolean =>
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

/** Whether he has clearly left what was refused, and asks something else. */
export const movesOn = (earlier: Concern, heard: Heard): boolean =>
  (earlier === 'medical' || earlier === 'rating' ? leavesRefusal : leavesDanger)(earlier, heard);
