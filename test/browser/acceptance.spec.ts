import { complete, serveModel } from '../../dev/cloud/modelServer';
import { spawnServer } from '../../dev/cloud/serverProcess';
import { expect, RELEASE_BUILD, test } from '../support/browser';
import {
  addStep,
  askCoach,
  buy,
  deleteAll,
  finishScan,
  inPanel,
  seeInPanel,
  startFirstScan,
} from '../support/journeys';
import { chromiumOptions } from '../../scripts/chromium';

const QUESTION = 'Where should my beard neckline go?';
const LOCAL_ANSWER = /Adam’s apple/;

// The browser has a camera, and refuses every request for it.
test.use({
  launchOptions: chromiumOptions([
    '--use-fake-device-for-media-stream',
    '--deny-permission-prompts',
  ]),
});

test.beforeEach(({ app }) => app.open());

async function asProUser(app) {
  await app.given('givenPro', 'lifetime');
  await app.given('givenOnboarded');
}

async function enableCloud(app) {
  await asProUser(app);
  for (const label of ['Settings', 'Cloud Coach', 'Agree and turn on']) await app.tap(label);
  await expect(app.control('Cloud Coach')).toBeChecked();
}

test.describe(() => {
  test.use({ build: RELEASE_BUILD });

  test('1. denying the camera shows the explainer, with Open settings', async ({ app }) => {
    await startFirstScan(app);
    await app.see('The scan needs your camera');
    await expect(app.control('Open settings')).toBeVisible();
  });
});

test('2. a good scan gives a family, a High or Medium badge and locked Pro cards', async ({
  app,
  page,
}) => {
  await startFirstScan(app);
  await app.tap('Use the practice camera');
  await finishScan(app);
  await app.see(/^(Oval|Round|Square|Rectangle|Diamond|Heart|Triangle)$/);
  await app.see(/^(High|Medium) confidence$/);
  await expect(page.getByRole('button', { name: /Locked$/ })).toHaveCount(4);
});

test('3. with the free scan used, New scan opens the paywall', async ({ app }) => {
  await app.given('givenOnboarded');
  await app.given('givenScan');
  await app.tap('New scan');
  await expect(app.control(/^Buy /)).toBeVisible();
});

test('4. a dim scan abstains, and the next scan is still free', async ({ app }) => {
  await inPanel(app, 'Camera', 'Dim');
  await startFirstScan(app);
  await app.tap('Use the practice camera');
  await finishScan(app);
  await app.see('Abstained');
  await app.see('This did not use your free scan');
  await app.tap('Scan again');
  await expect(app.control('Begin')).toBeEnabled();
});

test('5. a Medium scan shows Haircut and Beard, and not enough evidence for the rest', async ({
  app,
}) => {
  await asProUser(app);
  await app.given('givenScan', { light: 'medium' });
  await app.tap('View result');
  const refusal = app.text('Not enough evidence in this scan.');
  for (const [tab, style] of [
    ['Haircut', /^Side part/],
    ['Beard', /stubble/i],
  ]) {
    await app.tap(tab);
    await expect(app.control(style)).toBeVisible();
    await expect(refusal).toBeHidden();
  }
  for (const tab of ['Skin appearance', 'Colors']) {
    await app.tap(tab);
    await expect(app.control(tab)).toHaveAttribute('aria-selected', 'true');
    await expect(refusal).toBeVisible();
  }
});

test('6. a new step is listed, has a reminder, and shows as 0/1 on the widget', async ({ app }) => {
  await asProUser(app);
  await addStep(app, 'Wash face', '07:30');
  await expect(app.control('Wash face')).not.toBeChecked();
  await seeInPanel(app, 'Reminders', /Every day at 7:30/);
  await seeInPanel(app, 'Widget', '0/1');
});

test('7. checking it off shows 1/1 on the widget, and History records the day', async ({ app }) => {
  await asProUser(app);
  await addStep(app, 'Wash face', '07:30');
  await app.tap('Wash face');
  await seeInPanel(app, 'Widget', '1/1');
  await app.tap('History');
  await expect(app.text('Today: 1 of 1 done')).toBeVisible();
});

test('8. with Cloud off, the Coach answers with no network request', async ({
  app,
  foreignRequests,
}) => {
  await asProUser(app);
  await askCoach(app, QUESTION);
  await app.see(LOCAL_ANSWER);
  await seeInPanel(app, 'Cloud', 'No request since the app was loaded.');
  expect(foreignRequests).toEqual([]);
});

test.describe('with the real Coach server', () => {
  let model, server;

  test.beforeEach(async ({ app }) => {
    model = await serveModel((call) => complete(call, 'An answer from the model.'));
    server = await spawnServer({ COACH_MODEL_URL: model.url });
    await app.given('givenCoachServer', server.url);
    await enableCloud(app);
  });

  test.afterEach(async () => {
    await server.stop();
    model.close();
  });

  test('9. offline, a Cloud question is answered locally with a note', async ({ app, context }) => {
    await app.tap('Coach');
    await app.control('Your question').waitFor();
    await context.setOffline(true);
    await askCoach(app, QUESTION);
    await app.see(LOCAL_ANSWER);
    await expect(app.text('Cloud unavailable, answered locally')).toBeVisible();
  });

  test('10. a Cloud request holds only the question and the routine context', async ({
    app,
    page,
  }) => {
    await app.given('givenScan');
    await addStep(app, 'Wash face', '07:30');
    const sent = page.waitForRequest((request) => request.method() === 'POST');
    await askCoach(app, QUESTION);
    expect((await sent).postDataJSON()).toStrictEqual({
      question: QUESTION,
      context: { activeStepTitles: ['Wash face'], completionRate7d: 0 },
    });
    await app.see('An answer from the model.');
  });
});

test('11. Delete all leaves Onboarding, an empty History and no reminders', async ({ app }) => {
  await asProUser(app);
  await app.given('givenScan');
  await addStep(app, 'Wash face', '07:30');
  await seeInPanel(app, 'Reminders', /Every day at 7:30/);
  await deleteAll(app);
  await seeInPanel(app, 'Reminders', /^0 would be scheduled/);
  await app.tap('Not now');
  await app.tap('History');
  await expect(app.text('No scans yet')).toBeVisible();
});

test('12. after a reinstall, Restore unlocks a lifetime purchase', async ({ app }) => {
  for (const label of ['Not now', 'Routine', 'Unlock with Pro']) await app.tap(label);
  await buy(app, 'Lifetime');
  await app.tap('Continue');
  for (const label of ['Practice controls', 'Reinstall', 'Not now', 'Routine', 'Unlock with Pro'])
    await app.tap(label);
  await app.tap('Restore purchase');
  await app.see('Pro is restored');
  await app.tap('Continue');
  await expect(app.control('Add step')).toBeVisible();
});
