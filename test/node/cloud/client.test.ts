import axios from 'axios';
import fc from 'fast-check';

import { buildCloudQuestion } from '@/engine/cloud/contract';
import { isSafeServerUrl } from '@/engine/cloud/serverUrl';
import { checkQuestion } from '@/engine/coach/question';
import { findTitleFault } from '@/engine/routine/steps';
import { tidyLine } from '@/engine/typedText';
import { cloudCoachAt } from '@/services/cloud/cloudCoach';

import { BODY, ID, startModel, startServer } from '../server/harness';

// Loopback is reached directly, whatever proxy this computer uses.
axios.defaults.proxy = false;

const toStep = (title, order) => ({
  id: `id-${order}`,
  title,
  order,
  timeOfDay: 'morning',
  active: true,
});

/** Asks a listener that plays the server, for replies that the real one never gives. */
async function askListener(behave, signal = new AbortController().signal) {
  const listener = await startModel();
  listener.behave = behave;
  return { listener, asking: cloudCoachAt(`${listener.url}/`)(BODY, ID, signal) };
}

test('the body holds the first ten active titles and the rate, and nothing else of the routine', () => {
  const steps = Array.from('abcdefghijkl', toStep);
  steps[0].active = false;
  expect(buildCloudQuestion('Why?', { steps, completionRate7d: 0.25, streak: 4 })).toStrictEqual({
    question: 'Why?',
    context: { activeStepTitles: Array.from('bcdefghijk'), completionRate7d: 0.25 },
  });
});

test('the server accepts whatever the app accepts', async () => {
  const { ask } = await startServer();
  const text = (maxLength) => fc.string({ unit: 'binary', maxLength, size: 'max' });
  const questions = text(500)
    .map(checkQuestion)
    .filter(({ ok }) => ok);
  const title = text(60)
    .filter((typed) => !findTitleFault(typed))
    .map(tidyLine);
  await fc.assert(
    fc.asyncProperty(
      questions,
      fc.array(title, { maxLength: 14, size: 'max' }),
      async ({ question }, titles) => {
        const body = buildCloudQuestion(question, {
          steps: titles.map(toStep),
          completionRate7d: 0,
        });
        expect((await ask({ body })).status).toBe(200);
      },
    ),
    { seed: 6, numRuns: 25 },
  );
});

test.each([
  ['https://coach.example.com', true],
  ['http://127.0.0.1:8787', true],
  ['http://coach.example.com', false],
  ['http://localhost.example.com', false],
  ['http://localhost:80@example.com', false],
  ['coach.example.com', false],
])('a release may send to %s: %s', (url, may) => {
  expect(isSafeServerUrl(url)).toBe(may);
});

test.each([
  [429, '{"answer":"Too many."}'],
  [503, '{"error":"Busy."}'],
  [200, '<html>Sign in to this Wi-Fi</html>'],
  [200, '{"answer":" "}'],
  [200, '{"answer":7}'],
  [204, ''],
])('a %i with %s is a failure, after one request', async (status, text) => {
  const { listener, asking } = await askListener(({ response }) =>
    response.writeHead(status).end(text),
  );
  await expect(asking).rejects.toThrow();
  expect(listener.calls.map(({ path }) => path)).toEqual(['/v1/coach']);
});

test('a request is given 15 seconds, and ends sooner when it is dropped', async () => {
  const request = new AbortController();
  const { asking } = await askListener(() => request.abort(), request.signal);
  await expect(asking).rejects.toMatchObject({ code: 'ERR_CANCELED', config: { timeout: 15_000 } });
});
