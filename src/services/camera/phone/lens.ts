import { requireOptionalNativeModule } from 'expo';

const USUAL_LONG_SIDE_DEGREES = 70;

// Android only: there Vision Camera gives a focal length without the sensor's size.
const lens = requireOptionalNativeModule<{ longSideDegrees(cameraId: string): number | null }>(
  'ChairnoteLens',
);

/** The camera's field of view along its picture's long side. */
export const longSideDegreesOf = (cameraId: string): number =>
  lens?.longSideDegrees(cameraId) ?? USUAL_LONG_SIDE_DEGREES;
