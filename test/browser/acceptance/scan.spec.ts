import { chromiumOptions } from '../../../scripts/chromium';
import { expect, RELEASE_BUILD, test } from '../../support/browser';
import { finishScan, inPanel, startFirstScan } from '../../support/journeys';

// The browser has a camera, and refuses every request for it.
test.use({
  launchOptions: chromiumOptions([
    '--use-fake-device-for-media-stream',
    '--deny-permission-prompts',
  ]),
});

test.beforeEach(({ app }) => app.open());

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
  const lockedCards = page.getByRole('button', { name: /Locked$/ });
  await expect(lockedCards).toHaveCount(4);
  await expect(lockedCards.first()).toBeInViewport();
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
