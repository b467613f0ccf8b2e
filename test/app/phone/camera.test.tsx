import { act, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Linking } from 'react-native';

import { camera } from '@/services/camera/camera';
import { captureFolder } from '@/services/photos/folders';

import { files } from '../../fakes/expo-file-system';
import { openHome, see, setAppState, tap, wait } from '../../support/app';
import { device } from '../../support/device';
import { system } from '../../support/nativeModules';
import { phoneCamera, placeScene, runningSession } from '../../support/phoneCamera';
import { showFrame, sitFor } from './cameraThread';

const front = sitFor(0);

async function mountPreview() {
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
  test('a scan is completed, and the camera and all its pictures are let go', async () => {
    await openHome();
    expect(phoneCamera.timesAsked).toBe(0);
    await tap('Start scan');
    await tap('Begin');
    for (const [taken, yaw] of [0, 30, -30].entries()) {
      const scene = sitFor(yaw);
      for (let frame = 0; frame < 40 && files.size === taken; frame++) await showFrame(scene);
    }
    await tap('See my result');
    await see('Why this family');
    expect(phoneCamera.sessions).toHaveLength(1);
    expect(runningSession()).toBeUndefined();
    expect(phoneCamera.held.size).toBe(0);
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

test.each([
  [{ permission: 'restricted' }, 'denied'],
  [{ hasFrontCamera: false }, 'missing'],
  [{}, null],
])('asking for a camera with %j gives %s', async (state, fault) => {
  Object.assign(phoneCamera, state);
  expect(await camera.requestAccess()).toBe(fault);
});

describe('frames', () => {
  test('are turned upright by the camera, and only the preview is mirrored', async () => {
    await mountPreview();
    expect(phoneCamera.frameOptions.enablePhysicalBufferRotation).toBe(true);
    expect(runningSession().connections[0].outputs).toMatchObject([
      { output: { name: 'preview' }, mirrorMode: 'auto' },
      { output: { name: 'frames', outputOrientation: 'up' }, mirrorMode: 'off' },
      { output: { name: 'photos', outputOrientation: 'up' }, mirrorMode: 'off' },
    ]);
  });

  test.each([
    ['3:4', { width: 360, height: 480 }],
    ['tall', { width: 360, height: 640, top: 80 }],
    ['wide', { width: 640, height: 480, left: 140 }],
  ])('of a %s picture give the observation of its 3:4 middle', async (_shape, place) => {
    const { observe } = await mountPreview();
    const { face, fieldOfView, ...frame } = front.observation;
    const { pose, landmarks, ...light } = face;
    expect(await observe(placeScene(front, place))).toMatchObject({
      ...frame,
      face: { ...light, landmarks: { ...landmarks, detector: 'mlKit' } },
    });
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
    unmount();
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

  test('that closes does not take the next one down with it', async () => {
    (await mountPreview()).unmount();
    await mountPreview();
    expect(phoneCamera.sessions.map(({ isRunning }) => isRunning)).toEqual([false, true]);
  });
});

describe('a still', () => {
  test('is the 3:4 middle, without EXIF, and its landmarks lie on its RGBA pixels', async () => {
    const { ref } = await mountPreview();
    phoneCamera.scene = placeScene(front, { width: 1440, height: 2560, scale: 4, top: 320 });
    const { uri, pixels, landmarks } = await act(() => ref.current.capture());

    expect(uri.startsWith(captureFolder().uri)).toBe(true);
    expect(files.get(uri).toString('latin1')).toMatch(/JFIF.{4}picture$/s);
    expect(pixels).toMatchObject({ width: 480, height: 640 });
    const [seen] = landmarks.noseBridge;
    const [real] = front.observation.face.landmarks.noseBridge;
    expect(seen).toEqual({
      x: expect.closeTo((real.x * 4) / 3, 0),
      y: expect.closeTo((real.y * 4) / 3, 0),
    });
    const at = (Math.floor(seen.y) * pixels.width + Math.floor(seen.x)) * 4;
    const skin = front.colorAt(Math.floor(real.x), Math.floor(real.y));
    expect([...pixels.data.slice(at, at + 4)]).toEqual([...skin, 255]);
  });

  test('that meets a full disk rejects, and leaves nothing behind', async () => {
    const { ref } = await mountPreview();
    phoneCamera.scene = front;
    device.isDiskFull = true;
    await expect(ref.current.capture()).rejects.toThrow('ENOSPC');
    expect([files.size, phoneCamera.held.size]).toEqual([0, 0]);
  });
});
