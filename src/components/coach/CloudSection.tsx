import type { ReactNode } from 'react';

export function CloudSection(): ReactNode {
  return null;
}
