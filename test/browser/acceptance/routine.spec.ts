import { expect, test } from '../../support/browser';
import { addStep, asProUser, seeInPanel } from '../../support/journeys';

test.beforeEach(({ app }) => app.open());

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
