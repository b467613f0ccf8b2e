import { once } from 'node:events';

import { ANSWER_LIMIT } from '@/engine/cloud/contract';

import { complete } from '../../../dev/cloud/modelServer';
import { readCompletion } from '../../../server/completion';
import { ANSWER, ID, startServer } from './harness';

const completion = (message, finish_reason = 'stop') => ({
  choices: [{ finish_reason, index: 0, message: { role: 'assistant', ...message } }],
});
const send = (status, body, headers) => (call) =>
  call.response.writeHead(status, headers).end(body);
// The shape and types of format_error_response in llama.cpp's server.
const llamaError = (code, type) =>
  send(code, JSON.stringify({ error: { code, message: '…', type } }));

test('the model gets its name and key, and nothing about the caller', async () => {
  const { ask, model } = await startServer({ COACH_MODEL: 'small', COACH_MODEL_KEY: 'secret' });
  await ask({ headers: { 'x-forwarded-for': '192.0.2.7' } });
  const [{ path, headers, body }] = model.calls;
  expect([path, headers.authorization]).toEqual(['/v1/chat/completions', 'Bearer secret']);
  expect(body).toMatchObject({ model: 'small', stream: false });
  expect(JSON.stringify([headers, body])).not.toMatch(new RegExp(`${ID}|192\\.0`));
});

test.each([
  [
    'separate reasoning',
    { content: ' Use clay.\n', reasoning_content: 'Hm.' },
    'stop',
    'Use clay.',
  ],
  ['unparsed reasoning', { content: '<think>Hm.\n</think>\nUse clay.' }, 'stop', 'Use clay.'],
  ['reasoning opened by the template', { content: 'Hm.</think>Use clay.' }, 'stop', 'Use clay.'],
  ['Markdown', { content: '## Clay\nAsk for a **#2**.' }, 'stop', 'Clay\nAsk for a #2.'],
  ['a cut-off sentence', { content: '1. Dry it.\n2. Use 0.5 of' }, 'length', '1. Dry it.'],
  ['one cut-off sentence', { content: 'Dry it and' }, 'length', 'Dry it and…'],
  ['reasoning alone', { content: '', reasoning_content: 'Hm' }, 'length', null],
  ['unfinished reasoning', { content: '<think>Hm. So' }, 'length', null],
  ['a tool call', { content: null, tool_calls: [{}] }, 'tool_calls', null],
])('a completion with %s', (_name, message, finishReason, answer) => {
  expect(readCompletion(completion(message, finishReason))).toBe(answer);
});

test('an endless answer is cut to what the app accepts', () => {
  expect(readCompletion(completion({ content: 'a'.repeat(9000) }))).toHaveLength(ANSWER_LIMIT);
});

test.each([
  ['is still loading', llamaError(503, 'unavailable_error')],
  ['has too small a context', llamaError(400, 'exceed_context_size_error')],
  ['wants a key', llamaError(401, 'authentication_error')],
  ['fails', llamaError(500, 'server_error')],
  ['sends a web page', send(200, '<html></html>')],
  ['sends null', send(200, 'null')],
  ['sends no choice', send(200, '{"choices":[]}')],
  ['sends a megabyte', (call) => complete(call, 'a'.repeat(1_000_000))],
  ['redirects', send(307, '', { location: '/elsewhere' })],
  ['hangs up', (call) => call.response.destroy()],
])('a model that %s gives 502, after one try', async (_name, behave) => {
  const { ask, model } = await startServer();
  model.behave = behave;
  expect([(await ask()).status, model.calls.length]).toEqual([502, 1]);
});

test.each([
  ['never replies', () => {}],
  ['stops halfway', (call) => call.response.write('{"choices":')],
])('a model that %s gives 504, and its place is freed', async (_name, behave) => {
  const settings = { COACH_MODEL_TIMEOUT_MS: '100', COACH_MODEL_CALLS: '1' };
  const { statusesOf, model } = await startServer(settings);
  model.behave = behave;
  expect(await statusesOf([{}, {}])).toEqual([504, 504]);
});

test('calls beyond the cap are shed at once, until the model catches up', async () => {
  const { ask, model } = await startServer({ COACH_MODEL_CALLS: '2' });
  model.stall();
  const waiting = Promise.all([ask(), ask()]);
  await model.untilCalled(2);
  expect([(await ask()).status, model.calls.length]).toEqual([503, 2]);

  model.behave = (call) => complete(call, ANSWER);
  model.calls.forEach(model.behave);
  const replies = [...(await waiting), await ask()];
  expect(replies.map(({ status }) => status)).toEqual([200, 200, 200]);
});

test('when the app hangs up, so does the server', async () => {
  const { ask, model } = await startServer();
  model.stall();
  // With the clock stopped, only the hang-up can end the call.
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
  const app = new AbortController();
  const asking = ask({ signal: app.signal }).catch(({ name }) => name);
  const { response } = await model.untilCalled();
  app.abort();
  await once(response, 'close');
  jest.useRealTimers();
  expect([await asking, response.writableEnded]).toEqual(['AbortError', false]);
});
