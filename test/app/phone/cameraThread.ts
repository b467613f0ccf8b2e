import { createContext, runInContext } from 'node:vm';

import { act } from '@testing-library/react-native';
import { scheduleOnRN } from 'react-native-worklets';

import { boundsOf } from '@/engine/geometry';

import { AVERAGE_SHAPE } from '../../../dev/camera/head';
import { exposeFrame } from '../../../dev/camera/sensor';
import { LIGHT_PRESETS } from '../../../dev/camera/sitter';
import { wait } from '../../support/app';
import { makeFrame, phoneCamera } from '../../support/phoneCamera';
import { mlKitFace } from './mlKitFace';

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
  const onFrame = copyToCameraThread(phoneCamera.onFrame);
  await act(async () => {
    try {
      onFrame(makeFrame(scene, extra));
    } catch (error) {
      if (error !== phoneCamera.detectorFault) throw error;
    }
  });
  await wait(100);
}

/** A picture before the lens, in which ML Kit finds a face where `seen` has it, moved by `misplace`. */
export function sceneOf({ width, height, data }, seen, misplace = (box) => box) {
  const colorAt = (x, y) => {
    if (x < 0 || x >= width || y < 0 || y >= height) return [0, 0, 0];
    const at = (y * width + x) * 4;
    return [data[at], data[at + 1], data[at + 2]];
  };
  const face = mlKitFace(misplace(boundsOf(seen.landmarks.oval)), seen.pose.yaw);
  return { width, height, colorAt, faces: [face], landmarks: seen.landmarks };
}

/** The practice head, turned `yaw` degrees to his left. */
export function sitFor(yaw, angles = {}) {
  const { pixels, observation } = exposeFrame(AVERAGE_SHAPE, yaw, LIGHT_PRESETS.good);
  const scene = sceneOf(pixels, observation.face);
  Object.assign(scene.faces[0], angles);
  return scene;
}
