/** Where a row lands when dragged this far: past each neighbor whose middle it has crossed. */
export function dropPosition(heights: readonly number[], from: number, distance: number): number {
  const direction = Math.sign(distance);
  const neighbors = direction > 0 ? heights.slice(from + 1) : heights.slice(0, from).reverse();
  let left = Math.abs(distance);
  let position = from;
  for (const height of neighbors) {
    if (left <= height / 2) break;
    left -= height;
    position += direction;
  }
  return position;
}

/** Which way a row steps aside for one dragged between two positions: -1 is up, 1 is down. */
export function stepAside(position: number, from: number, to: number): -1 | 0 | 1 {
  if (position > from && position <= to) return -1;
  return position < from && position >= to ? 1 : 0;
}

const sum = (heights: readonly number[]): number => heights.reduce((a, b) => a + b, 0);

/** Keeps a dragged row inside its card. */
export const limitDrag = (heights: readonly number[], from: number, distance: number): number =>
  Math.min(sum(heights.slice(from + 1)), Math.max(-sum(heights.slice(0, from)), distance));
