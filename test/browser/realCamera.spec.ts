import { execFileSync } from 'node:child_process';
import { existsSync, rmSync } from 'node:fs';
import { join, resolve } from 'node:path';

import which from 'which';

import { FACES } from '../../bench/faces/folder';
import { chromiumOptions } from '../../scripts/chromium';
import { expect, RELEASE_BUILD, test } from '../support/browser';

const FILM = join(FACES, 'turning.mp4');
const FEED = resolve('.cache/turning.y4m');
const hasFilm = existsSync(FILM) && !!which.sync('ffmpeg', { nothrow: true });

test.use({
  build: RELEASE_BUILD,
  permissions: ['camera'],
  contextOptions: { reducedMotion: 'reduce' },
  launchOptions: chromiumOptions([
    '--use-fake-device-for-media-stream',
    ...(hasFilm ? [`--use-file-for-fake-video-capture=${FEED}`] : []),
  ]),
});

test.beforeAll(() => {
  if (hasFilm) execFileSync('ffmpeg', ['-v', 'error', '-y', '-i', FILM, FEED]);
});
test.afterAll(() => rmSync(FEED, { force: true }));

// Notes each track that the app is given, and fails as the browser would while `cameraError` is set.
test.beforeEach(({ page }) =>
  page.addInitScript(() => {
    const open = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
    window.cameraTracks = [];
    navigator.mediaDevices.getUserMedia = async (constraints) => {
      if (window.cameraError) throw new DOMException('', window.cameraError);
      const stream = await open(constraints);
      window.cameraTracks.push(...stream.getTracks());
      return stream;
    };
  }),
);

const isCameraOn = (page) =>
  page.evaluate(() => window.cameraTracks.some((track) => track.readyState === 'live'));
const failCamera = (page, name) => page.evaluate((error) => (window.cameraError = error), name);

async function readOnboarding(app) {
  await app.open();
  await app.tap('Continue');
  await app.tap('Continue');
}

test('the real model leads from Onboarding to a saved Result (needs turning.mp4 and ffmpeg)', async ({
  app,
  page,
  foreignRequests,
}) => {
  test.skip(!hasFilm);
  test.slow();
  // The film turns when it likes, so the app may ask whether he wants to go on.
  await page.addLocatorHandler(app.control('Keep trying'), (button) => button.click());
  const modelFiles = [];
  page.on('request', (request) => /face-model/.test(request.url()) && modelFiles.push(request));

  await readOnboarding(app);
  expect(modelFiles).toEqual([]);
  await app.tap('Start scan');
  await app.tap('Begin');
  await expect(app.control('See my result')).toBeVisible({ timeout: 90_000 });
  expect(await isCameraOn(page)).toBe(false);
  await app.tap('See my result');

  // The same head is an oval in its photograph from 150 cm. Uncorrected, the film's is not.
  await app.see(/^Oval$/);
  await app.see(/(High|Medium) confidence/);
  await page.reload();
  await app.see(/^Oval$/);
  expect(foreignRequests).toEqual([]);
});

test('a missing, a busy and a denied camera are told apart', async ({ app, page }) => {
  await readOnboarding(app);
  await failCamera(page, 'NotFoundError');
  await app.tap('Start scan');
  await app.see('No camera found');
  await failCamera(page, 'NotReadableError');
  await app.tap('Try again');
  await app.see('The camera is busy');
  await failCamera(page, 'NotAllowedError');
  await app.tap('Try again');
  await expect(app.control('Open settings')).toBeVisible();
});

test('a model that did not load is named, and tried again', async ({ app, page }) => {
  await page.route('**/face-model/*', (route) => route.abort());
  await readOnboarding(app);
  await app.tap('Start scan');
  await app.see('The scan could not start');
  await expect.poll(() => isCameraOn(page)).toBe(false);

  await page.unrouteAll();
  const model = page.waitForResponse('**/face-model/*.tflite');
  await app.tap('Try again');
  expect((await model).ok()).toBe(true);
});
