import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler, Modal, View } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { Sheet } from '@/components/ui/Sheet';
import { DATABASE_NAME, destroyDatabase, query } from '@/services/database/connection';

import { files, Paths } from '../../fakes/expo-file-system';
import { databaseFiles } from '../../fakes/expo-sqlite';
import { goTo, openApp, openHome, see, tap, wait } from '../../support/app';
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
  const sheets = (...titles) => (
    <SafeAreaInsetsContext value={{ top: 0, bottom: 0 }}>
      <View>
        {titles.map((title) => (
          <Sheet key={title} title={title} />
        ))}
      </View>
    </SafeAreaInsetsContext>
  );
  const presented = () =>
    screen.UNSAFE_queryAllByType(Modal).map(({ props }) => props['aria-label']);

  test.each([
    ['after', ['A'], ['B'], 'B'],
    ['over', ['A'], ['A', 'B'], 'B'],
    ['from under', ['A', 'B'], ['A'], 'A'],
  ])('one that comes %s another waits until that has gone', async (_way, before, after, shown) => {
    render(sheets(...before));
    await wait(1000);
    screen.rerender(sheets(...after));
    expect(presented()).toEqual([]);
    await wait(1000);
    expect(presented()).toEqual([shown]);
  });

  test('close when their screen is left', async () => {
    await openHome();
    for (const label of ['Settings', /^Delete all/]) await tap(label);
    expect(presented()).toHaveLength(1);
    await goTo('/routine');
    expect(presented()).toEqual([]);
  });

  test("speak a field's error, and close on VoiceOver's escape", async () => {
    await openHome();
    for (const label of ['Settings', /^Delete all/, 'Delete everything']) await tap(label);
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      expect.stringContaining('Nothing has been deleted'),
    );
    fireEvent(screen.getByLabelText('Delete everything'), 'accessibilityEscape');
    expect(presented()).toEqual([]);
  });
});
