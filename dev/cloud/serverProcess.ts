import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';

export interface ServerProcess {
  url: string;
  child: ChildProcess;
  /** Gives its exit code. */
  stop: () => Promise<number | null>;
}

/** Runs the real server on a free loopback port, with these settings and no others. */
export async function spawnServer(
  settings: Record<string, string>,
  nodeOptions: string[] = [],
): Promise<ServerProcess> {
  const child = spawn(process.execPath, ['--import', 'tsx', ...nodeOptions, 'server/main.ts'], {
    env: { NODE_ENV: 'production', PORT: '0', ...settings },
    stdio: ['ignore', 'pipe', 'pipe', 'ipc'],
  });
  const ended = once(child, 'close');
  let complaint = '';
  child.stderr?.on('data', (text) => (complaint += text));

  const url = await new Promise<string>((resolve, reject) => {
    child.stdout?.on('data', (text) => {
      const address = /listening at (http[^"]+)/.exec(text)?.[1];
      if (address) resolve(address);
    });
    void ended.then(([code]) => reject(new Error(`Exit code ${code}. ${complaint}`)));
  });
  const stop = async (): Promise<number | null> => {
    child.kill();
    return (await ended)[0];
  };
  return { url, child, stop };
}
