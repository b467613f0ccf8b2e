import { EventEmitter, once } from 'node:events';

import { complete, serveModel } from '../../../dev/cloud/modelServer';
import { buildServer } from '../../../server/server';
import { readSettings } from '../../../server/settings';

export const ID = '6f1d2c3b-0a4e-4b5f-9c7d-8e9fa0b1c2d3';
export const BODY = {
  question: 'How do I use hair clay?',
  context: { activeStepTitles: ['Wash face'], completionRate7d: 0.5 },
};
export const ANSWER = 'Warm it in your palms first.';

export const cleanUps = [];
afterEach(async () => {
  for (const cleanUp of cleanUps.splice(0)) await cleanUp();
});

/** A model that answers at once, until its `behave` is replaced. */
export async function startModel() {
  const arrivals = new EventEmitter();
  const served = await serveModel((call) => {
    model.calls.push(call);
    arrivals.emit('call');
    model.behave(call);
  });
  cleanUps.push(served.close);
  const model = {
    ...served,
    calls: [],
    behave: (call) => complete(call, ANSWER),
    stall: () => (model.behave = () => {}),
    async untilCalled(times = 1) {
      while (model.calls.length < times) await once(arrivals, 'call');
      return model.calls[times - 1];
    },
  };
  return model;
}

export async function askServer(
  url,
  { path = '/coach', id = ID, body = BODY, headers, ...rest } = {},
) {
  const reply = await fetch(url + path, {
    method: 'POST',
    headers: {
      'content-type': 'application/json',
      ...(id && { 'x-anonymous-id': id }),
      ...headers,
    },
    body: typeof body === 'string' ? body : JSON.stringify(body),
    ...rest,
  });
  const text = await reply.text();
  return {
    status: reply.status,
    headers: Object.fromEntries(reply.headers),
    body: text && JSON.parse(text),
  };
}

export async function startServer(environment = {}) {
  const model = await startModel();
  const log = [];
  const settings = readSettings({ COACH_MODEL_URL: model.url, ...environment });
  const server = await buildServer(settings, { write: (line) => log.push(line) });
  cleanUps.push(
    () => server.server.close().closeAllConnections(),
    () => server.close(),
  );

  const url = await server.listen({ host: '127.0.0.1', port: 0 });
  const ask = (request) => askServer(url, request);
  async function statusesOf(requests) {
    const statuses = [];
    for (const request of requests) statuses.push((await ask(request)).status);
    return statuses;
  }
  return { url, model, log, ask, statusesOf };
}
