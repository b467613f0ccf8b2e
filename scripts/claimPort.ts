import { once } from 'node:events';
import { createServer, type Server } from 'node:net';

const CLAIM_OFFSET = 10_000;

async function listenIfFree(port: number, host?: string): Promise<Server | null> {
  const server = createServer((socket) => socket.destroy());
  try {
    await once(server.listen(port, host), 'listening');
    return server;
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'EADDRINUSE') return null;
    throw error;
  }
}

/**
 * The first free port from `first`. Expo takes seconds to open a port that it has found free, so
 * copies started together would choose the same one. Each holds a second port as its claim.
 */
export async function claimPort(first: number): Promise<number> {
  for (let port = first; ; port += 1) {
    const claim = await listenIfFree(port + CLAIM_OFFSET, '127.0.0.1');
    const probe = claim && (await listenIfFree(port));
    if (probe) {
      await once(probe.close(), 'close');
      return port;
    }
    claim?.close();
  }
}
