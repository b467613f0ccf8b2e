import { deferredCode } from '../deferredCode';

/** Reanimated and the gesture libraries stay out of a browser's first download. */
export const gestureCode = deferredCode(() => import('./library'));

export const useGestures = gestureCode.useCode;
