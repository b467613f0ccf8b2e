import type { ReactNode } from 'react';

export function RemindersSection(): ReactNode {
  return null;
}
