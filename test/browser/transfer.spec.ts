import { readFileSync } from 'node:fs';

import { strFromU8, unzipSync } from 'fflate';

import { AppDriver } from '../../dev/appDriver';
import { damageFiles, pickFile, waitForSpareCopy } from '../../dev/browserFiles';
import { expect, test } from '../support/browser';
import { RELEASED_ZIP } from '../support/releasedExport';

async function importFromOnboarding(app, zip) {
  await app.open();
  await app.tap(/^Import/);
  await pickFile(app, 'Choose a file', zip);
  await app.see('It holds');
  await app.tap('Import');
  await app.tap('Done');
  await app.see('Square');
}

async function exportWithPhotos(app) {
  for (const label of ['Settings', 'Export', 'Include photos']) await app.tap(label);
  const [download] = await Promise.all([
    app.page.waitForEvent('download'),
    app.tap('Create export'),
  ]);
  return readFileSync(await download.path());
}

function contentsOf(zip) {
  const { 'chairnote.json': json, ...photos } = unzipSync(new Uint8Array(zip));
  const { exportedAt, settings, ...data } = JSON.parse(strFromU8(json));
  return {
    data,
    hairProfile: settings.hairProfile,
    photos: Buffer.concat(Object.values(photos)).toString('base64'),
  };
}

test('a ZIP carries everything from one fresh profile to another', async ({ app, browser }) => {
  await importFromOnboarding(app, RELEASED_ZIP);
  const zip = await exportWithPhotos(app);
  expect(contentsOf(zip).photos).toBe(contentsOf(RELEASED_ZIP).photos);

  const next = new AppDriver(await browser.newPage(), app.origin);
  await next.page.addInitScript('navigator.storage.persist = async () => (window.wasAsked = true)');
  await importFromOnboarding(next, zip);
  await next.tap('History');
  await expect(next.page.locator('img[src^="blob:"]').last()).not.toHaveJSProperty(
    'naturalWidth',
    0,
  );
  expect(contentsOf(await exportWithPhotos(next))).toEqual(contentsOf(zip));
  expect(await next.page.evaluate('window.wasAsked')).toBe(true);
  await next.page.close();
});

test('a damaged database gives way to its copy', async ({ app }) => {
  await importFromOnboarding(app, RELEASED_ZIP);
  await app.page.waitForTimeout(3000);
  await waitForSpareCopy(app);
  for (const lostPart of ['header', 'lastPage', 'everything']) {
    await damageFiles(app, /chairnote\.db/, lostPart);
    await app.see('Your notes were restored');
    await app.tap('Continue');
    await app.see('Square');
  }
});

test('when storage is full, he can delete one scan and then everything', async ({
  app,
  context,
  page,
}) => {
  await importFromOnboarding(app, RELEASED_ZIP);
  const devTools = await context.newCDPSession(page);
  await devTools.send('Storage.overrideQuotaForOrigin', { origin: app.origin, quotaSize: 1 });
  await app.open();
  await app.tap('View result');
  await expect(app.given('givenMessages', 2)).rejects.toThrow(/quota|I\/O/i);
  await app.tap(/^Delete/);
  await app.see('Delete this scan?');
  await app.tap(/^Delete/);
  // Result closes before the deletion has finished.
  await app.see('Oval');
  await app.given('givenSaved');
  await app.open('/history');
  // The export's guided run is over, and there is no room to delete it.
  await app.see('Current streak');
  await app.see('Oval');
  await expect(app.text('Square')).toBeHidden();

  for (const label of ['Settings', 'Delete all data']) await app.tap(label);
  await app.control('Type DELETE to confirm').fill('DELETE');
  await app.tap('Delete everything');
  await app.see(/All your data was deleted.* out of storage/);
});
