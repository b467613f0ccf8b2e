import type { ReactNode } from 'react';

export function WidgetPanel(): ReactNode {
  return null;
}
