import {
  ASKING,
  HAS_ACTED,
  IS_HURT,
  TAKES_IT_BACK,
  WILL_NOT_CALL,
} from '@/data/coach/refusals/signs';
import type { Wording } from '@/data/coach/refusals/wording';
import type { CoachMemory, Concern } from '@/types/coach';
import { hasSubject, movesOn, type Heard } from './movingOn';
import type { Reading } from './reading/read';
import { CLEAR_CRISIS, findConcern, isDistress } from './refusal';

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
/** With more terms than this left over, an answer may have missed what he said. */
const MOST_UNEXPLAINED = 2;

/** A concern that is not put aside by a milder one in his next words. */
const OUTWEIGHS: Partial<Record<Concern, readonly Concern[]>> = {
  crisis: ['urgent', 'support', 'medical', 'rating'],
  urgent: ['support', 'medical', 'rating'],
};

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

  if (
    earlier &&
    (own ? own === earlier || OUTWEIGHS[earlier]?.includes(own) : !movesOn(earlier, heard))
  )
    return { concern: earlier, wording: wordAgain(earlier, own, heard.reading) };
  return own && { concern: own, wording: own };
}
