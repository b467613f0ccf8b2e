import type { Inks } from '@/data/drawings/inks';
import type { Ink } from '@/data/drawings/types';
import { between, distance } from '@/engine/geometry';

import { eased, heldAt } from './curve';
import type { FadePoint, Mark } from './marks';

interface PathAttributes {
  d: string;
  fill: string;
  fillRule?: 'evenodd';
  stroke: string;
  strokeWidth?: number;
  strokeDasharray?: string;
  opacity?: number;
  clipPath?: string;
}

type Gradient = {
  id: string;
  stops: { offset: number; stopColor: string; stopOpacity: number }[];
} & (
  | { line: { x1: number; y1: number; x2: number; y2: number } }
  | { ring: { cx: number; cy: number; r: number } }
);

interface SvgParts {
  clips: { id: string; d: string }[];
  gradients: Gradient[];
  /** A transform goes on a group, where every platform also applies it to clips and gradients. */
  groups: { transform?: string; paths: PathAttributes[] }[];
}

// A fade eases in and out, or the eye sees a band where it starts.
const EASING_STEPS = [0.2, 0.5, 0.8, 1];

function easedStops(fade: readonly FadePoint[]): FadePoint[] {
  return fade.flatMap((to, index) => {
    const from = fade[index - 1] ?? to;
    return (from.opacity === to.opacity ? [1] : EASING_STEPS).map((step) => ({
      ...between(from, to, step),
      opacity: from.opacity + (to.opacity - from.opacity) * eased(step),
    }));
  });
}

function blend(from: string, to: string, share: number): string {
  const channels = [1, 3, 5].map((start) => {
    const level = (hex: string): number => parseInt(hex.slice(start, start + 2), 16);
    return Math.round(level(from) + (level(to) - level(from)) * share);
  });
  return `rgb(${channels.join(',')})`;
}

/** Colors the marks. Every id starts with `prefix`, since ids are global on a web page. */
export function svgParts(marks: readonly Mark[], inks: Inks, prefix: string): SvgParts {
  const areas = [...new Set(marks.flatMap((mark) => mark.clip ?? []))];
  const clipId = (area: string): string => `${prefix}-clip${areas.indexOf(area)}`;
  const gradients: Gradient[] = [];

  function paint(ink: Ink | undefined, { fade, radial }: Mark): string {
    if (!ink) return 'none';
    if (!fade) return inks[ink];
    const [from, to] = [heldAt(fade, 0), heldAt(fade, fade.length)];
    const length = distance(from, to);
    const id = `${prefix}-fade${gradients.length}`;
    gradients.push({
      id,
      ...(radial
        ? { ring: { cx: from.x, cy: from.y, r: length } }
        : { line: { x1: from.x, y1: from.y, x2: to.x, y2: to.y } }),
      stops: easedStops(fade).map((stop) => ({
        offset: Math.min(1, distance(from, stop) / length),
        stopColor: ink === 'hair' ? blend(inks.stubble, inks.hair, stop.opacity ** 2) : inks[ink],
        stopOpacity: stop.opacity,
      })),
    });
    return `url(#${id})`;
  }

  const groups: SvgParts['groups'] = [];
  for (const mark of marks) {
    const { transform } = mark;
    if (groups.length === 0 || groups.at(-1)?.transform !== transform)
      groups.push({ transform, paths: [] });
    groups.at(-1)?.paths.push({
      d: mark.d,
      fill: paint(mark.fill, mark),
      fillRule: mark.holes ? 'evenodd' : undefined,
      stroke: paint(mark.stroke, mark),
      strokeWidth: mark.width,
      strokeDasharray: mark.dashed ? '4.6 4.6' : undefined,
      opacity: mark.opacity,
      clipPath: mark.clip && `url(#${clipId(mark.clip)})`,
    });
  }
  return { clips: areas.map((d) => ({ id: clipId(d), d })), gradients, groups };
}
