import { createContext, runInContext } from 'node:vm';

import { act } from '@testing-library/react-native';
import { scheduleOnRN } from 'react-native-worklets';

import { observeFrame } from '@/engine/scan/observe';

import { AVERAGE_SHAPE } from '../../../dev/camera/head';
import { exposeFrame } from '../../../dev/camera/sensor';
import { LIGHT_PRESETS } from '../../../dev/camera/sitter';
import { wait } from '../../support/app';
import { makeFrame, phoneCamera } from '../../support/phoneCamera';

const runtime = createContext();

/** Rebuilds a value as the camera's own runtime gets it: worklets from their text, and no more. */
function copyToCameraThread(value, name = 'onFrame') {
  if (value === scheduleOnRN) return value;
  if (typeof value === 'function') {
    if (!value.__initData) {
      const remote = () => {
        throw new Error(`${name} is called on the camera's thread, but is not a worklet.`);
      };
      return name === 'deliver' ? value : remote;
    }
    const __closure = copyToCameraThread(value.__closure);
    return runInContext(`(${value.__initData.code})`, runtime).bind({ __closure });
  }
  if (value?.constructor !== Object) return value;
  return Object.fromEntries(
    Object.entries(value).map(([key, part]) => [key, copyToCameraThread(part, key)]),
  );
}

/** Points the lens at a scene, and runs one frame of it through the app's worklet. */
export async function showFrame(scene, extra) {
  phoneCamera.scene = scene;
  const onFrame = copyToCameraThread(phoneCamera.frameOptions.onFrame);
  await act(async () => {
    try {
      onFrame(makeFrame(scene, extra));
    } catch (error) {
      if (error !== phoneCamera.detectorFault) throw error;
    }
  });
  await wait(100);
}

/** The practice head, turned `yaw` degrees to his left, in whole pixels as ML Kit reports it. */
export function sitFor(yaw, angles = {}) {
  const { pixels, observation } = exposeFrame(AVERAGE_SHAPE, yaw, LIGHT_PRESETS.good);
  const { width, height, data } = pixels;
  const { pose, landmarks: exact } = observation.face;
  const landmarks = JSON.parse(JSON.stringify(exact), (_name, value) =>
    typeof value === 'number' ? Math.round(value) : value,
  );
  const contours = {
    FACE: landmarks.oval,
    LEFT_EYE: landmarks.leftEye,
    RIGHT_EYE: landmarks.rightEye,
    LEFT_EYEBROW_TOP: landmarks.leftBrow,
    RIGHT_EYEBROW_TOP: landmarks.rightBrow,
    NOSE_BRIDGE: landmarks.noseBridge,
    NOSE_BOTTOM: landmarks.noseBottom,
    UPPER_LIP_TOP: landmarks.upperLipTop,
    UPPER_LIP_BOTTOM: landmarks.upperLipBottom,
    LOWER_LIP_TOP: landmarks.lowerLipTop,
    LOWER_LIP_BOTTOM: landmarks.lowerLipBottom,
  };
  const colorAt = (x, y) => {
    if (x < 0 || x >= width || y < 0 || y >= height) return [0, 0, 0];
    const at = (y * width + x) * 4;
    return [data[at], data[at + 1], data[at + 2]];
  };
  const face = { contours, yawAngle: yaw, pitchAngle: 0, rollAngle: 0, ...angles };
  const detection = { width, height, fieldOfView: null, faceCount: 1, face: { landmarks, pose } };
  return {
    width,
    height,
    colorAt,
    faces: [face],
    observation: observeFrame(detection, (x, y) => colorAt(x, y)[1]),
  };
}
