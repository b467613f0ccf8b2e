import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';

import { families } from '@/data/families';
import { listScans } from '@/services/database/scans';
import { useFlags } from '@/state/flags';
import { FAMILY_IDS } from '@/types/family';

import { LIGHT_PRESETS } from '../../../dev/camera/sitter';
import { files } from '../../fakes/expo-file-system';
import {
  dontSee,
  given,
  goTo,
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

test('"Not now" leads Home, and Onboarding does not return', async () => {
  await openApp();
  await tap('Not now');
  await restartApp();
  await see('Find your styling family');
});

test.each(FAMILY_IDS)('a %s head is shown as that family', async (familyId) => {
  await openHome();
  await goTo(`/result/${await given('givenScan', { familyId })}`);
  await see(families[familyId].description);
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

test('each view can be retaken alone', async () => {
  await openScan();
  await beginPracticeScan();
  for (const view of ['front', 'left', 'right']) {
    await runCameraUntil('See my result');
    await tap(`Retake ${view}`);
    expect(screen.getAllByText('Retake')).toHaveLength(2);
  }
  await runCameraUntil('See my result');
  await tap('See my result');
  await see('Why this family');
  expect(files.size).toBe(3);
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

  test('on a kill, even between writing a photo and its record', async () => {
    const [[uri, photo]] = files;
    await killApp();
    files.set(uri, photo).set('file:///sandbox/documents/photos/unsaved-front.jpg', photo);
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
  await completePracticeScan();
  await see('Scan could not be measured');
  expect(useFlags.getState().freeScanUsed).toBe(false);
  await given('givenSitter', { trouble: null });
  await tap('Retry');
  await runCameraUntil('See my result');
  await tap('See my result');
  await see('Why this family');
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

test('a denied camera is checked again when he returns', async () => {
  await openScan({ trouble: 'denied' });
  await tap('Use the practice camera');
  await see('Open settings');
  await setAppState('background');
  await given('givenSitter', { trouble: null });
  await setAppState('active');
  await see('Begin');
});

test('the free scan stays spent after a kill before its flag, and after the scan is deleted', async () => {
  await openHome();
  await given('givenScan');
  await AsyncStorage.removeItem('freeScanUsed');
  await restartApp();
  await tap('View result');
  await tap('Delete');
  await tap('Delete scan');
  expect(files.size).toBe(0);
  await goTo('/scan');
  expect(screen).toHavePathname('/paywall');
});

test('a link to a scan that is gone leads Home', async () => {
  await openHome();
  await goTo('/result/gone');
  await tap('Go to Home');
  await see('Find your styling family');
});
