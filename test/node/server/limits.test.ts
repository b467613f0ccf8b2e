import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { setTimeout as pause } from 'node:timers/promises';

import { Redis } from 'ioredis';
import which from 'which';

import { cleanUps, ID, startServer } from './harness';

const BEHIND_PROXY = { COACH_TRUSTED_PROXIES: 'loopback' };
const from = (address) => ({ headers: { 'x-forwarded-for': address } });

afterEach(() => jest.restoreAllMocks());

test('an ID is limited wherever it calls from, until the window ends', async () => {
  const { ask, statusesOf } = await startServer({ ...BEHIND_PROXY, COACH_LIMIT_PER_ID: '2' });
  expect(await statusesOf([from('192.0.2.1'), from('192.0.2.2')])).toEqual([200, 200]);
  const { status, headers } = await ask(from('192.0.2.3'));
  expect([status, (await ask({ id: 'another' })).status]).toEqual([429, 200]);

  const later = Date.now() + Number(headers['retry-after']) * 1000;
  jest.spyOn(Date, 'now').mockReturnValue(later);
  expect((await ask()).status).toBe(200);
});

test('an address is limited whatever ID it gives, and an IPv6 /64 is one address', async () => {
  const { statusesOf } = await startServer({ ...BEHIND_PROXY, COACH_LIMIT_PER_ADDRESS: '2' });
  expect(await statusesOf([{ id: 'a' }, { id: null }, { id: 'c' }])).toEqual([200, 400, 429]);
  const addresses = ['2001:db8::1', '2001:db8::2', '2001:db8::3', '2001:db8:1::1'];
  expect(await statusesOf(addresses.map(from))).toEqual([200, 200, 429, 200]);
});

test('X-Forwarded-For counts only as far as a trusted proxy wrote it', async () => {
  const limit = { COACH_LIMIT_PER_ADDRESS: '1' };
  const requests = ['192.0.2.1', '192.0.2.2', '192.0.2.99, 192.0.2.2'].map(from);
  const direct = await startServer(limit);
  expect(await direct.statusesOf(requests)).toEqual([200, 429, 429]);
  const proxied = await startServer({ ...limit, ...BEHIND_PROXY });
  expect(await proxied.statusesOf(requests)).toEqual([200, 200, 429]);
});

const program = ['valkey-server', 'redis-server'].find((name) =>
  which.sync(name, { nothrow: true }),
);

async function findFreePort() {
  const probe = createServer();
  await once(probe.listen(0, '127.0.0.1'), 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return port;
}

async function startRedis(port) {
  const redis = spawn(program, ['--bind', '127.0.0.1', '--port', port, '--save', '']);
  cleanUps.push(() => redis.kill('SIGKILL'));
  await new Promise((resolve, reject) => {
    redis.stdout.on('data', (text) => /Ready to accept/.test(text) && resolve());
    redis.on('exit', () => reject(new Error(`${program} did not start.`)));
  });
  return redis;
}

(program ? describe : describe.skip)('shared limits (needs valkey-server or redis-server)', () => {
  test('two instances count together, under hashed keys that expire', async () => {
    const port = await findFreePort();
    await startRedis(port);
    const settings = { COACH_REDIS_URL: `redis://127.0.0.1:${port}`, COACH_LIMIT_PER_ID: '3' };
    const [first, second] = [await startServer(settings), await startServer(settings)];
    expect(await first.statusesOf([{}, {}])).toEqual([200, 200]);
    expect(await second.statusesOf([{}, {}])).toEqual([200, 429]);

    const client = new Redis(settings.COACH_REDIS_URL);
    const keys = await client.keys('*');
    const lifetimes = await Promise.all(keys.map((key) => client.ttl(key)));
    client.disconnect();
    expect(keys.join()).not.toMatch(new RegExp(`${ID}|127\\.0`));
    expect(lifetimes.map((seconds) => seconds > 0 && seconds <= 600)).toEqual([true, true]);
  });

  test('while Redis is away or silent nothing is let through, and service resumes by itself', async () => {
    const port = await findFreePort();
    const { ask, model } = await startServer({ COACH_REDIS_URL: `redis://127.0.0.1:${port}` });
    const untilAnswered = async () => {
      while ((await ask()).status === 503) await pause(20);
    };
    expect((await ask()).status).toBe(503);
    const redis = await startRedis(port);
    await untilAnswered();

    redis.kill('SIGSTOP');
    expect((await ask()).status).toBe(503);
    redis.kill('SIGCONT');
    await untilAnswered();
    expect(model.calls).toHaveLength(2);
  });
});
