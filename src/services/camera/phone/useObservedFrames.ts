import { useCallback, useEffect, useMemo, useRef } from 'react';
import type { CameraDevice, CameraFrameOutput, Frame } from 'react-native-vision-camera';
import { scheduleOnRN } from 'react-native-worklets';

import type { Observation } from '@/types/observation';

import type { CameraPreviewProps } from '../types';
import { frameOutput, setFrameWorklet } from './frameOutput';
import { longSideDegreesOf } from './lens';
import { readFrame } from './readFrame';

const FAILED_FRAMES_LIMIT = 10;

/** The frame output, which observes each frame on the camera's own thread. */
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

  useEffect(() => {
    setFrameWorklet(onFrame);
    return () => setFrameWorklet(undefined);
  }, [onFrame]);
  return frameOutput;
}
