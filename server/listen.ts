import { buildServer } from './server';
import { readSettings } from './settings';

/** Starts the server, or ends the process with a message that says what to change. */
export async function listenOrExit(
  environment: Record<string, string | undefined>,
): Promise<{ url: string; close: () => Promise<void> }> {
  try {
    const settings = readSettings(environment);
    const server = await buildServer(settings);
    const url = await server.listen({ host: settings.host, port: settings.port });
    return { url, close: () => server.close() };
  } catch (error) {
    const { message, syscall } = error as NodeJS.ErrnoException;
    const advice = syscall ? '. Check PORT and COACH_HOST.' : '';
    console.error(`The Coach server cannot start. ${message}${advice}`);
    process.exit(1);
  }
}
