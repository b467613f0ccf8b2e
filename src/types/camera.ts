import type { Still } from './observation';

/** `dismissed` is a permission prompt that was closed unanswered, so asking again can work. */
export type CameraFault =
  'denied' | 'dismissed' | 'missing' | 'busy' | 'detectorFailed' | 'photoFailed';

export interface CameraHandle {
  capture(): Promise<Still>;
}
