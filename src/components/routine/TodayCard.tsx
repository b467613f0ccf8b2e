import type { ReactNode } from 'react';

export function TodayCard(): ReactNode {
  return null;
}
