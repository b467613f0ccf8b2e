import { expect, test } from '../../support/browser';
import { buy } from '../../support/journeys';

test.beforeEach(({ app }) => app.open());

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
