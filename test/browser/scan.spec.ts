import { expect, test } from '../support/browser';

test('three views outlive the browser’s Back, and not Discard', async ({ app, page }) => {
  await app.open();
  await app.given('givenOnboarded');
  for (const label of ['Start scan', 'Use the practice camera', 'Begin']) await app.tap(label);
  await app.see('All three views are in');
  await page.goBack();
  await app.tap('Start scan');
  await app.see('All three views are in');

  for (const label of ['Cancel', 'Discard', 'Start scan']) await app.tap(label);
  await expect(app.control('Begin')).toBeEnabled();
});
