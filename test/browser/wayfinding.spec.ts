import { expect, test } from '../support/browser';

test.beforeEach(async ({ app }) => {
  await app.open();
  await app.given('givenOnboarded');
  await app.given('givenPro');
});

test('Back from a tab stays in the app, and a reload keeps the tab', async ({ app, page }) => {
  await app.open('/');
  await app.tap('Settings');
  await expect(page).toHaveURL(/settings$/);
  await page.evaluate('window.isSameVisit = true');
  await page.goBack();
  await expect(app.control('Home')).toHaveAttribute('aria-selected', 'true');
  expect(await page.evaluate('window.isSameVisit')).toBe(true);

  await app.open('/history');
  await app.see('No scans yet');
  await expect(page).toHaveURL(/history$/);
});

test('a half-written step outlives Back, and not Discard', async ({ app, page }) => {
  await app.tap('Routine');
  await app.tap('Add step');
  await app.control('Title').fill('Trim neckline');
  await page.goBack();
  await app.tap('Add step');
  await expect(app.control('Title')).toHaveValue('Trim neckline');

  for (const label of ['Cancel', 'Discard', 'Add step']) await app.tap(label);
  await expect(app.control('Title')).toHaveValue('');
});
