import type { ViewName } from '@/types/scan';

export function mapViews<T>(valueFor: (view: ViewName) => T): Record<ViewName, T> {
  return { front: valueFor('front'), left: valueFor('left'), right: valueFor('right') };
}
