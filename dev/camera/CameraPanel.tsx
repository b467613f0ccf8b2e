import type { ReactNode } from 'react';

export function CameraPanel(): ReactNode {
  return null;
}
