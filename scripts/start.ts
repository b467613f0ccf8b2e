import { servePracticeModel } from '../dev/cloud/practiceModel';
import { listenOrExit } from '../server/listen';
import { onStop } from '../server/onStop';
import { gatherWebFiles, PRACTICE_SERVICES, runExpo } from './expo';

/** The server and the practice model run in this process on free ports, so they end with it. */
async function startCoachServer(): Promise<string> {
  const ownModel = process.env.COACH_MODEL_URL;
  const COACH_MODEL_URL = ownModel || (await servePracticeModel()).url;
  const { url } = await listenOrExit({ ...process.env, COACH_MODEL_URL, PORT: '0' });
  console.log(`The Coach server answers through ${ownModel ? 'your' : 'the practice'} model.`);
  return url;
}

async function start(args: string[]): Promise<void> {
  const EXPO_PUBLIC_COACH_URL = process.env.EXPO_PUBLIC_COACH_URL || (await startCoachServer());
  // To Expo, port 0 is the first free one from 8081. A --port among the arguments wins.
  const expo = runExpo(['start', '--dev-client', '--port', '0', ...args], {
    ...PRACTICE_SERVICES,
    ...gatherWebFiles(),
    EXPO_PUBLIC_COACH_URL,
  });
  expo.on('exit', (code) => process.exit(code ?? 1));
  onStop(() => expo.kill());
}

void start(process.argv.slice(2));
