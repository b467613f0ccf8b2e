import type { Scan } from '@/types/scan';

type DatedScan = Pick<Scan, 'id' | 'createdAt'>;

/**
 * The IDs of two phones' scans, oldest first, from each phone's own order. Dates only decide how
 * the two interleave, and a clock that ran ahead is caught by the scans that followed it.
 */
export function mergeScanOrder(
  own: readonly DatedScan[],
  imported: readonly DatedScan[],
  exportedAt: string,
): string[] {
  const madeBy = new Map<string, number>();
  const boundDates = (scans: readonly DatedScan[], end: number): void => {
    let bound = end;
    for (const { id, createdAt } of [...scans].reverse()) {
      bound = Math.min(bound, madeBy.get(id) ?? Date.parse(createdAt));
      madeBy.set(id, bound);
    }
  };
  boundDates(imported, Date.parse(exportedAt));
  boundDates(own, Infinity);

  const ids = new Set([...own, ...imported].map(({ id }) => id));
  return [...ids].sort((a, b) => (madeBy.get(a) ?? 0) - (madeBy.get(b) ?? 0));
}
