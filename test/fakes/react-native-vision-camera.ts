import { useState } from 'react';

import { makePhoto, phoneCamera, runningSession } from '../support/phoneCamera';

const front = { id: '1', position: 'front' };
const back = { id: '0', position: 'back' };

function createSession() {
  const listeners = new Map();
  const listenTo = (event) => (listener) => {
    listeners.set(event, listener);
    return { remove: () => listeners.delete(event) };
  };
  const session = {
    isRunning: false,
    connections: [],
    emit: (event, value) => listeners.get(event)?.(value),
    addOnErrorListener: listenTo('error'),
    addOnInterruptionStartedListener: listenTo('interrupted'),
    addOnInterruptionEndedListener: listenTo('resumed'),
    async configure(connections) {
      // As on Android, where this unbinds every session of the app.
      phoneCamera.sessions.forEach((other) => (other.isRunning = false));
      session.connections = connections;
    },
    async start() {
      if (phoneCamera.isHeldByAnotherApp) throw new Error('Camera device is already in use!');
      session.isRunning = true;
    },
    stop: async () => void (session.isRunning = false),
  };
  phoneCamera.sessions.push(session);
  return session;
}

export const VisionCamera = {
  get cameraPermissionStatus() {
    return phoneCamera.permission;
  },
  async requestCameraPermission() {
    if (!phoneCamera.wasPromptClosed && phoneCamera.permission !== 'not-determined') return false;
    phoneCamera.timesAsked++;
    // On Android the library records a closed prompt as a refusal, though the system would ask again.
    phoneCamera.wasPromptClosed = phoneCamera.answer === 'closed';
    phoneCamera.permission = phoneCamera.wasPromptClosed ? 'denied' : phoneCamera.answer;
    return phoneCamera.permission === 'authorized';
  },
  createDeviceFactory: async () => ({
    cameraDevices: phoneCamera.hasFrontCamera ? [back, front] : [back],
  }),
  createFrameOutput: (options) => ({ name: 'frames', thread: {}, options }),
  createCameraSession: async () => createSession(),
};

const useOutput = (output) => useState(output)[0];

async function capturePhoto() {
  if (!runningSession()) throw new Error('PhotoOutput is not yet connected to the CameraSession!');
  return makePhoto(phoneCamera.scene);
}

export const CommonResolutions = { FHD_4_3: { width: 1440, height: 1920 } };
export const NativePreviewView = () => null;
export const useCameraDevice = () => (phoneCamera.hasFrontCamera ? front : undefined);
export const useOrientation = () => 'up';
export const usePreviewOutput = () => useOutput({ name: 'preview' });
export const usePhotoOutput = () => useOutput({ name: 'photos', capturePhoto });
