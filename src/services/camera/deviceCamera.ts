import type { CameraChoice } from './types';

export const deviceCamera: CameraChoice = {
  name: 'front camera',
  // The detector is heavy, so it loads when a scan opens.
  load: async () => (await import('./camera')).camera,
};
