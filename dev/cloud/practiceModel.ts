import { setTimeout as pause } from 'node:timers/promises';

import type { CloudQuestion } from '@/types/cloud';

import { complete, serveModel, type ModelServer } from './modelServer';

// Long enough to see the app wait.
const THINKING_MS = 900;

function describe({ question, context }: CloudQuestion): string {
  const steps = context.activeStepTitles.join(', ') || 'none';
  const percent = Math.round(context.completionRate7d * 100);
  return [
    'This is the practice model, which gives no real advice. Set COACH_MODEL_URL to use a model that you host.',
    `It received “${question}”, your steps (${steps}) and ${percent}% done over seven days.`,
  ].join('\n\n');
}

export function servePracticeModel(): Promise<ModelServer> {
  return serveModel(async (call) => {
    await pause(THINKING_MS);
    complete(call, describe(JSON.parse(call.body.messages.at(-1)?.content ?? '')));
  });
}
