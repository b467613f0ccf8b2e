import type { Inks } from '@/data/drawings/inks';
import type { Fade, Ink } from '@/data/drawings/types';

import type { Mark } from './marks';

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

interface Gradient {
  line: { id: string; x1: number; y1: number; x2: number; y2: number };
  stops: { offset: number; stopColor: string; stopOpacity: number }[];
}

export interface SvgParts {
  clips: { id: string; d: string }[];
  gradients: Gradient[];
  /** A transform goes on a group, where every platform also applies it to clips and gradients. */
  groups: { transform?: string; paths: PathAttributes[] }[];
}

// A fade eases in and out, or the eye sees a band where it starts.
const FADE_OFFSETS = [0, 0.15, 0.35, 0.6, 0.85, 1];
const eased = (share: number): number => share * share * (3 - 2 * share);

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

  function paint(ink?: Ink, fade?: Fade): string {
    if (!ink) return 'none';
    if (!fade) return inks[ink];
    const [[x1, y1, from], [x2, y2, to]] = fade;
    const id = `${prefix}-fade${gradients.length}`;
    gradients.push({
      line: { id, x1, y1, x2, y2 },
      stops: FADE_OFFSETS.map((offset) => {
        const stopOpacity = from + (to - from) * eased(offset);
        // Thinned black turns gray on skin, so short hair takes a warmer ink.
        const stopColor =
          ink === 'hair' ? blend(inks.stubble, inks.hair, stopOpacity ** 2) : inks[ink];
        return { offset, stopColor, stopOpacity };
      }),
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
      fill: paint(mark.fill, mark.fade),
      fillRule: mark.holes ? 'evenodd' : undefined,
      stroke: paint(mark.stroke, mark.fade),
      strokeWidth: mark.width,
      strokeDasharray: mark.dashed ? '4.6 4.6' : undefined,
      opacity: mark.opacity,
      clipPath: mark.clip && `url(#${clipId(mark.clip)})`,
    });
  }
  return { clips: areas.map((d) => ({ id: clipId(d), d })), gradients, groups };
}
