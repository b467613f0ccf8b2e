import type { ReactNode } from 'react';

export function StoreSheet(): ReactNode {
  return null;
}
