import {
  VisionCamera,
  type CameraSession,
  type CameraSessionConnection,
} from 'react-native-vision-camera';

import { takeTurns } from '@/engine/takeTurns';

// Android reports a camera that is still closing as an interruption, then tries again by itself.
const INTERRUPTION_GRACE_MS = 2000;

// Closing one session on Android unbinds every other, so a retry waits for the last to close.
const inTurn = takeTurns();

function watch(session: CameraSession, onUnavailable: () => void): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const listeners = [
    session.addOnErrorListener(onUnavailable),
    session.addOnInterruptionStartedListener((reason) => {
      clearTimeout(timer);
      if (reason !== 'video-device-not-available-in-background')
        timer = setTimeout(onUnavailable, INTERRUPTION_GRACE_MS);
    }),
    session.addOnInterruptionEndedListener(() => clearTimeout(timer)),
  ];
  return () => {
    clearTimeout(timer);
    listeners.forEach((listener) => listener.remove());
  };
}

/** Runs the camera until the returned function is called. */
export function runSession(
  connection: CameraSessionConnection,
  onUnavailable: () => void,
): () => void {
  let isWanted = true;
  let close: (() => Promise<void>) | undefined;
  const report = (): void => {
    if (isWanted) onUnavailable();
  };

  inTurn(async () => {
    const session = await VisionCamera.createCameraSession(false);
    const stopWatching = watch(session, report);
    close = async () => {
      stopWatching();
      await session.stop();
      await session.configure([]);
    };
    await session.configure([connection]);
    if (isWanted) await session.start();
  }).catch(report);

  return () => {
    isWanted = false;
    inTurn(async () => close?.()).catch(report);
  };
}
