import AdmZip from 'adm-zip';
import sharp from 'sharp';

import { expect, test } from '../support/browser';
import { addStep, askCoach, buy, deleteAll, finishScan, startFirstScan } from '../support/journeys';

const STEP = 'Zanzibar "oil" <b>💈</b>';

/** Everything that the browser holds for the app. */
const readStorage = (page) =>
  page.evaluate(async () => {
    const readFolder = async (folder) => {
      const entries = await Array.fromAsync(folder.values());
      const read = async (entry) =>
        entry.kind === 'file' ? (await entry.getFile()).text() : readFolder(entry);
      return (await Promise.all(entries.map(read))).join();
    };
    const settle = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const photos = await settle(indexedDB.open('chairnote-photos'));
    return {
      text:
        (await readFolder(await navigator.storage.getDirectory())) + JSON.stringify(localStorage),
      photoCount: await settle(photos.transaction('photos').objectStore('photos').count()),
    };
  });

test('a whole journey with Cloud off stays on the origin, exports whole, and deletes whole', async ({
  app,
  page,
  foreignRequests,
}) => {
  const uploads = [];
  page.on('request', (request) => request.method() !== 'GET' && uploads.push(request.url()));
  await app.open();
  await startFirstScan(app);
  await app.tap('Use the practice camera');
  await finishScan(app);
  await app.tap(/^Colors\. .*Locked$/);
  await buy(app, 'Yearly');
  await app.tap('Continue');
  await app.tap('Back');
  await addStep(app, STEP, '19:30');
  await app.tap(STEP);
  await askCoach(app, 'How often should I wash my hair?');

  for (const label of ['Settings', 'Export', 'Include photos']) await app.tap(label);
  const download = page.waitForEvent('download');
  await app.tap('Create export');
  const zip = new AdmZip(await (await download).path());
  const exported = JSON.parse(zip.readAsText('chairnote.json'));
  expect(exported.routineSteps).toMatchObject([
    { title: STEP, reminderTime: '19:30', active: true },
  ]);
  expect(exported.coachMessages).toHaveLength(2);
  expect(exported.scanViews).toHaveLength(3);
  for (const { imagePath } of exported.scanViews) {
    const { format, exif } = await sharp(zip.readFile(`photos/${imagePath}`)).metadata();
    expect({ format, exif }).toEqual({ format: 'jpeg', exif: undefined });
  }

  const traces = async () => {
    const { text, photoCount } = await readStorage(page);
    return [
      photoCount,
      ...['Zanzibar', 'wash my hair', exported.scans[0].id].map((trace) => text.includes(trace)),
    ];
  };
  await expect(async () => expect(await traces()).toEqual([3, true, true, true])).toPass();
  await app.tap('Back');
  await deleteAll(app);
  await expect(async () => expect(await traces()).toEqual([0, false, false, false])).toPass({
    timeout: 20_000,
  });
  await app.open('/settings');
  await app.see('Know what to ask for in the chair');

  expect(foreignRequests).toEqual([]);
  expect(uploads).toEqual([]);
});

test('a second tab says so, and opens once the first is closed', async ({ app, page, context }) => {
  await app.open();
  await app.given('givenOnboarded');
  await app.given('givenScan', { familyId: 'heart' });
  const second = await context.newPage();
  await second.goto(app.origin);
  await expect(second.getByText('Chairnote is open in another tab')).toBeVisible();
  await page.close();
  await expect(async () => {
    await second.getByLabel('Try again').click({ timeout: 2000 });
    await expect(second.getByText('Heart', { exact: true })).toBeVisible({ timeout: 15_000 });
  }).toPass();
});
