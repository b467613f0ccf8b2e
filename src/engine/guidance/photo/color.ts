import { toDegrees } from '@/engine/geometry';

/** Linear light, 0 to 1, in which a lamp's color is a plain gain on each channel. */
export interface Rgb {
  r: number;
  g: number;
  b: number;
}

/** CIELAB under D65. */
export interface Lab {
  l: number;
  a: number;
  b: number;
}

/** A color's distance from gray in log ratios, whatever its brightness. Negative is blue, magenta. */
export interface Tint {
  amber: number;
  green: number;
}

/** A channel above this has run out of range. */
export const CLIPPED = 0.98;

export const toLinear = (srgbLevel: number): number =>
  srgbLevel <= 10 ? srgbLevel / 255 / 12.92 : ((srgbLevel / 255 + 0.055) / 1.055) ** 2.4;

export const luminance = ({ r, g, b }: Rgb): number => 0.2126 * r + 0.7152 * g + 0.0722 * b;

export function toLab(color: Rgb): Lab {
  const { r, g, b } = color;
  const compress = (share: number): number =>
    share > 0.008856 ? Math.cbrt(share) : 7.787 * share + 16 / 116;
  const x = compress(0.4339 * r + 0.3762 * g + 0.1899 * b);
  const y = compress(luminance(color));
  const z = compress(0.0178 * r + 0.1094 * g + 0.8728 * b);
  return { l: 116 * y - 16, a: 500 * (x - y), b: 200 * (y - z) };
}

export const hueAngle = ({ a, b }: Lab): number => toDegrees(Math.atan2(b, a));

export function tintOf({ r, g, b }: Rgb): Tint {
  const log = (channel: number): number => Math.log(Math.max(channel, 1e-4));
  return { amber: log(r) - log(b), green: log(g) - (log(r) + log(b)) / 2 };
}

/** How far apart two tints are, in multiples of `unit`. */
export const tintGap = (one: Tint, other: Tint, unit: Tint): number =>
  Math.hypot((one.amber - other.amber) / unit.amber, (one.green - other.green) / unit.green);

export function removeTint({ r, g, b }: Rgb, { amber, green }: Tint): Rgb {
  return { r: r * Math.exp(green - amber / 2), g, b: b * Math.exp(green + amber / 2) };
}

/** Takes the mean or the median of each channel. */
export function blend(colors: readonly Rgb[], average: (values: number[]) => number): Rgb {
  const channel = (name: keyof Rgb): number => average(colors.map((color) => color[name]));
  return { r: channel('r'), g: channel('g'), b: channel('b') };
}
