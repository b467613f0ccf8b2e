import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';

import { act } from '@testing-library/react-native';

import { cloudCoachAt } from '@/services/cloud/cloudCoach';

import { complete, serveModel } from '../../dev/cloud/modelServer';
import { spawnServer } from '../../dev/cloud/serverProcess';
import { wait } from './app';
import { cloud } from './cloudCoach';

// The pretend phone has no XMLHttpRequest, so axios goes through its Node adapter.
jest.mock('axios', () => jest.requireActual('axios/dist/node/axios.cjs').create({ proxy: false }));

export const MODEL_ANSWER = 'An answer from the fake model.';

const stops = [];
afterEach(() => Promise.all(stops.splice(0).map((stop) => stop())));

/**
 * Until the test ends, the app's own axios client talks to the real server, over a fake model.
 * `received()` waits for the replies, then gives every byte that the server was sent.
 */
export async function connectRealServer() {
  const model = await serveModel((call) => complete(call, MODEL_ANSWER));
  stops.push(model.close);
  const server = await spawnServer({ COACH_MODEL_URL: model.url });
  stops.push(server.stop);

  const bytes = [];
  const recorder = createServer((socket) => {
    socket.on('data', (chunk) => bytes.push(chunk));
    pipeline(socket, connect(Number(new URL(server.url).port), '127.0.0.1'), socket, () => {});
  });
  await once(recorder.listen(0, '127.0.0.1'), 'listening');
  stops.push(() => recorder.close());

  const client = jest.fn(cloudCoachAt(`http://127.0.0.1:${recorder.address().port}`));
  cloud.respond = client;
  return {
    async received() {
      await act(() => Promise.allSettled(client.mock.results.map(({ value }) => value)));
      await wait();
      return Buffer.concat(bytes).toString();
    },
  };
}
