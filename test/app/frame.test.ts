import { query } from '@/services/database/connection';
import { saveSettings, useSettings } from '@/state/settings';

import { killApp, openApp, openHome, restartApp, see, tap } from '../support/app';
import { device } from '../support/device';

test('the five tabs open', async () => {
  await openHome();
  for (const tab of ['Routine', 'History', 'Coach', 'Settings']) await tap(tab);
  await see('Your hair');
});

test('settings survive a restart', async () => {
  await saveSettings({ cloudConsentAt: '2027-01-01T00:00:00.000Z' });
  await restartApp();
  expect(useSettings.getState().cloudConsentAt).toBe('2027-01-01T00:00:00.000Z');
});

test('a setting that cannot be written is taken back', async () => {
  device.isDiskFull = true;
  await expect(saveSettings({ cloudEnabled: true })).rejects.toThrow('full');
  expect(useSettings.getState().cloudEnabled).toBe(false);
});

test('data from a newer release is left untouched, behind an error screen', async () => {
  await query((db) => db.execAsync('PRAGMA user_version = 99'));
  await killApp();
  await openApp();
  await see(/saved by a newer Chairnote/);
  await tap('Try again');
  await see(/saved by a newer Chairnote/);
});
