import { requireOptionalNativeModule } from 'expo';

// Android only: there Vision Camera gives a focal length without the sensor's size.
const lens = requireOptionalNativeModule<{ longSideDegrees(cameraId: string): number | null }>(
  'ChairnoteLens',
);

/** The camera's field of view along its picture's long side, if the phone tells it. */
export const longSideDegreesOf = (cameraId: string): number | null =>
  lens?.longSideDegrees(cameraId) ?? null;
