import type { ReactNode } from 'react';

export function HairProfileRow(): ReactNode {
  return null;
}
