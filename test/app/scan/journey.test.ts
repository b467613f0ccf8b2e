import { act, fireEvent, screen } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';
import { router } from 'expo-router';
import { AccessibilityInfo } from 'react-native';

import { listScans } from '@/services/database/scans';
import { useFlags } from '@/state/flags';

import { LIGHT_PRESETS } from '../../../dev/camera/sitter';
import { files } from '../../fakes/expo-file-system';
import {
  dontSee,
  given,
  killApp,
  openApp,
  openHome,
  restartApp,
  see,
  setAppState,
  tap,
  wait,
} from '../../support/app';
import { device } from '../../support/device';
import { beginPracticeScan, completePracticeScan, runCameraUntil } from '../../support/scan';

async function openScan(sitter = {}) {
  await openHome();
  await given('givenSitter', sitter);
  await tap('Start scan');
}

async function expectNothingKept() {
  expect([...files.keys()]).toEqual([]);
  expect(await listScans(10)).toEqual([]);
  expect(useFlags.getState().freeScanUsed).toBe(false);
}

test('Onboarding leads to a result that survives a restart', async () => {
  await openApp();
  await tap('Continue');
  await tap('Continue');
  await tap('Start scan');
  await completePracticeScan();
  await see('Why this family');
  await see('High confidence');
  expect(files.size).toBe(3);
  await tap('Back');
  await see('View result');

  await restartApp();
  await tap('View result');
  expect(await screen.findAllByLabelText(/^Your (front|left|right) view$/)).toHaveLength(3);
});

test('a double tap on Continue does not skip the privacy panel', async () => {
  await openApp();
  for (const timeStamp of [1000, 1120])
    fireEvent.press(screen.getByLabelText('Continue'), {
      timeStamp,
      nativeEvent: { pageX: 190, pageY: 700 },
    });
  await see('Your face stays on your phone');
  expect(screen.getByLabelText('Page 2 of 3')).toBeOnTheScreen();
});

test('"Not now" leads Home, and Onboarding does not return', async () => {
  await openApp();
  await tap('Not now');
  await restartApp();
  await see('Find your styling family');
});

test.each([
  ['good', 'high'],
  ['medium', 'medium'],
  ['dim', 'low'],
])('%s light gives %s confidence', async (light, band) => {
  await openScan({ light: LIGHT_PRESETS[light] });
  await completePracticeScan();
  expect(await listScans(10)).toMatchObject([{ confidenceBand: band }]);
  expect(useFlags.getState().freeScanUsed).toBe(band !== 'low');
});

test('each capture is felt, and each hint is announced', async () => {
  await openScan();
  notificationAsync.mockClear();
  await beginPracticeScan();
  await runCameraUntil('See my result');
  expect(notificationAsync).toHaveBeenCalledTimes(3);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Left view. Turn further left',
  );
});

describe('on Review', () => {
  beforeEach(async () => {
    await openScan();
    await beginPracticeScan();
    await runCameraUntil('See my result');
  });

  test('each view can be retaken alone', async () => {
    for (const view of ['front', 'left', 'right']) {
      await tap(`Retake ${view}`);
      expect(screen.getAllByText('Retake')).toHaveLength(2);
      await runCameraUntil('See my result');
    }
    await tap('See my result');
    await see('Why this family');
    expect(files.size).toBe(3);
  });

  test('every way out of a retake comes back with all three views', async () => {
    const waysOut = [
      () => tap('Cancel'),
      () => act(async () => router.back()),
      () => setAppState('background').then(() => setAppState('active')),
      async () => {
        await given('givenSitter', { trouble: 'staysFacingFront' });
        await wait(16_000);
        await tap('Keep the earlier photo');
      },
      async () => {
        await given('givenSitter', { trouble: 'leavesThePhoto' });
        await runCameraUntil('Scan could not be measured');
        await tap('Cancel');
      },
    ];
    for (const leave of waysOut) {
      await tap('Retake right');
      await leave();
      await see('All three views are in');
    }
    await tap('See my result');
    await see('Why this family');
  });

  test('Cancel asks before it discards the views', async () => {
    for (const label of ['Cancel', 'Keep my views']) await tap(label);
    expect(files.size).toBe(3);
    for (const label of ['Cancel', 'Discard']) await tap(label);
    await see('Find your styling family');
    await expectNothingKept();
  });
});

test('weak light is named before the capture, and marked on Review until it is mended', async () => {
  await openScan();
  await beginPracticeScan();
  await runCameraUntil('Turn further right');
  dontSee('More light would help');
  await given('givenSitter', { light: LIGHT_PRESETS.medium });
  await runCameraUntil('More light would help');
  expect(screen.getAllByText('Retake')).toHaveLength(2);
  await runCameraUntil('Low light');

  await given('givenSitter', { light: LIGHT_PRESETS.good });
  await tap('Retake right');
  await runCameraUntil('See my result');
  await wait(1000);
  dontSee('Low light');
});

describe('a scan that stops early keeps nothing', () => {
  beforeEach(async () => {
    await openScan();
    await beginPracticeScan();
    await runCameraUntil('Retake');
    expect(files.size).toBe(1);
  });

  test('on Cancel', async () => {
    await tap('Cancel');
    await see('Find your styling family');
    await expectNothingKept();
  });

  test('on leaving the app', async () => {
    await setAppState('background');
    await setAppState('active');
    await see('The scan stopped when you left');
    await expectNothingKept();
  });

  test('on a kill', async () => {
    const [[uri, photo]] = files;
    await killApp();
    files.set(uri, photo);
    await openApp();
    await expectNothingKept();
  });
});

test('a gate that blocks for 15 s is explained, with a way on and a way out', async () => {
  await openScan({ light: 0.25 });
  await beginPracticeScan();
  await wait(14_000);
  await see('More light');
  dontSee('It is too dark here');
  await wait(2000);
  await see('It is too dark here');
  await tap('Keep trying');
  await wait(16_000);
  await tap('Scan later');
  await see('Find your styling family');
});

test('a photo with no face cannot be measured, and Retry mends it', async () => {
  await openScan({ trouble: 'leavesThePhoto' });
  await beginPracticeScan();
  await runCameraUntil('Scan could not be measured');
  expect(useFlags.getState().freeScanUsed).toBe(false);
  await given('givenSitter', { trouble: null });
  await tap('Retry');
  await setAppState('background');
  await setAppState('active');
  expect(screen.getAllByText('Retake')).toHaveLength(2);
  await runCameraUntil('See my result');
  await tap('See my result');
  await see('Why this family');
});

test('sunglasses are named before he has turned, and nothing is kept of that view', async () => {
  await openScan({ wears: 'sunglasses' });
  await beginPracticeScan();
  await runCameraUntil('Take off your sunglasses', 2);
  await given('givenSitter', { wears: null });
  await tap('Retry');
  await see('Front · 1 of 3');
  await runCameraUntil('Left · 2 of 3');
});

test('a model that cannot load, at the start or midway, costs no free scan', async () => {
  await openScan({ trouble: 'modelFails' });
  await tap('Use the practice camera');
  await see(/did not load, so this scan has not counted/);
  await given('givenSitter', { trouble: null });
  for (const label of ['Try again', 'Begin']) await tap(label);
  await given('givenSitter', { trouble: 'modelFails' });
  await runCameraUntil(/did not load, so this scan has not counted/);
  await tap('Cancel');
  await expectNothingKept();
});

test('a Front that is too weak must be retaken, however good the sides', async () => {
  await openScan({ light: LIGHT_PRESETS.dim });
  await beginPracticeScan();
  await runCameraUntil('Retake');
  await given('givenSitter', { light: LIGHT_PRESETS.good });
  await runCameraUntil('Take the front view again');
  await see(/The light was too low/);
  dontSee('See my result');
  await tap('Retake the front view');
  await runCameraUntil('See my result');
  await tap('See my result');
  await see('High confidence');
});

test('a full disk is named, and the same views save once there is room', async () => {
  await openScan();
  await beginPracticeScan();
  await runCameraUntil('See my result');
  device.isDiskFull = true;
  await tap('See my result');
  await see(/out of storage/);
  expect(useFlags.getState().freeScanUsed).toBe(false);
  device.isDiskFull = false;
  await tap('Try again');
  await see('Why this family');
  expect(files.size).toBe(3);
});

test('a retry that changes nothing says so', async () => {
  await openScan({ trouble: 'denied' });
  for (const label of ['Use the practice camera', 'Open settings']) await tap(label);
  dontSee(/still/);
  await tap('Check again');
  await see('Camera access is still off.');
  await given('givenSitter', { trouble: 'busy' });
  await tap('Check again');
  dontSee(/still/);
  await tap('Try again');
  await see('The camera is still busy.');
});

test('a denied camera is checked again when he returns', async () => {
  await openScan({ trouble: 'denied' });
  await tap('Use the practice camera');
  await see('Open settings');
  await setAppState('background');
  await given('givenSitter', { trouble: null });
  await setAppState('active');
  await see('Begin');
});
