import { shareAsync } from 'expo-sharing';
import { strFromU8, unzipSync } from 'fflate';

import { launch, stopBackgroundWork } from '@/state/launch';
import { exportData } from '@/state/transfer/exportData';
import { chooseExport } from '@/state/transfer/importData';

import { picker } from '../../fakes/expo-document-picker';
import { files } from '../../fakes/expo-file-system';
import { killApp, wait } from '../../support/app';
import { device } from '../../support/device';

// These run the whole app but its screens, which is many times quicker.

const JOB = { signal: new AbortController().signal, onProgress() {} };

afterEach(stopBackgroundWork);

export async function restartUnseen() {
  stopBackgroundWork();
  await killApp();
  device.writesBeforeKill = Infinity;
  await launch();
  await wait();
}

export async function importZip(bytes, job = JOB) {
  picker.file = bytes;
  await (await chooseExport()).merge(job);
  await wait();
}

export async function exportZip() {
  await exportData(() => true, JOB);
  return new Uint8Array(files.get(shareAsync.mock.lastCall[0]));
}

export const photoFiles = () =>
  Object.fromEntries(
    [...files]
      .filter(([uri]) => uri.includes('/documents/photos/'))
      .map(([uri, bytes]) => [uri.split('/documents/')[1], bytes.toString('base64')]),
  );

/** All that he has: what an export holds, and every file in the photo folder. */
export async function everything() {
  const { exportedAt, ...data } = JSON.parse(
    strFromU8(unzipSync(await exportZip())['chairnote.json']),
  );
  return { ...data, files: photoFiles() };
}
