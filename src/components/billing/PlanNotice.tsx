import type { ReactNode } from 'react';

export function PlanNotice(): ReactNode {
  return null;
}
