import { ID_HEADER, MOST_STEP_TITLES } from '@/engine/cloud/contract';
import { QUESTION_LIMIT } from '@/engine/coach/question';
import { TITLE_LIMIT } from '@/engine/routine/steps';
import type { CloudAnswer, CloudQuestion, RoutineContext } from '@/types/cloud';

/** An object with each field of the type, and no other. */
function exactly<Shape>(properties: Record<keyof Shape, object>): object {
  const required = Object.keys(properties);
  return { type: 'object', properties, required, additionalProperties: false };
}

export const coachSchema = {
  headers: {
    type: 'object',
    properties: { [ID_HEADER]: { type: 'string', pattern: '^[\\w-]{1,128}$' } },
    required: [ID_HEADER],
  },
  body: exactly<CloudQuestion>({
    question: { type: 'string', maxLength: QUESTION_LIMIT, pattern: '\\S' },
    context: exactly<RoutineContext>({
      activeStepTitles: {
        type: 'array',
        maxItems: MOST_STEP_TITLES,
        items: { type: 'string', minLength: 1, maxLength: TITLE_LIMIT },
      },
      completionRate7d: { type: 'number', minimum: 0, maximum: 1 },
    }),
  }),
  response: { 200: exactly<CloudAnswer>({ answer: { type: 'string' } }) },
};
