import { REFUSALS } from '@/data/coach/refusals/wording';
import type { CoachMemory } from '@/types/coach';
import type { CoachMessage } from '@/types/coachMessage';
import { findStyles } from './reading/styles';

const DAY_MS = 86_400_000;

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
  if (now.getTime() - Date.parse(last.createdAt) < DAY_MS) return memory;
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
