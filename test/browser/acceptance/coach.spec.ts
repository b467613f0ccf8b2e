import { complete, serveModel } from '../../../dev/cloud/modelServer';
import { spawnServer } from '../../../dev/cloud/serverProcess';
import { expect, test } from '../../support/browser';
import { addStep, askCoach, asProUser, seeInPanel } from '../../support/journeys';

const QUESTION = 'Where should my beard neckline go?';
const LOCAL_ANSWER = /Adam’s apple/;

test.beforeEach(({ app }) => app.open());

async function enableCloud(app) {
  await asProUser(app);
  for (const label of ['Settings', 'Cloud Coach', 'Agree and turn on']) await app.tap(label);
  await expect(app.control('Cloud Coach')).toBeChecked();
}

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
