import { activeSteps } from '@/engine/routine/agenda';
import type { CloudQuestion } from '@/types/cloud';
import type { RoutineStep } from '@/types/routine';

export const COACH_PATH = '/coach';
export const ID_HEADER = 'X-Anonymous-Id';
export const CLOUD_TIMEOUT_MS = 15_000;
export const MOST_STEP_TITLES = 10;
export const ANSWER_LIMIT = 4000;

/** The one place that decides what leaves the device. The consent sheet shows its result. */
export function buildCloudQuestion(
  question: string,
  { steps, completionRate7d }: { steps: readonly RoutineStep[]; completionRate7d: number },
): CloudQuestion {
  const activeStepTitles = activeSteps(steps)
    .slice(0, MOST_STEP_TITLES)
    .map(({ title }) => title);
  return { question, context: { activeStepTitles, completionRate7d } };
}

/** A 200 can hold anything: a Wi-Fi sign-in page, for one. */
export function readCloudAnswer(reply: unknown): string {
  const answer = (reply as { answer?: unknown } | null | undefined)?.answer;
  if (typeof answer !== 'string' || answer.trim() === '' || answer.length > ANSWER_LIMIT)
    throw new Error('The reply holds no answer.');
  return answer.trim();
}
