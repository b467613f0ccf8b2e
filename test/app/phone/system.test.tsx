import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { router } from 'expo-router';
import { AccessibilityInfo, BackHandler } from 'react-native';

import { DATABASE_NAME, destroyDatabase, query } from '@/services/database/connection';
import { showToast } from '@/state/toast';

import { files, Paths } from '../../fakes/expo-file-system';
import { databaseFiles } from '../../fakes/expo-sqlite';
import { dontSee, given, goTo, openApp, openHome, see, tap, wait } from '../../support/app';
import { device } from '../../support/device';
import { system } from '../../support/nativeModules';
import { beginPracticeScan, completePracticeScan, runCameraUntil } from '../../support/scan';

test('the splash stays until there is a screen to show', async () => {
  AsyncStorage.multiGet.mockImplementationOnce(
    () => new Promise((resolve) => setTimeout(resolve, 500, [])),
  );
  await openApp();
  await wait(499);
  expect(system.showsSplash).toBe(true);
  await wait(1);
  await see('Continue');
  expect(system.showsSplash).toBe(false);
});

test('the screen stays awake while the camera runs, and no longer', async () => {
  await openHome();
  await tap('Start scan');
  await beginPracticeScan();
  expect(system.wakeLocks.size).toBe(1);
  await runCameraUntil('See my result');
  expect(system.wakeLocks.size).toBe(0);
});

test("Android's back goes from the first result to Home, and only then closes the app", async () => {
  const listeners = new Set();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_event, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  const backIsTaken = () => act(async () => [...listeners].reverse().some((takes) => takes()));

  await openApp();
  expect(await backIsTaken()).toBe(false);
  for (const label of ['Continue', 'Continue', 'Start scan']) await tap(label);
  await completePracticeScan();
  await see('Why this family');
  expect(await backIsTaken()).toBe(true);
  expect(screen).toHavePathname('/');
  expect(await backIsTaken()).toBe(false);
});

// A sticky view rises by the keyboard's whole height, so it would float a tab bar too high.
test("the Coach's field rests on the keyboard, and stays mounted through a first question", async () => {
  await openHome();
  await given('givenPro');
  await goTo('/coach');
  const field = screen.getByLabelText('Your question');
  const room = screen.UNSAFE_getByType('KeyboardAvoidingView');
  await tap('Which haircut suits me?');
  expect(within(room).getByLabelText('Your question') === field).toBe(true);
});

test('a database that once failed to open can still be deleted', async () => {
  device.isDiskFull = true;
  await expect(query(async () => {})).rejects.toThrow('full');
  device.isDiskFull = false;
  await destroyDatabase();
  expect(databaseFiles.has(DATABASE_NAME)).toBe(false);
});

test('an export with room for its files but not for the ZIP says why it failed', async () => {
  await openHome();
  await goTo('/export');
  Paths.availableDiskSpace = 100;
  await tap('Create export');
  await see(/out of storage/);
  expect(files.size).toBe(0);
});

describe('sheets', () => {
  const openDeleteAll = async () => {
    await openHome();
    for (const label of ['Settings', /^Delete all/]) await tap(label);
  };

  test('take turns on one route, which leaves with the last of them', async () => {
    await openDeleteAll();
    await tap('Practice controls');
    dontSee('Delete all data?');
    await tap('Dismiss');
    await see('Delete all data?');
    await tap('Dismiss');
    expect(screen).toHavePathname('/settings');
  });

  test.each(['/routine', '/about'])('close when a link leads to %s', async (href) => {
    await openDeleteAll();
    await goTo(href);
    expect(screen).toHavePathname(href);
    expect(screen.queryByText('Delete all data?', { includeHiddenElements: true })).toBeNull();
    await act(async () => router.back());
    expect(screen).not.toHavePathname('/sheet');
  });

  test("close on the system's back, and open again", async () => {
    await openDeleteAll();
    await act(async () => router.back());
    expect(screen).toHavePathname('/settings');
    await tap(/^Delete all/);
    await see('Delete all data?');
  });

  test('show a message above themselves', async () => {
    await openDeleteAll();
    await act(async () => showToast('That could not be saved.'));
    expect(
      within(screen.UNSAFE_getByProps({ 'aria-modal': true })).getByText(/be saved/),
    ).toBeTruthy();
  });

  test("speak a field's error, and close on VoiceOver's escape", async () => {
    await openDeleteAll();
    await tap('Delete everything');
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      expect.stringContaining('Nothing has been deleted'),
    );
    fireEvent(screen.getByLabelText('Delete everything'), 'accessibilityEscape');
    expect(screen).toHavePathname('/settings');
  });
});
