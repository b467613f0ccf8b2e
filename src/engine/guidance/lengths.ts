import type { Length } from '@/types/style';

const MM_PER_INCH = 25.4;
const EIGHTHS = ['', '⅛', '¼', '⅜', '½', '⅝', '¾', '⅞'];

const span = (values: readonly (string | number)[]): string => values.join('–');
const asFraction = (inches: number): string =>
  `${Math.floor(inches) || ''}${EIGHTHS[(inches * 8) % 8]}`;

/** Past an inch, nobody cuts to the millimeter. */
function toMillimeters(inches: number): number {
  const step = inches > 1 ? 5 : 1;
  return Math.round((inches * MM_PER_INCH) / step) * step;
}

/** The length in each unit, led by the one it is asked for in. A guard step is an eighth of an inch. */
export function describeLength(length: Length): [string, ...string[]] {
  if (length === 'shaved') return ['Shaved'];
  if ('inches' in length)
    return [
      `${span(length.inches.map(asFraction))} in`,
      `${span(length.inches.map(toMillimeters))} mm`,
    ];
  if ('millimeters' in length) {
    const inches = length.millimeters.map((mm) => (mm / MM_PER_INCH).toFixed(2));
    return [`${span(length.millimeters)} mm`, `${span(inches)} in`];
  }
  const inches = length.guards.map((guard) => guard / 8);
  return [
    `Guard ${span(length.guards)}`,
    `${span(inches.map(toMillimeters))} mm`,
    `${span(inches.map(asFraction))} in`,
  ];
}
