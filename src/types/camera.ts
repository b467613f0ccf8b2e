import type { Still } from './observation';

export type CameraFault = 'denied' | 'missing' | 'busy' | 'detectorFailed' | 'photoFailed';

export interface CameraHandle {
  capture(): Promise<Still>;
}
