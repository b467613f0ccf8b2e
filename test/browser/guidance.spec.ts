import { expect, test } from '../support/browser';

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

test('the barber card is copied as text, and a drag changes the color panel', async ({
  app,
  page,
}) => {
  await app.open();
  await app.given('givenOnboarded');
  await app.given('givenPro');
  await app.given('givenScan');
  await app.tap(/^Haircut:/);
  await app.tap('Barber card: Low taper');
  await app.tap('Share');
  await app.tap('Share as text');
  await app.see('Copied');
  expect(await page.evaluate(() => navigator.clipboard.readText())).toContain('Sides: Guard 3');

  await app.tap('Dismiss');
  await app.tap('Close');
  await app.tap('Colors');
  await app.tap(/navy:/i);
  const panel = page.getByTestId('color-panel');
  const before = await panel.evaluate((element) => getComputedStyle(element).backgroundColor);
  await panel.dragTo(panel, {
    sourcePosition: { x: 250, y: 200 },
    targetPosition: { x: 60, y: 200 },
  });
  await expect(panel).not.toHaveCSS('background-color', before);
  await app.tap('Close');
  await app.see('Best colors');
});
