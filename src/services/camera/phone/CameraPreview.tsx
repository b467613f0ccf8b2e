import { useEffect, useImperativeHandle, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  CommonResolutions,
  NativePreviewView,
  useCameraDevice,
  useOrientation,
  usePhotoOutput,
  usePreviewOutput,
  type CameraDevice,
} from 'react-native-vision-camera';

import type { CameraPreviewProps } from '../types';
import { runSession } from './session';
import { takeStill } from './still';
import { useObservedFrames } from './useObservedFrames';

function DevicePreview({
  device,
  ref,
  onObservation,
  onFault,
}: CameraPreviewProps & { device: CameraDevice }): ReactNode {
  const preview = usePreviewOutput();
  const frames = useObservedFrames(device, { onObservation, onFault });
  const photos = usePhotoOutput({
    targetResolution: CommonResolutions.FHD_4_3,
    containerFormat: 'jpeg',
  });
  useImperativeHandle(ref, () => ({ capture: () => takeStill(photos) }), [photos]);

  // Upright means as the screen is, however the phone is tilted.
  const outputOrientation = useOrientation('interface') ?? 'up';
  useEffect(() => {
    for (const output of [frames, photos]) output.outputOrientation = outputOrientation;
  }, [frames, photos, outputOrientation]);

  // The library's Camera component would mirror all three outputs alike.
  useEffect(
    () =>
      runSession(
        {
          input: device,
          outputs: [
            { output: preview, mirrorMode: 'auto' },
            { output: frames, mirrorMode: 'off' },
            { output: photos, mirrorMode: 'off' },
          ],
          constraints: [{ resolutionBias: frames }, { resolutionBias: photos }],
        },
        () => onFault('busy'),
      ),
    [device, preview, frames, photos, onFault],
  );

  return (
    <NativePreviewView
      previewOutput={preview}
      resizeMode="cover"
      // Android's default surface cannot be faded or clipped.
      implementationMode="compatible"
      style={StyleSheet.absoluteFill}
    />
  );
}

export function CameraPreview(props: CameraPreviewProps): ReactNode {
  const device = useCameraDevice('front');
  return device && <DevicePreview {...props} device={device} />;
}
