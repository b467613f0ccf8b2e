import { screen } from '@testing-library/react-native';
import { shareAsync } from 'expo-sharing';
import { decode, encode } from 'jpeg-js';
import { Share } from 'react-native';

import { putOnCard } from '@/state/notebook/card';
import { startDraft } from '@/state/notebook/drafts';
import { saveVisit } from '@/state/notebook/visits';
import { wipeDevice } from '@/state/wipe';

import { files } from '../../fakes/expo-file-system';
import { imagePicker } from '../../fakes/expo-image-picker';
import { scheduledReminders, tapReminder } from '../../fakes/expo-notifications';
import {
  dontSee,
  given,
  goTo,
  killApp,
  openHome,
  restartApp,
  see,
  tap,
  type,
} from '../../support/app';
import { device } from '../../support/device';
import { RELEASED_ZIP } from '../../support/releasedExport';
import { importZip, restartUnseen } from '../data/transfer';

jest.mock('react-native-view-shot', () => ({ captureRef: async () => 'cGljdHVyZQ==' }));

const PHOTO = encode({ width: 2560, height: 16, data: Buffer.alloc(2560 * 16 * 4) }).data;
const NOTE = `Shorter <b>here</b>'); DROP TABLE haircuts; -- 💈`;

const jpegs = () => [...files].filter(([uri]) => uri.endsWith('.jpg'));
const reminderDays = () => scheduledReminders().map(({ at }) => new Date(at).toDateString());
const expectNoteInForm = () => expect(screen.getByLabelText('Next time')).toHaveDisplayValue(NOTE);

async function tapAll(...labels) {
  for (const label of labels) await tap(label);
}

async function openNotebook(styleIds = ['quiff']) {
  await openHome();
  await given('givenPro', 'lifetime');
  await given('givenCard', styleIds);
}

test('two taps log a cut, and its one reminder follows his interval and opens his card', async () => {
  await openNotebook();
  await tapAll('Log a haircut', 'Save');
  await see('Next cut in 4 weeks');
  expect(reminderDays()).toEqual(['Mon Feb 01 2027']);

  await tapAll(/^Next cut in/, '2 weeks', 'Done');
  await given('givenDaysPassed', 2);
  await tapAll('Log a haircut', 'Beard trim', 'Save');
  await see('Next cut in 12 days');
  expect(reminderDays()).toEqual(['Mon Jan 18 2027']);

  await killApp();
  tapReminder();
  await restartApp();
  await see(/^“Quiff: /);
});

test('what he typed outlasts every way that a photo or a save can fail', async () => {
  await openNotebook();
  await tap('Log a haircut');
  await type('Next time', NOTE);
  await tap('Choose photos');
  await see('No photo was added.');
  imagePicker.allowsCamera = false;
  await tap('Take a photo');
  await see(/^Allow the camera/);
  imagePicker.photos = ['not a picture', PHOTO];
  await tap('Choose photos');
  await see(/not a picture that opens here/);

  device.isDiskFull = true;
  imagePicker.photos = [PHOTO];
  await tap('Choose photos');
  await see(/^This device is out of storage/);
  await tap('Save');
  await see(/^Not saved yet. This device is out of storage/);
  device.isDiskFull = false;

  Object.assign(imagePicker, { allowsCamera: true, outlastsApp: true });
  await tap('Take a photo');
  await restartApp();
  await screen.findByLabelText('Remove photo 2');
  expectNoteInForm();

  Object.assign(imagePicker, { photos: [PHOTO, PHOTO, PHOTO], outlastsApp: false });
  await tap('Choose photos');
  await see(/the rest were left out/);
  await tapAll('Remove photo 1', 'Save', 'Your card');
  await see(NOTE);
  expect(jpegs()).toHaveLength(3);
  for (const [uri, bytes] of jpegs()) {
    expect(uri).toContain('/documents/photos/');
    expect(decode(bytes)).toMatchObject({ width: 1280, height: 8, exifBuffer: undefined });
  }
});

test('the card shows the cut he liked in its own style, and an old cut can be his card again', async () => {
  await openNotebook(['buzz-cut']);
  await given('givenVisits', { daysAgo: 60, photoCount: 1, wouldHaveAgain: true, nextTime: 'Old' });
  await given('givenVisits', { daysAgo: 30, photoCount: 1 });
  await given('givenCard', ['quiff']);
  await given('givenVisits', { photoCount: 1, wouldHaveAgain: false });
  await tap('Your card');
  dontSee(/A cut I liked|An earlier cut|^Old$/);

  await tapAll('Close', 'History', /^Buzz cut, Would have again/, 'Make it my card', 'Edit');
  await type('Barber', '  Corner   Cuts ');
  await tapAll('Cancel', 'Keep editing', 'Save');
  await goTo('/card');
  await see(/^“Buzz cut: /);
  await see('A cut I liked');
  await see('Nov 8, 2026 · Corner Cuts');
  await tapAll('Edit card', 'Top', /^(6 in|15 cm)$/, 'Save card');
  await see('My haircut');
  dontSee('A cut I liked');
});

test('after a lapse he reads, shares and deletes what he made, and changes none of it', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await openNotebook();
  await given('givenVisits', { photoCount: 1, nextTime: 'Less on top' });
  await tap('Log a haircut');
  await type('Next time', NOTE);
  await given('givenLapsed');
  await see('Saving needs Pro. What you typed stays here.');
  expectNoteInForm();
  await expect(saveVisit(startDraft())).rejects.toThrow('part of Chairnote Pro');
  await expect(putOnCard(['caesar'], null)).rejects.toThrow('part of Chairnote Pro');

  await restartApp();
  await see('Next cut in 4 weeks');
  await tapAll('Your card', 'Share', 'Share as text', 'Share as a picture');
  expect(share.mock.lastCall[0].message).toMatch(/^Quiff\n“Quiff: .*\nLess on top$/s);
  expect(shareAsync.mock.lastCall[0]).toMatch(/barber-card\.png$/);

  await tapAll('Dismiss', 'Delete this card', 'Delete card', 'Close');
  await tapAll('History', /^Quiff, /, 'Delete', 'Delete visit');
  await see('Log your first haircut');
  expect(jpegs()).toEqual([]);
});

test('a released kept look is his card, until he deletes it', async () => {
  await restartUnseen();
  await importZip(RELEASED_ZIP);
  await restartApp('/card');
  await see('Buzz fade + Heavy stubble');
  await tapAll('Delete this card', 'Delete card');
  await restartApp('/card');
  await see('No card yet');
});

test('Delete all takes a form that was left behind the camera, and the notebook locks', async () => {
  await openNotebook();
  Object.assign(imagePicker, { photos: [PHOTO], outlastsApp: true });
  await tapAll('Log a haircut', 'Take a photo');
  await killApp();
  await wipeDevice();
  expect([...files.keys()]).toEqual([]);
  await restartApp('/log-haircut');
  await see('The notebook is part of Pro');
});
