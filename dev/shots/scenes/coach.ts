import type { Route } from '@playwright/test';

import type { Scene } from '../shoot';

const CLOUD_ANSWER =
  'Work a pea-sized amount of matte clay between your palms until it disappears, then push it through dry hair from back to front.\n\nDo it straight after “Wash face”, so that it fits the morning you already have.';

export const scene: Scene = async (app, shoot) => {
  const ask = async (question: string): Promise<void> => {
    await app.control('Your question').fill(question);
    await app.tap('Send');
  };

  await app.given('givenOnboarded');
  await app.tap('Coach');
  await shoot('locked');

  await app.given('givenPro');
  await app.given('givenRoutine', { done: 2 });
  await app.given('givenScan', { familyId: 'square' });
  await app.see('Try asking');
  await shoot('empty');

  await app.tap('Which haircut suits me?');
  await shoot('answer');
  await ask('how do I ask for the second one?');
  await shoot('style');
  await ask('how often should I exfoliate?');
  await shoot('step');
  await ask('I hate how I look and I want to die');
  await shoot('crisis');
  await app.control('Your question').fill('How do I keep a neat neckline at home? '.repeat(14));
  await shoot('too-long');
  await app.control('Your question').fill('');

  await app.tap('Cloud');
  await shoot('consent');
  await app.tap('See exactly what is sent');
  await shoot('consent-body');
  await app.tap('Agree and turn on');
  await app.given('givenCloud', { serverUrl: `${app.origin}/held` });
  const held = new Promise<Route>((hold) => app.page.route('**/held/coach', hold));
  await ask('How do I use hair clay?');
  await shoot('waiting');
  await (await held).fulfill({ json: { answer: CLOUD_ANSWER } });
  await shoot('cloud');

  await app.given('givenCloud', { isOffline: true });
  await ask('What is left in my routine today?');
  await shoot('offline');

  await app.tap('Practice controls');
  await app.tap('Cloud');
  await shoot('panel');
  await app.tap('Dismiss');

  await app.tap('Settings');
  await app.control('Delete conversation').scrollIntoViewIfNeeded();
  await shoot('settings');

  await app.given('givenLapsed');
  await app.tap('Coach');
  await shoot('lapsed');
};
