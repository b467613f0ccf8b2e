import { servePracticeModel } from '../dev/cloud/practiceModel';
import { listenOrExit } from '../server/listen';
import { onStop } from '../server/onStop';
import { claimPort } from './claimPort';
import { gatherWebFiles, PRACTICE_SERVICES, runExpo } from './expo';

/** The server and the practice model run in this process on free ports, so they end with it. */
async function startCoachServer(): Promise<string> {
  const ownModel = process.env.COACH_MODEL_URL;
  const COACH_MODEL_URL = ownModel || (await servePracticeModel()).url;
  const { url } = await listenOrExit({ ...process.env, COACH_MODEL_URL, PORT: '0' });
  console.log(`The Coach server answers through ${ownModel ? 'your' : 'the practice'} model.`);
  return url;
}

async function withPort(args: string[]): Promise<string[]> {
  if (args.some((arg) => /^(-p|--port)(=|$)/.test(arg))) return args;
  return [...args, '--port', String(await claimPort(Number(process.env.RCT_METRO_PORT) || 8081))];
}

async function start(args: string[]): Promise<void> {
  const EXPO_PUBLIC_COACH_URL = process.env.EXPO_PUBLIC_COACH_URL || (await startCoachServer());
  const expo = runExpo(['start', '--dev-client', ...(await withPort(args))], {
    ...PRACTICE_SERVICES,
    ...gatherWebFiles(),
    EXPO_PUBLIC_COACH_URL,
  });
  expo.on('exit', (code) => process.exit(code ?? 1));
  onStop(() => expo.kill());
}

void start(process.argv.slice(2));
