import { expect, test } from '../../support/browser';
import { addStep, asProUser, deleteAll, seeInPanel } from '../../support/journeys';

test.beforeEach(({ app }) => app.open());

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
