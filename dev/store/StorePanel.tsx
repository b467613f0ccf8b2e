import type { ReactNode } from 'react';

export function StorePanel(): ReactNode {
  return null;
}
