import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import sirv from 'sirv';

export interface ServedFolder {
  origin: string;
  close(): void;
}

/** Serves a web export on a loopback port, by default a free one, with index.html for every route. */
export async function serveFolder(folder: string, port = 0): Promise<ServedFolder> {
  const server = createServer(sirv(folder, { single: true, etag: true })).listen(port, '127.0.0.1');
  await once(server, 'listening');
  return {
    origin: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () => server.close().closeAllConnections(),
  };
}
