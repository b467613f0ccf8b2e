import type { Layer } from './types';

export const VIEW_BOX = '-100 0 200 200';

export function circle(x: number, y: number, radius: number): string {
  const half = `a${radius} ${radius} 0 0 1`;
  return `M${x - radius} ${y}${half} ${2 * radius} 0${half} ${-2 * radius} 0Z`;
}

export function box(x: number, y: number, width: number, height: number, radius: number): string {
  const turn = (dx: number, dy: number): string =>
    `a${radius} ${radius} 0 0 1 ${dx * radius} ${dy * radius}`;
  const [long, tall] = [width - 2 * radius, height - 2 * radius];
  return `M${x + radius} ${y}h${long}${turn(1, 1)}v${tall}${turn(-1, 1)}h${-long}${turn(-1, -1)}v${-tall}${turn(1, -1)}Z`;
}

/** The barber's round mirror, which every drawing stands in. */
export const DISC = circle(0, 100, 99);
export const BACKDROP: Layer = { solid: DISC, ink: 'disc' };
export const RIM: Layer = { wire: DISC, ink: 'brass', width: 1.4 };
