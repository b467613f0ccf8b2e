import type { ReactNode } from 'react';

export function CloudPanel(): ReactNode {
  return null;
}
