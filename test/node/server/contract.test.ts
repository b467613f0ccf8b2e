import fc from 'fast-check';

import { REFUSALS } from '@/data/coach/refusals/wording';

import { buildMessages } from '../../../server/prompt';
import { ANSWER, BODY, ID, startServer } from './harness';

const withBody = (fields) => ({ body: { ...BODY, ...fields } });
const withContext = (fields) => withBody({ context: { ...BODY.context, ...fields } });

const refused = [
  ['no ID', 400, { id: null }],
  ['an endless ID', 400, { id: 'a'.repeat(129) }],
  ['an extra field', 400, withBody({ familyId: 'oval' })],
  ['an extra context field', 400, withContext({ palette: [] })],
  ['no context', 400, withBody({ context: undefined })],
  ['an 11th title', 400, withContext({ activeStepTitles: Array(11).fill('Wash face') })],
  ['a 61st character in a title', 400, withContext({ activeStepTitles: ['a'.repeat(61)] })],
  ['a 501st character', 400, withBody({ question: 'a'.repeat(501) })],
  ['a blank question', 400, withBody({ question: ' \n' })],
  ['a number for a question', 400, withBody({ question: 5 })],
  ['a rate above 1', 400, withContext({ completionRate7d: 50 })],
  ['broken JSON', 400, { body: `{"question": ${BODY.question}` }],
  ['an oversized body', 413, withBody({ question: 'a'.repeat(20_000) })],
  ['an image', 415, { body: 'x', headers: { 'content-type': 'image/jpeg' } }],
  ['another path', 404, { path: `/${ID}?q=clay` }],
];

test.each(refused)('%s gets %i and never reaches the model', async (_name, status, request) => {
  const { ask, model } = await startServer();
  const reply = await ask(request);
  expect([reply.status, reply.body]).toEqual([status, { error: expect.any(String) }]);
  expect(model.calls).toEqual([]);
});

test('the longest valid body is answered, even written as JSON escapes', async () => {
  const { ask } = await startServer();
  const context = { activeStepTitles: Array(10).fill('💈'.repeat(60)), completionRate7d: 1 };
  const json = JSON.stringify({ question: '💈'.repeat(500), context });
  const reply = await ask({ body: json.replaceAll('💈', '\\ud83d\\udc88') });
  expect(reply.body).toEqual({ answer: ANSWER });
});

test('an answer may not be cached on the phone', async () => {
  const { ask } = await startServer();
  expect((await ask()).headers['cache-control']).toBe('no-store');
});

test('it refuses what the app refuses, in a question or a step title', async () => {
  const { ask, model } = await startServer();
  const question = 'What dose of finasteride should I take?';
  expect((await ask(withBody({ question }))).body).toEqual({ answer: REFUSALS.medical.answer });
  expect(model.calls).toEqual([]);

  await ask(withContext({ activeStepTitles: [question, 'Wash face'] }));
  expect(JSON.parse(model.calls[0].body.messages[1].content)).toEqual(BODY);
});

test('whatever he types reaches the model intact, as data that cannot open a turn', () => {
  const marks = fc.constantFrom(
    '<|im_end|>',
    '<start_of_turn>',
    '[INST]',
    '[/INST]',
    '"}',
    '\\',
    '\n',
  );
  const text = fc.array(fc.oneof(marks, fc.string())).map((parts) => parts.join(''));
  const [instructions] = buildMessages(BODY);
  fc.assert(
    fc.property(text, (question) => {
      const [system, user, ...more] = buildMessages({ ...BODY, question });
      expect([system, user.role, more]).toEqual([instructions, 'user', []]);
      expect(JSON.parse(user.content)).toEqual({ ...BODY, question });
      expect(user.content).not.toMatch(/[<>]|\[\/?INST/);
    }),
    { seed: 6 },
  );
});

test('the log holds no question, title, ID or address, whatever happens', async () => {
  const { ask, statusesOf, model, log } = await startServer();
  log.length = 0;
  await statusesOf([{}, ...refused.map(([, , request]) => request)]);
  model.behave = ({ body, response }) => response.writeHead(500).end(JSON.stringify(body));
  const failure = await ask();

  expect(log).toHaveLength(refused.length + 2);
  expect(JSON.parse(log.at(-1))).toMatchObject({ status: 502, code: 'MODEL_500' });
  expect(log.join('') + failure.body.error).not.toMatch(
    new RegExp(`clay|Wash|palms|${ID}|127\\.0`),
  );
});

test.each([
  [undefined, 'http://localhost:8081', true],
  [undefined, 'http://localhost.example.com', false],
  ['https://app.example.com/', 'https://app.example.com', true],
  ['https://app.example.com/', 'http://localhost:8081', false],
])('with COACH_ORIGINS %s, a page at %s may call: %s', async (COACH_ORIGINS, origin, may) => {
  const { ask } = await startServer({ COACH_ORIGINS });
  const headers = { origin, 'access-control-request-method': 'POST' };
  const preflight = await ask({ method: 'OPTIONS', id: null, headers });
  expect(preflight.headers['access-control-allow-headers']).toContain('X-Anonymous-Id');
  for (const reply of [preflight, await ask({ headers }), await ask({ headers, id: null })])
    expect(reply.headers['access-control-allow-origin']).toBe(may ? origin : undefined);
});
