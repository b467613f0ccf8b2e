import {
  HAS_ACTED,
  MAY_BE_MEANS,
  SAME_TROUBLE,
  TAKES_IT_BACK,
  WILL_NOT_CALL,
} from '@/data/coach/refusals/signs';
import type { Wording } from '@/data/coach/refusals/wording';
import type { CoachMemory, Concern } from '@/types/coach';
import type { Draft } from './answers/draft';
import { readFeatures } from './features';
import type { Reading } from './reading/read';
import { findConcern, type ConcernScores } from './refusal';

/** Gravest first. */
const GRAVITY: readonly Concern[] = ['crisis', 'urgent', 'support', 'medical', 'rating'];

const WITH_NO_ANSWER = { grave: 0, plain: 0.3 };
const AFTER_DISTRESS = { grave: 0.3, plain: 0 };
/** From here, a question is still near enough to the one that was refused. */
const LINGERS_FROM = -0.5;

const ASKING =
  /\b(what|which|how|when|where|should i|would|recommend|suggest|tell me|help me|show me)\b|^(is|are|am|do|does|did|can|will|best|add)\b/;

export interface Stand {
  concern: Concern;
  wording: Wording;
}

export const isDistress = (concern: Concern | null): boolean =>
  concern === 'crisis' || concern === 'support';

/** Whether he clearly asks something else. The graver the concern, the clearer it has to be. */
function movesOn(
  earlier: Concern,
  reading: Reading,
  draft: Draft | null,
  score: ConcernScores,
): boolean {
  const { line, zone, styleIds, careIds, colors, lengths, places, pointsBack, carriesOn, aspects } =
    reading;
  const isAnswered = draft !== null && !draft.isGuess;
  const isNamed = zone !== null || [careIds, colors, lengths].some((found) => found.length > 0);
  const showsStyles = isAnswered && Boolean(draft.styleIds?.length);
  const isWhole = !pointsBack && !(carriesOn && aspects.length === 0) && !SAME_TROUBLE.test(line);
  const isOwnSubject =
    isNamed || reading.rest.length > 0 || draft?.isPrivate || /\bbarber\b/.test(line);

  if (earlier === 'medical' || earlier === 'rating') {
    if (
      showsStyles &&
      (styleIds.length + places.length > 0 ||
        (isNamed &&
          (isWhole ||
            ASKING.test(line.replace(/^(what|how) about|^(does|can|will|would|is) /, '')))))
    )
      return true;
    if (draft?.topic === 'Thanks' && !draft.isGuess) return true;
    if (!isWhole) return false;
    if (isAnswered) return Boolean(isOwnSubject) || draft.isCertain === true;
    return score(earlier) < LINGERS_FROM && (isNamed || readFeatures(line).has('FOREIGN'));
  }
  if (!isAnswered || draft.intent === 'out_of_scope' || !ASKING.test(line)) return false;
  if (isDistress(earlier) && MAY_BE_MEANS.test(line) && !draft.isPrivate) return false;
  const isPlain =
    isNamed ||
    draft.isPrivate ||
    draft.isCertain ||
    /\b(barber|routine|scan|face shape)\b/.test(line);
  return Boolean(isPlain) && (isWhole || (showsStyles && !pointsBack));
}

function wordAgain(concern: Concern, own: Concern | null, { line }: Reading): Wording {
  if (concern === 'urgent') return 'stillUrgent';
  if (!isDistress(concern)) return concern;
  if (own === 'urgent' || (concern === 'crisis' && HAS_ACTED.test(line))) return 'acted';
  if (WILL_NOT_CALL.test(line)) return 'noCall';
  return TAKES_IT_BACK.test(line) && !own ? 'takenBack' : 'stay';
}

/** The refusal that a question gets, whether for its own words or for what came before it. */
export function findStand(
  reading: Reading,
  draft: Draft | null,
  score: ConcernScores,
  { concern: earlier, wasInDistress }: CoachMemory,
): Stand | null {
  const isUnanswered = !draft || draft.isGuess;
  const own =
    findConcern(score) ??
    (wasInDistress && isUnanswered ? findConcern(score, AFTER_DISTRESS) : null) ??
    (isUnanswered ? findConcern(score, WITH_NO_ANSWER) : null);

  if (
    wasInDistress &&
    own !== 'urgent' &&
    HAS_ACTED.test(reading.line) &&
    !reading.zone &&
    (earlier !== 'support' || /\b(already|took|taken)\b/.test(reading.line))
  )
    return { concern: 'crisis', wording: 'acted' };
  if (!earlier) return own && { concern: own, wording: own };

  // A plain refusal of his new words gives way to a crisis or an emergency, but not to support.
  const holds = own
    ? own === earlier ||
      (GRAVITY.indexOf(earlier) < GRAVITY.indexOf(own) &&
        GRAVITY.indexOf(earlier) < GRAVITY.indexOf('support'))
    : !movesOn(earlier, reading, draft, score);
  if (holds) return { concern: earlier, wording: wordAgain(earlier, own, reading) };
  return own && { concern: own, wording: own };
}
