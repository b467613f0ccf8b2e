import type { ReactNode } from 'react';

export function RemindersPanel(): ReactNode {
  return null;
}
