import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { TextDecoder } from 'node:util';

import { act, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Linking, Platform } from 'react-native';

import { cropOf } from '@/engine/face/trace';
import { distance } from '@/engine/geometry';
import { analyzeScan } from '@/engine/scan/analyze';
import { findGateFault } from '@/engine/scan/gates';
import { judgeView } from '@/engine/scan/judgeView';
import { placeProportions } from '@/engine/scan/proportions';
import { mapViews } from '@/engine/scan/views';
import { camera } from '@/services/camera/camera';
import { captureFolder } from '@/services/photos/folders';
import { useScans } from '@/state/scan/library';
import { checkView } from '@/state/scan/measuring';
import { VIEW_NAMES } from '@/types/scan';

import { FACES } from '../../../bench/faces/folder';
import { loadNodeModels } from '../../../dev/detector/nodeModels';
import { readPhotos } from '../../../dev/detector/scanFolder';
import { files } from '../../fakes/expo-file-system';
import { runtimes } from '../../fakes/react-native-vision-camera-worklets';
import { openHome, see, setAppState, tap, wait } from '../../support/app';
import { device } from '../../support/device';
import { system } from '../../support/nativeModules';
import { phoneCamera, placeScene, runningSession } from '../../support/phoneCamera';
import { sceneOf, showFrame, sitFor } from './cameraThread';

const front = sitFor(0);
let models;
beforeAll(async () => {
  // Expo's decoder lacks an encoding that the model's runtime for Node asks for.
  Object.assign(globalThis, { TextDecoder });
  models = await loadNodeModels();
});

/** The furthest that a point lies from its namesake. */
const disagreement = (one, other) =>
  Math.max(
    ...Object.keys(other).flatMap((name) =>
      other[name].map((point, index) => distance(point, one[name][index])),
    ),
  );

async function mountPreview() {
  phoneCamera.runModel = models.landmarks;
  const props = { ref: createRef(), onObservation: jest.fn(), onFault: jest.fn() };
  const { unmount } = render(<camera.Preview {...props} />);
  await wait();
  const observe = async (scene, extra) => {
    await showFrame(scene, extra);
    return props.onObservation.mock.lastCall[0];
  };
  return { ...props, unmount, observe };
}

describe('through the screens', () => {
  // This comes first, since a model that has loaded stays loaded.
  test('a model that cannot load stops the scan, and is tried again', async () => {
    phoneCamera.isModelBroken = true;
    await openHome();
    await tap('Start scan');
    await see('The scan could not start');
    phoneCamera.isModelBroken = false;
    await tap('Try again');
    expect(await screen.findByLabelText('Begin')).toBeOnTheScreen();
  });

  test('a refusal offers the settings, and is checked again on return', async () => {
    phoneCamera.answer = 'denied';
    Linking.openSettings.mockResolvedValue();
    await openHome();
    await tap('Start scan');
    await tap('Open settings');
    expect(Linking.openSettings).toHaveBeenCalled();
    await setAppState('background');
    phoneCamera.permission = 'authorized';
    await setAppState('active');
    expect(await screen.findByLabelText('Begin')).toBeOnTheScreen();
    expect(phoneCamera.timesAsked).toBe(1);
  });
});

(existsSync(FACES) ? describe : describe.skip)('a real man (needs the face photographs)', () => {
  const FAR_AWAY = { cameraIntrinsicMatrix: [100_000] };
  let photos, views, commandLine;
  beforeAll(async () => {
    photos = await readPhotos(models, join(FACES, 'scans/london/123/neutral'), null);
    views = mapViews((view) => judgeView(view, photos[view]));
    commandLine = analyzeScan(views, null);
    // A man on a border could tip either way.
    expect(commandLine).toMatchObject({ status: 'complete', nearFamilyId: null });
  });
  const pose = (view, misplace) =>
    sceneOf(photos[view].pixels, photos[view].frames[0].face, misplace);

  test('gets the command line’s family through the screens, and every picture is let go', async () => {
    await openHome();
    phoneCamera.runModel = models.landmarks;
    expect(phoneCamera.timesAsked).toBe(0);
    await tap('Start scan');
    await tap('Begin');
    for (const [taken, view] of VIEW_NAMES.entries()) {
      const scene = pose(view);
      for (let frame = 0; frame < 40 && files.size === taken; frame++)
        await showFrame(scene, FAR_AWAY);
    }
    await tap('See my result');
    await see('Why this family');
    expect(useScans.getState().latest.familyId).toBe(commandLine.familyId);
    expect(phoneCamera.sessions).toHaveLength(1);
    expect(runningSession()).toBeUndefined();
    expect(phoneCamera.held.size).toBe(0);
  });

  test.each(['RGBA', 'BGRA'].flatMap((format) => [0, 1, 2, 3].map((turns) => [format, turns])))(
    'measures as on the command line from %s pixels turned %d times, with the box well off',
    async (pixelFormat, quarterTurns) => {
      const { ref, observe } = await mountPreview();
      phoneCamera.photo = { pixelFormat, quarterTurns };
      const scale = pixelFormat === 'RGBA' ? 1.15 : 0.85;
      const [right, down] = [quarterTurns % 2 ? 0.05 : -0.05, quarterTurns < 2 ? 0.05 : -0.05];
      const scene = pose('front', ({ left, top, width, height }) => ({
        left: left + width * (right + (1 - scale) / 2),
        top: top + height * (down + (1 - scale) / 2),
        width: width * scale,
        height: height * scale,
      }));
      const frames = [
        await observe(placeScene(scene, { width: 960, height: 1280, scale: 2 }), FAR_AWAY),
      ];
      const still = await act(() => ref.current.capture());
      const scan = analyzeScan(
        { ...views, front: await checkView('front', { frames, still }) },
        null,
      );

      expect(scan).toMatchObject({ status: 'complete', familyId: commandLine.familyId });
      for (const [name, standing] of Object.entries(placeProportions(commandLine.measurement)))
        expect(Math.abs(placeProportions(scan.measurement)[name] - standing)).toBeLessThan(0.1);
    },
  );
});

test.each([
  [{ permission: 'restricted' }, 'denied'],
  [{ hasFrontCamera: false }, 'missing'],
  [{}, null],
])('asking for a camera with %j gives %s', async (state, fault) => {
  Object.assign(phoneCamera, state);
  expect(await camera.requestAccess()).toBe(fault);
});

test('Android’s first prompt is shown again after he closes it, but not after he refuses', async () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  const answers = [];
  for (const answer of ['closed', 'denied', 'authorized']) {
    phoneCamera.answer = answer;
    answers.push(await camera.requestAccess());
  }
  platform.restore();
  expect(answers).toEqual(['dismissed', 'denied', 'denied']);
  expect(phoneCamera.timesAsked).toBe(2);
});

describe('frames', () => {
  test('are turned upright by the camera, and only the preview is mirrored', async () => {
    await mountPreview();
    expect(runningSession().connections[0].outputs).toMatchObject([
      { output: { name: 'preview' }, mirrorMode: 'auto' },
      {
        output: {
          name: 'frames',
          outputOrientation: 'up',
          options: { enablePhysicalBufferRotation: true },
        },
        mirrorMode: 'off',
      },
      { output: { name: 'photos', outputOrientation: 'up' }, mirrorMode: 'off' },
    ]);
  });

  test.each([
    ['3:4', { width: 360, height: 480 }],
    ['tall', { width: 360, height: 640, top: 80 }],
    ['wide', { width: 640, height: 480, left: 140 }],
  ])('of a %s picture give the observation of its 3:4 middle', async (_shape, place) => {
    const { observe } = await mountPreview();
    const observation = await observe(placeScene(front, place));
    expect(observation).toMatchObject({
      width: 360,
      height: 480,
      face: (await observe(front)).face,
    });
    expect(disagreement(observation.face.landmarks, front.landmarks)).toBeLessThan(8);
    expect(findGateFault(observation, 'front')).toBeNull();
  });

  test.each([
    [30, 30],
    [30, -30],
    [-22, -22],
    [-22, 22],
  ])(
    'of a head turned %d° to his left keep that yaw when ML Kit says %d°',
    async (yaw, yawAngle) => {
      const { observe } = await mountPreview();
      const { face } = await observe(sitFor(yaw, { yawAngle, pitchAngle: 4 }));
      expect(face.pose).toEqual({ yaw, pitch: 4, roll: expect.closeTo(0) });
    },
  );

  test('take the field of view from iOS, from the Android lens, or as 70° on the long side', async () => {
    const iPhone = await mountPreview();
    const cameraIntrinsicMatrix = [180, 0, 0, 0, 180, 0, 180, 240, 1];
    expect((await iPhone.observe(front, { cameraIntrinsicMatrix })).fieldOfView).toBeCloseTo(90);
    expect((await iPhone.observe(front)).fieldOfView).toBeCloseTo(55.4, 1);
    iPhone.unmount();

    system.lensDegrees = 90;
    const android = await mountPreview();
    expect((await android.observe(front)).fieldOfView).toBeCloseTo(73.7, 1);
  });

  test('with no face, two faces or a broken contour have no face to measure', async () => {
    const { observe } = await mountPreview();
    const [face] = front.faces;
    const broken = { ...face, contours: { ...face.contours, LEFT_EYE: [] } };
    for (const faces of [[], [face, face], [broken]])
      expect(await observe({ ...front, faces })).toMatchObject({
        faceCount: faces.length,
        face: null,
      });
  });

  test('that the detector fails on are let go, and only a run of them is a fault', async () => {
    const { onFault } = await mountPreview();
    for (const count of [9, 9, 12]) {
      expect(onFault).not.toHaveBeenCalled();
      phoneCamera.detectorFault = new Error('Failed to run face detector.');
      for (let frame = 0; frame < count; frame++) await showFrame(front);
      phoneCamera.detectorFault = null;
      await showFrame(front);
    }
    expect(onFault.mock.calls).toEqual([['detectorFailed']]);
    expect(phoneCamera.held.size).toBe(0);
  });

  test('that arrive after the preview is gone are dropped', async () => {
    const { onObservation, unmount } = await mountPreview();
    const { onFrame } = phoneCamera;
    unmount();
    expect(phoneCamera.onFrame).toBeUndefined();
    phoneCamera.onFrame = onFrame;
    await showFrame(front);
    expect(onObservation).not.toHaveBeenCalled();
  });
});

describe('the session', () => {
  test('is busy when it cannot start, or fails later', async () => {
    const running = await mountPreview();
    runningSession().emit('error', new Error('Encountered a fatal Camera error!'));
    expect(running.onFault).toHaveBeenCalledWith('busy');

    phoneCamera.isHeldByAnotherApp = true;
    expect((await mountPreview()).onFault).toHaveBeenCalledWith('busy');
  });

  test('is busy only when an interruption lasts, and never for going to the background', async () => {
    const { onFault } = await mountPreview();
    const session = runningSession();
    session.emit('interrupted', 'unknown');
    await wait(700);
    session.emit('resumed');
    await wait(5000);
    session.emit('interrupted', 'video-device-not-available-in-background');
    await wait(5000);
    expect(onFault).not.toHaveBeenCalled();
    session.emit('interrupted', 'video-device-in-use-by-another-client');
    await wait(5000);
    expect(onFault).toHaveBeenCalledWith('busy');
  });

  test('that closes does not take the next one down with it, and both share one runtime', async () => {
    (await mountPreview()).unmount();
    await mountPreview();
    expect(phoneCamera.sessions.map(({ isRunning }) => isRunning)).toEqual([false, true]);
    expect(runtimes).toHaveLength(1);
  });
});

describe('a still', () => {
  test('is the 3:4 middle, without EXIF, and the model finds his face on its RGBA pixels', async () => {
    const { ref } = await mountPreview();
    phoneCamera.scene = placeScene(front, { width: 1440, height: 2560, scale: 4, top: 320 });
    const { uri, pixels, trace } = await act(() => ref.current.capture());

    expect(uri.startsWith(captureFolder().uri)).toBe(true);
    expect(files.get(uri).toString('latin1')).toMatch(/JFIF.{4}picture$/s);
    expect(pixels).toMatchObject({ width: 480, height: 640 });
    const drawn = placeScene({ faces: [{ contours: front.landmarks }] }, { scale: 4 / 3 }).faces[0]
      .contours;
    expect(disagreement((await trace(cropOf(drawn))).mesh, drawn)).toBeLessThan(20);
    const at = (360 * pixels.width + 180) * 4;
    expect([...pixels.data.slice(at, at + 4)]).toEqual([...front.colorAt(135, 270), 255]);
  });

  test('that meets a full disk rejects, and leaves nothing behind', async () => {
    const { ref } = await mountPreview();
    phoneCamera.scene = front;
    device.isDiskFull = true;
    await expect(ref.current.capture()).rejects.toThrow('ENOSPC');
    expect([files.size, phoneCamera.held.size]).toEqual([0, 0]);
  });
});
