import { screen } from '@testing-library/react-native';

import { see, tap, wait } from './app';

/** Runs the camera frame by frame until this text appears. */
export async function runCameraUntil(text, seconds = 10) {
  for (let frame = 0; frame < seconds * 10 && !screen.queryByText(text); frame++) await wait(100);
  await see(text);
}

export async function beginPracticeScan() {
  if (screen.queryByLabelText('Use the practice camera')) await tap('Use the practice camera');
  await tap('Begin');
}

/** From the open Scan screen to its result. */
export async function completePracticeScan() {
  await beginPracticeScan();
  await runCameraUntil('See my result');
  await tap('See my result');
}
