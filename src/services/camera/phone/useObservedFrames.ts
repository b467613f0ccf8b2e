import { useCallback, useEffect, useMemo, useRef } from 'react';
import {
  useFrameOutput,
  type CameraDevice,
  type CameraFrameOutput,
  type Frame,
} from 'react-native-vision-camera';
import { scheduleOnRN } from 'react-native-worklets';

import type { Observation } from '@/types/observation';

import type { CameraPreviewProps } from '../types';
import { longSideDegreesOf } from './lens';
import { readFrame } from './readFrame';

// ML Kit rounds its points to whole pixels, so a face needs several hundred of them.
const FRAME_SIZE = { width: 960, height: 1280 };
const FAILED_FRAMES_LIMIT = 10;

/** A frame output that observes each frame on the camera's own thread. */
export function useObservedFrames(
  device: CameraDevice,
  { onObservation, onFault }: Omit<CameraPreviewProps, 'ref'>,
): CameraFrameOutput {
  const longSideDegrees = useMemo(() => longSideDegreesOf(device.id), [device]);
  const failedFrames = useRef(0);
  const isMounted = useRef(false);
  useEffect(() => {
    isMounted.current = true;
    return () => void (isMounted.current = false);
  }, []);

  const deliver = useCallback(
    (observation: Observation | null) => {
      // The camera stops a few frames after the preview is gone.
      if (!isMounted.current) return;
      failedFrames.current = observation ? 0 : failedFrames.current + 1;
      if (observation) onObservation(observation);
      if (failedFrames.current === FAILED_FRAMES_LIMIT) onFault('detectorFailed');
    },
    [onObservation, onFault],
  );

  const onFrame = useCallback(
    (frame: Frame) => {
      'worklet';
      let observation: Observation | null = null;
      try {
        observation = readFrame(frame, longSideDegrees);
      } finally {
        // A frame that is kept stalls the camera. Vision Camera logs the error itself.
        frame.dispose();
        scheduleOnRN(deliver, observation);
      }
    },
    [deliver, longSideDegrees],
  );

  return useFrameOutput({
    targetResolution: FRAME_SIZE,
    pixelFormat: 'yuv',
    // On a sideways frame ML Kit answers in the buffer's axes on iOS and upright on Android.
    // Turning the pixels themselves gives both platforms, and the luma plane, the same axes.
    enablePhysicalBufferRotation: true,
    enableCameraMatrixDelivery: true,
    onFrame,
    // The detector is slower than the camera. Without this, each dropped frame logs a warning.
    onFrameDropped() {},
  });
}
