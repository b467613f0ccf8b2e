import { readFileSync } from 'node:fs';

import { unzipSync } from 'fflate';
import sharp from 'sharp';

import { AppDriver } from '../../dev/appDriver';
import { pickFile } from '../../dev/browserFiles';
import { expect, test } from '../support/browser';
import { seeInPanel } from '../support/journeys/panel';

const OWN_LINE = 'Mind the cowlick & the "crown"';
const NOTE = '<img src=x onerror=alert(1)> Longer on top 💈';

/** 48 MP, stored on its side as a phone does. Upright, its top is white. */
const phonePhoto = () =>
  sharp({ create: { width: 4000, height: 6000, channels: 3, background: 'black' } })
    .extend({ left: 4000, background: 'white' })
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } })
    .jpeg({ optimiseCoding: false })
    .toBuffer();

async function choosePhoto(app, name, buffer) {
  const [chooser] = await Promise.all([
    app.page.waitForEvent('filechooser'),
    app.tap('Choose photos'),
  ]);
  await chooser.setFiles({
    name,
    buffer,
    mimeType: name.endsWith('.jpg') ? 'image/jpeg' : 'text/plain',
  });
}

async function download(app, label) {
  const [file] = await Promise.all([app.page.waitForEvent('download'), app.tap(label)]);
  return readFileSync(await file.path());
}

async function expectHisCard(app) {
  await app.tap('Your card');
  for (const text of [/a number 4 with a high fade/, OWN_LINE, NOTE, 'A cut I liked'])
    await app.see(text);
  await expect(app.control('Photo 1 of 1').locator('img')).toHaveJSProperty('naturalHeight', 1280);
}

test('he edits a card, logs a cut, is reminded, shows it, and takes it to a new device', async ({
  app,
  browser,
  foreignRequests,
}) => {
  await app.open();
  await app.given('givenOnboarded');
  await app.given('givenPro', 'lifetime');
  await app.open('/barber-card?styles=quiff');
  for (const label of ['Make it my card', 'Open my card', 'Edit card']) await app.tap(label);
  for (const label of ['Sides', 'Guard 4', 'Fade height', 'High']) await app.tap(label);
  await app.see(/a number 4 with a high fade/);
  await app.control('In my words').fill(OWN_LINE);
  await app.tap('Save card');

  await app.tap('Log a haircut');
  await app.control('Next time').fill(NOTE);
  const today = await app.control('Date').inputValue();
  await app.control('Date').fill('2099-01-01');
  await app.tap('Save');
  await app.see('Not saved yet. That date is in the future.');
  await app.control('Date').fill(today);
  await choosePhoto(app, 'notes.txt', Buffer.from('No picture'));
  await app.see('That file is not a picture');
  await choosePhoto(app, 'cut.jpg', await phonePhoto());
  await app.control('Remove photo 1').waitFor();
  await choosePhoto(app, 'broken.jpg', Buffer.from('No picture'));
  await app.see('That file is not a picture');
  for (const label of ['Yes', 'Save']) await app.tap(label);
  await app.see('A cut I liked');
  await app.given('givenSaved');

  await app.open();
  await app.see('Next cut in 4 weeks');
  await app.given('givenDaysPassed', 24);
  await seeInPanel(app, 'Reminders', /^Haircut due \w+day/);
  await app.given('givenDaysPassed', 4);
  await app.see('Next cut due today');
  await expectHisCard(app);

  for (const label of ['Share', 'Add my photos']) await app.tap(label);
  const picture = await download(app, 'Share as a picture');
  const { format, width, height } = await sharp(picture).metadata();
  expect([format, Math.round(width / 10), height < 2 * width]).toEqual(['png', 108, true]);

  for (const label of ['Dismiss', 'Close', 'Settings', 'Export', 'Include photos'])
    await app.tap(label);
  const zip = await download(app, 'Create export');
  const { 'chairnote.json': json, ...photos } = unzipSync(new Uint8Array(zip));
  expect(Object.keys(photos)).toHaveLength(1);
  const kept = sharp(Object.values(photos)[0]);
  expect(await kept.metadata()).toMatchObject({ width: 960, height: 1280 });
  expect(await kept.metadata()).not.toHaveProperty('exif');
  const pixels = await kept.raw().toBuffer();
  expect([pixels[959 * 3] > 200, pixels.at(-1) < 50]).toEqual([true, true]);

  const next = new AppDriver(await browser.newPage(), app.origin);
  await next.open();
  await next.tap(/^Import/);
  await pickFile(next, 'Choose a file', zip);
  await next.see('It holds');
  for (const label of ['Import', 'Done']) await next.tap(label);
  await expectHisCard(next);
  await next.page.close();
  expect(foreignRequests).toEqual([]);
});
