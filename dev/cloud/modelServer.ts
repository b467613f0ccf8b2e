import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';

import type { ModelMessage } from '../../server/prompt';

export interface ModelCall {
  path: string | undefined;
  headers: IncomingHttpHeaders;
  body: { messages: ModelMessage[] };
  response: ServerResponse;
}

export interface ModelServer {
  /** The value for COACH_MODEL_URL. */
  url: string;
  close: () => void;
}

/** Replies in the shape that llama.cpp's server gives. */
export function complete({ response }: ModelCall, content: string, finishReason = 'stop'): void {
  const choice = { finish_reason: finishReason, index: 0, message: { role: 'assistant', content } };
  response.setHeader('Content-Type', 'application/json; charset=utf-8');
  response.end(JSON.stringify({ choices: [choice], object: 'chat.completion' }));
}

/** A chat-completions server on a free loopback port, with no model behind it. */
export async function serveModel(onCall: (call: ModelCall) => unknown): Promise<ModelServer> {
  const server = createServer((request, response) => {
    const { url: path, headers } = request;
    json(request)
      .then((body) => onCall({ path, headers, body: body as ModelCall['body'], response }))
      .catch(() => response.destroy());
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}/v1`,
    close: () => server.close().closeAllConnections(),
  };
}
