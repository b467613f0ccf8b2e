import { complete } from '../../../dev/cloud/modelServer';
import { servePracticeModel } from '../../../dev/cloud/practiceModel';
import { spawnServer } from '../../../dev/cloud/serverProcess';
import { readSettings } from '../../../server/settings';
import { ANSWER, askServer, BODY, cleanUps, startModel, startServer } from './harness';

test.each([
  ['COACH_MODEL_URL', 'http://model.invalid'],
  ['COACH_MODEL_URL', 'model.invalid:8080/v1'],
  ['PORT', 'eighty'],
  ['COACH_MODEL_TIMEOUT_MS', '15000'],
  ['COACH_MODEL_CALLS', '0'],
  ['COACH_ORIGINS', '*'],
  ['COACH_TRUSTED_PROXIES', 'nginx'],
  ['COACH_REDIS_URL', 'redis.invalid'],
])('%s=%s is refused by name', (name, value) => {
  const environment = { COACH_MODEL_URL: 'http://model.invalid/v1/', [name]: value };
  expect(() => readSettings(environment)).toThrow(`Set ${name} to`);
});

test('without a model, or with its port taken, it stops and says what to set', async () => {
  await expect(spawnServer({})).rejects.toThrow(/Exit code 1\..*Set COACH_MODEL_URL/);
  const { url } = await startModel();
  const starting = spawnServer({ COACH_MODEL_URL: url, PORT: new URL(url).port });
  await expect(starting).rejects.toThrow(/Exit code 1\..*already in use.*Check PORT/);
});

test('it listens on loopback, and answers a waiting question before it stops', async () => {
  const model = await startModel();
  model.stall();
  const { url, stop } = await spawnServer({ COACH_MODEL_URL: model.url });
  cleanUps.push(stop);
  expect(new URL(url).hostname).toBe('127.0.0.1');

  const asking = askServer(url);
  const call = await model.untilCalled();
  const stopping = stop();
  const isOpen = () =>
    fetch(url).then(
      ({ status }) => status === 404,
      () => false,
    );
  while (await isOpen());
  complete(call, ANSWER);
  expect((await asking).body).toEqual({ answer: ANSWER });
  expect(await stopping).toBe(0);
});

test('the practice model says what it is and what it received', async () => {
  const practice = await servePracticeModel();
  cleanUps.push(practice.close);
  const { ask } = await startServer({ COACH_MODEL_URL: practice.url });
  const { answer } = (await ask()).body;
  expect(answer).toMatch(/^This is the practice model/);
  expect(answer).toContain(BODY.question);
});
