import { onUninstall } from './device';

export const CLOUD_ANSWER = 'An answer from the stand-in.';
export const CLOUD_DELAY_MS = 1000;

const delay = () => new Promise((resolve) => setTimeout(resolve, CLOUD_DELAY_MS));

async function answerOrThrow() {
  if (cloud.isOffline) throw new Error('Network Error');
  await delay();
  return CLOUD_ANSWER;
}

const untouched = () => ({ isOffline: false, requests: [], respond: answerOrThrow });

/** The stand-in's settings, and each request that the app made of it. */
export const cloud = untouched();
onUninstall(() => Object.assign(cloud, untouched()));

export function testCloudCoach(body, anonymousId, signal) {
  cloud.requests.push({ body, anonymousId, signal });
  return cloud.respond(body, anonymousId, signal);
}
