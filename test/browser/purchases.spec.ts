import { expect, RELEASE_BUILD, test } from '../support/browser';
import { buy, inPanel } from '../support/journeys';

async function openOffers(app) {
  await app.tap('Routine');
  await app.tap('Unlock with Pro');
}

test.beforeEach(async ({ app }) => {
  await app.open();
  await app.tap('Not now');
});

test('the paywall fits a large and a small phone', async ({ app, page }) => {
  await openOffers(app);
  const always = [/^Buy /, 'Restore purchase', 'Close'];
  for (const label of [/^Monthly,/, /^Yearly,/, /^Lifetime,/, ...always]) {
    await expect(app.control(label)).toBeInViewport({ ratio: 1 });
  }
  await page.setViewportSize({ width: 320, height: 568 });
  for (const label of always) await expect(app.control(label)).toBeInViewport({ ratio: 1 });
});

test('he buys, relaunches with no locked frame while the store hangs, then lapses', async ({
  app,
  page,
  foreignRequests,
}) => {
  await openOffers(app);
  await buy(app, 'Monthly');
  await app.see('Pro is unlocked');
  await app.tap('Continue');
  await expect(app.control('Add step')).toBeVisible();

  await inPanel(app, 'Hanging');
  await page.addInitScript(() => {
    globalThis.wasLocked = false;
    new MutationObserver(() => {
      globalThis.wasLocked ||= /Unlock with Pro|Renew Pro/.test(document.body?.innerText);
    }).observe(document, { childList: true, subtree: true });
  });
  await app.open('/routine');
  await expect(app.control('Add step')).toBeVisible();
  expect(await page.evaluate('wasLocked')).toBe(false);

  await inPanel(app, 'Online', 'Cancel renewal', 'Continue', '+31 days');
  await expect(app.control('Add step')).toBeHidden();
  expect(await page.evaluate('wasLocked')).toBe(true);
  await app.tap('Home');
  await app.see('Pro has ended');
  expect(foreignRequests).toEqual([]);
});

test('a pending purchase outlasts a restart, and unlocks on approval', async ({ app, page }) => {
  await inPanel(app, 'Needs approval');
  await openOffers(app);
  await buy(app, 'Yearly');
  await app.see('Waiting for approval');
  await page.reload();
  await app.see('Waiting for approval');
  await expect(app.control(/^Buy /)).toBeHidden();
  await inPanel(app, 'Approve the purchase');
  await app.see('Pro is unlocked');
});

test('Lifetime survives a kill after the charge, and is restored after a reinstall', async ({
  app,
}) => {
  await inPanel(app, 'Charges, kills the app');
  await openOffers(app);
  await buy(app, 'Lifetime');
  await app.tap('Launch again');
  await app.see('Pro is unlocked');
  await app.tap('Continue');
  await app.tap('Settings');
  await app.see('Pro Lifetime');

  await app.tap('Practice controls');
  await app.tap('Reinstall');
  await app.see('Not now');
  await app.tap('Restore purchase');
  await app.see('Pro is restored');
  await app.tap('Dismiss');
  await app.tap('Not now');
  await app.tap('Routine');
  await expect(app.control('Add step')).toBeVisible();
});

test.describe('a release build', () => {
  test.use({ build: RELEASE_BUILD });

  test('grants Pro for no tap and no URL', async ({ app, page }) => {
    await openOffers(app);
    await app.see('Purchases are not available');
    await app.tap('Back to Chairnote');
    await app.tap('Settings');
    await app.tap('Restore purchase');
    await app.see('Purchases are not available');

    await app.open('/paywall?reason=plan&next=/routine&entitlement=pro&source=lifetime');
    await app.see('Purchases are not available');
    for (const path of ['/routine', '/coach']) {
      await app.open(`${path}?entitlement=pro&CHAIRNOTE_SERVICES=dev/chosen`);
      await app.see('Unlock with Pro');
    }
    await expect(app.control('Practice controls')).toBeHidden();
    expect(await page.evaluate('globalThis.chairnoteSeed')).toBeUndefined();
  });
});
