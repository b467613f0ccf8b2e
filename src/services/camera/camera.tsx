import type { ScanCamera } from './types';

export const camera: ScanCamera = {
  requestAccess: async () => 'missing',
  isAllowed: async () => false,
  openSettings: null,
  warmUp() {},
  Preview: () => null,
};
