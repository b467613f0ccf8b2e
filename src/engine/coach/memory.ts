import { millisecondsInDay } from 'date-fns/constants';

import { REFUSALS } from '@/data/coach/refusals/wording';
import { OF_HIMSELF } from '@/data/coach/toldCues';
import { kindOf } from '@/engine/guidance/catalog';
import type { CoachFacts, CoachMemory, Concern } from '@/types/coach';
import type { CoachMessage } from '@/types/coachMessage';
import type { Draft } from './answers/draft';
import { dropAnswered, mergeTold } from './him';
import type { Reading } from './reading/read';
import { findStyles } from './reading/styles';
import { isDistress } from './refusal';
import { stylesOf } from './routing/thread';

export const NO_MEMORY: CoachMemory = {
  concern: null,
  wasInDistress: false,
  subject: null,
  topic: null,
  aspect: null,
  listed: [],
  told: [],
  supposed: [],
};

/** Format 1 kept no memory, but its refusals can be told by their urgency or their words. */
function recallRefusal({ urgency, text }: CoachMessage): CoachMemory {
  const plain = (['medical', 'rating'] as const).find((one) => REFUSALS[one].answer === text);
  return { ...NO_MEMORY, concern: urgency ?? plain ?? null, wasInDistress: urgency === 'crisis' };
}

/** What the last answer left. His passing remarks last a day, and a refusal until he moves on. */
export function recall(last: CoachMessage | undefined, now: Date): CoachMemory {
  if (!last) return NO_MEMORY;
  const memory = last.memory ?? recallRefusal(last);
  if (now.getTime() - Date.parse(last.createdAt) < millisecondsInDay) return memory;
  const wasInDistress = memory.wasInDistress && memory.concern !== null;
  return { ...memory, wasInDistress, told: [], supposed: [] };
}

/** He never saw the local answer, so "the second one" counts in the styles that Cloud named. */
export function rememberCloud(local: CoachMemory | null, cloudAnswer: string): CoachMemory {
  const memory = local ?? NO_MEMORY;
  const listed = findStyles(cloudAnswer);
  const wasList = memory.subject?.kind === 'style' && memory.subject.ids.length > 1;
  if (memory.subject && !wasList) return { ...memory, listed };
  return { ...memory, listed, subject: listed.length > 0 ? { kind: 'style', ids: listed } : null };
}

/** What he supposes ("if it were curly") lasts only until he names a new subject. */
export function rememberTold(
  memory: CoachMemory,
  reading: Reading,
  facts: CoachFacts,
): CoachMemory {
  const { zone, pointsBack, carriesOn, told, line } = reading;
  const isNewSubject = zone && !pointsBack && !carriesOn && !memory.concern;
  return {
    ...memory,
    supposed: mergeTold(told, isNewSubject ? [] : memory.supposed),
    told: dropAnswered(mergeTold(OF_HIMSELF.test(line) ? told : [], memory.told), facts),
  };
}

export const rememberRefusal = (memory: CoachMemory, concern: Concern): CoachMemory => ({
  ...memory,
  concern,
  wasInDistress: memory.wasInDistress || isDistress(concern),
  subject: null,
  topic: null,
  aspect: null,
});

/** Two styles that he asks about in turn make a list, so that "which is better?" may follow. */
export function rememberAnswer(memory: CoachMemory, draft: Draft): CoachMemory {
  const { subject = null, topic = null, aspect = null } = draft;
  const next = { ...memory, concern: null, subject, topic, aspect };
  const pair = [...new Set([...stylesOf(memory), ...stylesOf(next)])];
  const isNew =
    stylesOf(next).length === 1 && !stylesOf(next).some((id) => memory.listed.includes(id));
  const isPair = isNew && pair.length === 2 && new Set(pair.map(kindOf)).size === 1;
  return { ...next, listed: [...(draft.listed ?? (isPair ? pair : memory.listed))] };
}
