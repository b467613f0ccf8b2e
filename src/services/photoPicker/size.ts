const LONGEST_SIDE = 1280;
export const JPEG_QUALITY = 0.8;

interface Size {
  width: number;
  height: number;
}

export function keptSize({ width, height }: Size): Size {
  const scale = Math.min(1, LONGEST_SIDE / Math.max(width, height));
  const scaled = (side: number): number => Math.max(1, Math.round(side * scale));
  return { width: scaled(width), height: scaled(height) };
}
